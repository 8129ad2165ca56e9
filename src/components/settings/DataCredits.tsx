import {useTranslation} from 'react-i18next';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import Panel from '../shared/Panel';
import LinkRow from './LinkRow';

const CREDITS = [
  {source: 'scryfall', url: 'https://scryfall.com'},
  {source: 'tcgplayer', url: 'https://tcgcsv.com'},
  {source: 'frankfurter', url: 'https://frankfurter.dev'},
  {source: 'geonames', url: 'https://www.geonames.org'},
  {source: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright'},
] as const;

function DataCredits() {
  const {t} = useTranslation('settings');
  const openUrl = useOpenUrl();

  return (
    <Panel padding="none">
      {CREDITS.map(({source, url}, index) => (
        <LinkRow
          key={source}
          title={t(`about.credits.${source}.title`)}
          subtitle={t(`about.credits.${source}.subtitle`)}
          hasDivider={index < CREDITS.length - 1}
          onPress={() => openUrl(url)}
        />
      ))}
    </Panel>
  );
}

export default DataCredits;
