import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProFilters} from '../../hooks/useExploreFilters';
import type {GameId} from '../../services/generatedApi';
import {CONDITIONS, GAME_ICONS, GAME_IDS} from '../../utils/cardAttributes';
import {joinDetails} from '../../utils/text';
import CatalogSetSheet from '../card/CatalogSetSheet';
import ActionMenu from '../shared/ActionMenu';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';
import PickerSheet from '../shared/PickerSheet';

interface ProFilterChipsProps {
  value: ProFilters;
  onChange: (filters: ProFilters) => void;
  gameId: GameId | null;
  /** Called when the user asks for a set without a game, and then picks one. */
  onSelectGame: (gameId: GameId) => void;
}

function ProFilterChips({
  value,
  onChange,
  gameId,
  onSelectGame,
}: ProFilterChipsProps) {
  const {t} = useTranslation(['market', 'card']);
  const [openSheet, setOpenSheet] = useState<
    'condition' | 'game' | 'set' | null
  >(null);
  const {condition, isFoilOnly, set} = value;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ChipRow>
        <Chip
          label={joinDetails([t('card:fields.condition'), condition])}
          isSelected={condition !== null}
          hasMenu
          onPress={() => setOpenSheet('condition')}
        />
        <Chip
          icon="shimmer"
          label={t('card:foil')}
          isSelected={isFoilOnly}
          onPress={() => onChange({...value, isFoilOnly: !isFoilOnly})}
        />
        <Chip
          label={set?.name ?? t('filters.set')}
          accessibilityLabel={joinDetails([t('filters.set'), set?.name])}
          isSelected={set !== null}
          hasMenu
          onPress={() => setOpenSheet(gameId === null ? 'game' : 'set')}
        />
      </ChipRow>
      <PickerSheet
        isVisible={openSheet === 'condition'}
        onClose={closeSheet}
        title={t('card:fields.condition')}
        options={[
          {value: null, label: t('filters.anyCondition')},
          ...CONDITIONS.map(option => ({
            value: option,
            label: joinDetails([option, t(`card:conditions.${option}`)]),
          })),
        ]}
        value={condition}
        onSelect={option => onChange({...value, condition: option})}
      />
      <ActionMenu
        isVisible={openSheet === 'game'}
        onClose={closeSheet}
        title={t('filters.gameTitle')}
        actions={GAME_IDS.map(id => ({
          label: t(`card:games.${id}`),
          icon: GAME_ICONS[id],
          onPress() {
            onSelectGame(id);
            setOpenSheet('set');
          },
        }))}
      />
      {gameId !== null && (
        <CatalogSetSheet
          isVisible={openSheet === 'set'}
          onClose={closeSheet}
          gameId={gameId}
          value={set}
          onChange={option => onChange({...value, set: option})}
        />
      )}
    </>
  );
}

export default ProFilterChips;
