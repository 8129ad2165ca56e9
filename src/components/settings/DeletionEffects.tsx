import {useTranslation} from 'react-i18next';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import SectionLabel from '../shared/SectionLabel';

const EFFECTS_BY_GROUP = {
  removed: [
    {effect: 'profile', icon: 'account-outline'},
    {effect: 'listings', icon: 'tag-outline'},
    {effect: 'openTrades', icon: 'swap-horizontal'},
  ],
  kept: [
    {effect: 'completedTrades', icon: 'check-circle-outline'},
    {effect: 'ratings', icon: 'star-outline'},
  ],
} as const;

interface DeletionEffectsProps {
  group: keyof typeof EFFECTS_BY_GROUP;
}

function DeletionEffects({group}: DeletionEffectsProps) {
  const {t} = useTranslation('settings');
  const effects = EFFECTS_BY_GROUP[group];

  return (
    <>
      <SectionLabel label={t(`deleteAccount.${group}`)} />
      <Panel padding="none">
        {effects.map(({effect, icon}, index) => (
          <ListRow
            key={effect}
            icon={icon}
            title={t(`deleteAccount.effects.${effect}.title`)}
            subtitle={t(`deleteAccount.effects.${effect}.subtitle`)}
            hasDivider={index < effects.length - 1}
          />
        ))}
      </Panel>
    </>
  );
}

export default DeletionEffects;
