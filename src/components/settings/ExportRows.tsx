import {useTranslation} from 'react-i18next';
import {useDataExport} from '../../hooks/useDataExport';
import ExportRow from './ExportRow';

function ExportRows() {
  const {t} = useTranslation('settings');
  const {exportCollection, exportAccountData} = useDataExport();

  return (
    <>
      <ExportRow
        hasDivider
        icon="file-table-outline"
        title={t('data.collection.title')}
        subtitle={t('data.collection.subtitle')}
        onExport={exportCollection}
      />
      <ExportRow
        icon="file-account-outline"
        title={t('data.account.title')}
        subtitle={t('data.account.subtitle')}
        onExport={exportAccountData}
      />
    </>
  );
}

export default ExportRows;
