import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import CardGrid from '../../components/collection/CardGrid';
import CollectionGate from '../../components/collection/CollectionGate';
import FolderMenu from '../../components/collection/FolderMenu';
import FolderSummaryBar from '../../components/collection/FolderSummaryBar';
import SyncBanner from '../../components/collection/SyncBanner';
import EmptyState from '../../components/shared/EmptyState';
import FloatingButton from '../../components/shared/FloatingButton';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import SearchField from '../../components/shared/SearchField';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useFolderName} from '../../hooks/useFolderName';
import {usePricing} from '../../hooks/usePricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useVisibleItems} from '../../hooks/useVisibleItems';
import type {RootScreenProps} from '../../navigation/routes';
import {
  ALL_CARDS_KEY,
  UNFILED_KEY,
  type SortOrder,
} from '../../services/collection/browsing';
import {summarizeItems} from '../../services/collection/summary';
import {
  selectFolderItems,
  selectFoldersById,
} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';

function FolderScreen({navigation, route}: RootScreenProps<'Folder'>) {
  const {isSearchFocused} = route.params;
  const {t} = useTranslation('collection');
  const styles = useThemedStyles(createStyles);
  const getFolderName = useFolderName();
  const pricing = usePricing();
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<SortOrder>('recent');

  const folder = useAppSelector(
    state => selectFoldersById(state)[route.params.folderKey],
  );
  const isAllCards = route.params.folderKey === ALL_CARDS_KEY;
  // If the folder is deleted or rejected while open, the screen follows its cards to Unfiled.
  const folderKey = isAllCards ? ALL_CARDS_KEY : (folder?.id ?? UNFILED_KEY);
  const items = useAppSelector(state => selectFolderItems(state, folderKey));
  const visibleItems = useVisibleItems(items, query, sortOrder);
  const summary = useMemo(
    () => summarizeItems(visibleItems, pricing),
    [visibleItems, pricing],
  );
  const hasCards = items.length > 0;

  const addAction = {
    label: t('addCard'),
    icon: 'plus',
    onPress: () =>
      navigation.navigate('CatalogSearch', {folderId: folder?.id ?? null}),
  } as const;

  return (
    <Screen>
      <ScreenHeader
        title={getFolderName(folderKey)}
        actions={folder && <FolderMenu folder={folder} />}>
        {hasCards && (
          <>
            <SearchField
              placeholder={t(isAllCards ? 'search.all' : 'search.folder')}
              autoFocus={isSearchFocused}
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
            <FolderSummaryBar
              summary={summary}
              sortOrder={sortOrder}
              onSortOrderChange={setSortOrder}
            />
          </>
        )}
      </ScreenHeader>
      <CollectionGate>
        <SyncBanner />
        {hasCards ? (
          <CardGrid
            // A new order starts at the top.
            key={sortOrder}
            items={visibleItems}
            emptyState={
              <EmptyState
                icon="magnify-close"
                title={t('search.noMatchTitle', {query: query.trim()})}
                message={t('search.noMatchMessage')}
              />
            }
          />
        ) : (
          <EmptyState
            icon="folder-open-outline"
            title={t('folders.emptyTitle')}
            message={t(isAllCards ? 'empty.message' : 'folders.emptyMessage')}
            action={addAction}
          />
        )}
        {hasCards && <FloatingButton {...addAction} hasBottomInset />}
      </CollectionGate>
    </Screen>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({search: {marginHorizontal: spacing.lg}});

export default FolderScreen;
