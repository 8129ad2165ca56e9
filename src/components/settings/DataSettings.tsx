import {useTranslation} from 'react-i18next';
import {useDataExport} from '../../hooks/useDataExport';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import ExportRow from './ExportRow';

interface DataSettingsProps {
  onImport: () => void;
}

function DataSettings({onImport}: DataSettingsProps) {
  const {t} = useTranslation('settings');
  const {exportCollection, exportAccountData} = useDataExport();

  return (
    <Panel padding="none">
      <ListRow
        hasDivider
        icon="tray-arrow-down"
        title={t('data.import.title')}
        subtitle={t('data.import.subtitle')}
        onPress={onImport}
      />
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
    </Panel>
  );
}

export default DataSettings;
