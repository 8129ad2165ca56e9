import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {useListMatchesQuery} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import CardFan from '../card/CardFan';
import AppText from '../shared/AppText';
import HeroGradient from '../shared/HeroGradient';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

/** The entry to Matches. It describes the feature until there is a match to count. */
function MatchesBanner() {
  const {t} = useTranslation('watchlist');
  const navigation = useNavigation();
  const {sizes} = useTheme();
  const styles = useThemedStyles(createStyles);
  const matches = useListMatchesQuery().data?.items ?? [];
  const cards = matches.flatMap(match =>
    match.theirListings.map(listing => listing.card),
  );

  return (
    <Touchable onPress={() => navigation.navigate('Matches')}>
      <HeroGradient style={styles.banner}>
        {cards.length > 0 ? (
          <CardFan cards={cards} cardWidth={sizes.card.xs} />
        ) : (
          <Icon name="swap-horizontal-circle" size="xxl" color="pro" />
        )}
        <View style={styles.text}>
          <AppText variant="navigation" color="pro">
            {t('matches.title')}
          </AppText>
          <AppText variant="secondary">
            {matches.length > 0
              ? t('matches.count', {count: matches.length})
              : t('matches.tagline')}
          </AppText>
        </View>
        <Icon name="chevron-right" color="secondary" />
      </HeroGradient>
    </Touchable>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginBottom: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.lg,
      overflow: 'hidden',
      borderRadius: radii.row,
      borderColor: colors.border,
      borderWidth: StyleSheet.hairlineWidth,
    },
    text: {flex: 1, gap: spacing.xxs},
  });

export default MatchesBanner;
