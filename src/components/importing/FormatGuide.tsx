import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportFormat} from '../../services/generatedApi';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import SectionLabel from '../shared/SectionLabel';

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
    <View>
      <SectionLabel label={t('guide')} />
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
    </View>
  );
}

export default FormatGuide;
