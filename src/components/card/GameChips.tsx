import {useTranslation} from 'react-i18next';
import {useTheme} from '../../hooks/useTheme';
import type {GameId} from '../../services/generatedApi';
import {GAME_IDS} from '../../utils/cardAttributes';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';

interface GameChipsProps {
  value: GameId | null;
  /** Receives null only from the chip that `allLabel` adds. */
  onChange: (gameId: GameId | null) => void;
  allLabel?: string;
  gameIds?: readonly GameId[];
}

function GameChips({
  value,
  onChange,
  allLabel,
  gameIds = GAME_IDS,
}: GameChipsProps) {
  const {t} = useTranslation('card');
  const {gameColors} = useTheme();

  return (
    <ChipRow>
      {allLabel !== undefined && (
        <Chip
          label={allLabel}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      )}
      {gameIds.map(gameId => (
        <Chip
          key={gameId}
          label={t(`games.${gameId}`)}
          dotColor={gameColors[gameId].light}
          isSelected={gameId === value}
          onPress={() => onChange(gameId)}
        />
      ))}
    </ChipRow>
  );
}

export default GameChips;
