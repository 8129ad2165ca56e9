import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ImportRowPanel from '../../components/importing/ImportRowPanel';
import RowSearch from '../../components/importing/RowSearch';
import BottomSheet from '../../components/shared/BottomSheet';
import EmptyState from '../../components/shared/EmptyState';
import PagedListView from '../../components/shared/PagedListView';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useImportRows} from '../../hooks/useImportRows';
import {useToast} from '../../hooks/useToast';
import type {RootScreenProps} from '../../navigation/routes';
import {
  useCorrectImportRowMutation,
  useGetImportQuery,
  type CatalogCard,
  type ImportRow,
} from '../../services/generatedApi';

function ImportRowsScreen({navigation, route}: RootScreenProps<'ImportRows'>) {
  const {importId, status} = route.params;
  const {t} = useTranslation('importing');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const {currentData: summary} = useGetImportQuery({id: importId});
  const list = useImportRows(importId, status);
  const [sendCorrection, correction] = useCorrectImportRowMutation();
  const pendingIndex = correction.isLoading
    ? correction.originalArgs?.importRowCorrection.index
    : null;
  // Outlives `isSearchVisible`, so that the sheet keeps its content while it closes.
  const [searchedRow, setSearchedRow] = useState<ImportRow | null>(null);
  const [isSearchVisible, setIsSearchVisible] = useState(false);

  function openSearch(row: ImportRow) {
    setSearchedRow(row);
    setIsSearchVisible(true);
  }

  async function correctRow({index, line}: ImportRow, card?: CatalogCard) {
    setIsSearchVisible(false);
    const {error} = await sendCorrection({
      id: importId,
      importRowCorrection: {index, catalogCardId: card?.id},
    });
    showToast(
      error
        ? {message: getErrorMessage(error), tone: 'error'}
        : {message: t(card ? 'rows.corrected' : 'rows.skipped', {line})},
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t(`statuses.${status}`)} />
      <PagedListView
        hasBottomInset
        list={list}
        renderRow={row => (
          <ImportRowPanel
            row={row}
            isEditable={summary?.state === 'preview'}
            isPending={row.index === pendingIndex}
            onSearch={() => openSearch(row)}
            onCorrect={card => correctRow(row, card)}
          />
        )}
        emptyState={
          <EmptyState
            icon="check"
            tone="success"
            title={t('rows.emptyTitle')}
            action={{label: t('rows.back'), onPress: () => navigation.goBack()}}
          />
        }
      />
      {searchedRow !== null && (
        <BottomSheet
          layout="fill"
          isVisible={isSearchVisible}
          title={t('rows.line', {line: searchedRow.line})}
          onClose={() => setIsSearchVisible(false)}>
          <RowSearch
            key={searchedRow.index}
            row={searchedRow}
            onSelect={card => correctRow(searchedRow, card)}
          />
        </BottomSheet>
      )}
    </Screen>
  );
}

export default ImportRowsScreen;
