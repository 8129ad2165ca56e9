import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useFormatters} from '../../hooks/useFormatters';
import {useServerTime} from '../../hooks/useServerTime';
import {useSummaryText} from '../../hooks/useSummaryText';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {ALL_CARDS_KEY} from '../../services/collection/browsing';
import {
  selectCollectionStatus,
  selectFolderSummary,
} from '../../store/collection/selectors';
import {heroTheme, type Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import AppText from '../shared/AppText';
import HeroGradient from '../shared/HeroGradient';
import Icon from '../shared/Icon';
import Skeleton from '../shared/Skeleton';
import SkeletonGroup from '../shared/SkeletonGroup';
import Touchable from '../shared/Touchable';

/** Longer totals, as in Colombian pesos, overflow the largest type. */
const MAX_LARGE_TOTAL_LENGTH = 13;

function CollectionHero() {
  const {t} = useTranslation('collection');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {formatDayInline} = useFormatters();
  const now = useServerTime();
  const status = useAppSelector(selectCollectionStatus);
  const summary = useAppSelector(state =>
    selectFolderSummary(state, ALL_CARDS_KEY),
  );
  const {cardCountText, unpricedText, staleText, valueText, isValueStale} =
    useSummaryText(summary);
  const {priceDate} = summary;

  if (status === 'error') {
    return null;
  }
  return (
    <HeroGradient style={styles.hero}>
      <View style={styles.summary}>
        <AppText variant="label" color="secondary">
          {t('summary.label')}
        </AppText>
        {status === 'loading' ? (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton
              width="55%"
              height={heroTheme.typography.total.fontSize}
            />
            <Skeleton width="40%" />
          </SkeletonGroup>
        ) : (
          <>
            <AppText
              variant={
                valueText.length > MAX_LARGE_TOTAL_LENGTH ? 'title' : 'total'
              }
              color={isValueStale ? 'secondary' : 'text'}
              adjustsFontSizeToFit
              numberOfLines={1}>
              {valueText}
            </AppText>
            <AppText variant="metadata" color="secondary" align="center">
              {joinDetails([
                cardCountText,
                unpricedText,
                staleText,
                priceDate &&
                  t('summary.priceDate', {
                    day: formatDayInline(priceDate, now),
                  }),
              ])}
            </AppText>
          </>
        )}
      </View>
      {summary.cardCount > 0 && (
        <Touchable
          aria-label={t('search.all')}
          onPress={() =>
            navigation.navigate('Folder', {
              folderKey: ALL_CARDS_KEY,
              isSearchFocused: true,
            })
          }
          style={styles.search}>
          <Icon name="magnify" color="secondary" />
          <AppText color="secondary" numberOfLines={1}>
            {t('search.all')}
          </AppText>
        </Touchable>
      )}
    </HeroGradient>
  );
}

const createStyles = ({radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    hero: {gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm},
    summary: {alignItems: 'center', gap: spacing.xxs},
    skeleton: {
      alignSelf: 'stretch',
      alignItems: 'center',
      gap: spacing.sm,
      paddingTop: spacing.xs,
    },
    search: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.row,
      backgroundColor: heroTheme.colors.input,
    },
  });

export default CollectionHero;
