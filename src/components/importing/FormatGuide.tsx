import {useTranslation} from 'react-i18next';
import type {ImportFormat} from '../../services/generatedApi';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import ImportSection from './ImportSection';

const FORMATS = [
  'manabox',
  'collectr',
  'moxfield',
  'tcgplayer',
  'dragonshield',
  'sorted',
  'deckbox',
  'archidekt',
  'delverlens',
  'dreamborn',
  'spreadsheet',
  'decklist',
  'trocarta',
] as const satisfies ImportFormat[];

function FormatGuide() {
  const {t} = useTranslation('importing');

  return (
    <ImportSection label={t('guide')}>
      <Panel padding="none">
        {FORMATS.map((format, index) => (
          <ListRow
            key={format}
            title={t(`formats.${format}`)}
            subtitle={t(`instructions.${format}`)}
            hasDivider={index < FORMATS.length - 1}
          />
        ))}
      </Panel>
    </ImportSection>
  );
}

export default FormatGuide;
