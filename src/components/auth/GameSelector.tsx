import {useTranslation} from 'react-i18next';
import {useTheme} from '../../hooks/useTheme';
import type {GameId} from '../../services/generatedApi';
import {GAME_IDS} from '../../utils/cardAttributes';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';

interface GameSelectorProps {
  value: GameId[];
  onChange: (gameIds: GameId[]) => void;
}

function GameSelector({value, onChange}: GameSelectorProps) {
  const {t} = useTranslation('card');
  const {gameColors} = useTheme();

  return (
    <ChipRow layout="wrap">
      {GAME_IDS.map(gameId => {
        const isSelected = value.includes(gameId);
        return (
          <Chip
            key={gameId}
            label={t(`games.${gameId}`)}
            isSelected={isSelected}
            icon={isSelected ? 'check' : undefined}
            dotColor={isSelected ? undefined : gameColors[gameId].light}
            onPress={() =>
              onChange(
                isSelected
                  ? value.filter(id => id !== gameId)
                  : [...value, gameId],
              )
            }
          />
        );
      })}
    </ChipRow>
  );
}

export default GameSelector;
