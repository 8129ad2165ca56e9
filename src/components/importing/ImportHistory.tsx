import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useImportText} from '../../hooks/useImportText';
import {useListImportsQuery} from '../../services/generatedApi';
import {joinDetails} from '../../utils/text';
import Banner from '../shared/Banner';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import ImportSection from './ImportSection';

/** Each row opens the import's result, which offers the undo. */
function ImportHistory() {
  const {t} = useTranslation(['importing', 'common']);
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const {formatCardCount, getSourceName} = useImportText();
  const {data, isError, refetch} = useListImportsQuery();

  if (data === undefined && isError) {
    return (
      <Banner
        tone="neutral"
        message={t('history.failed')}
        action={{label: t('common:actions.retry'), onPress: refetch}}
      />
    );
  }
  if (data === undefined || data.items.length === 0) {
    return null;
  }
  return (
    <ImportSection label={t('history.title')}>
      <Panel padding="none">
        {data.items.map((summary, index) => (
          <ListRow
            key={summary.id}
            icon={summary.state === 'undone' ? 'undo' : 'file-check-outline'}
            title={getSourceName(summary)}
            subtitle={joinDetails([
              formatDate(summary.createdAt),
              formatCardCount(summary.matchedQuantity),
              summary.state === 'undone' && t('history.undone'),
            ])}
            hasDivider={index < data.items.length - 1}
            onPress={() =>
              navigation.navigate('ImportPreview', {importId: summary.id})
            }
          />
        ))}
      </Panel>
    </ImportSection>
  );
}

export default ImportHistory;
