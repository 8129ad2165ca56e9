import {useTranslation} from 'react-i18next';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import ExportRows from './ExportRows';

interface DataSettingsProps {
  onImport: () => void;
}

function DataSettings({onImport}: DataSettingsProps) {
  const {t} = useTranslation('settings');

  return (
    <Panel padding="none">
      <ListRow
        hasDivider
        icon="tray-arrow-down"
        title={t('data.import.title')}
        subtitle={t('data.import.subtitle')}
        onPress={onImport}
      />
      <ExportRows />
    </Panel>
  );
}

export default DataSettings;
