import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {GameId} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {GAME_ICONS} from '../../utils/cardAttributes';
import Chip from '../shared/Chip';
import EmptyState from '../shared/EmptyState';
import ScreenScroll from '../shared/ScreenScroll';

/** Each one finds a card of the starter catalog. */
const EXAMPLE_QUERIES: Record<GameId, string[]> = {
  magic: ['Lightning Bolt', 'Sol Ring', 'Black Lotus'],
  pokemon: ['Charizard', 'Pikachu 58', 'Mewtwo'],
  yugioh: ['Dark Magician', 'Blue-Eyes', 'Exodia'],
  lorcana: ['Elsa', 'Mickey Mouse', 'Stitch'],
  onepiece: ['Luffy', 'Zoro', 'Nami'],
};

interface SearchIntroProps {
  gameId: GameId;
  onSelectExample: (query: string) => void;
}

function SearchIntro({gameId, onSelectExample}: SearchIntroProps) {
  const {t} = useTranslation(['catalog', 'card']);
  const styles = useThemedStyles(createStyles);

  return (
    <ScreenScroll hasBottomInset keyboardDismissMode="on-drag">
      <View>
        <EmptyState
          icon={GAME_ICONS[gameId]}
          title={t('introTitle', {game: t(`card:games.${gameId}`)})}
          message={t('introMessage')}
        />
        <View style={styles.examples}>
          {EXAMPLE_QUERIES[gameId].map(query => (
            <Chip
              key={query}
              icon="magnify"
              label={query}
              onPress={() => onSelectExample(query)}
            />
          ))}
        </View>
      </View>
    </ScreenScroll>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    examples: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.sm,
    },
  });

export default SearchIntro;
