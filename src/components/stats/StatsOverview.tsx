import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useAppSelector';
import {usePendingAction} from '../../hooks/usePendingAction';
import {useStats} from '../../hooks/useStats';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getErrorCode} from '../../services/apiError';
import {
  selectSyncError,
  selectUnsentEditCount,
} from '../../store/collection/selectors';
import type {Theme} from '../../theme/theme';
import Banner from '../shared/Banner';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import ScreenScroll from '../shared/ScreenScroll';
import SectionLabel from '../shared/SectionLabel';
import ThemedRefreshControl from '../shared/ThemedRefreshControl';
import SetsSection from './SetsSection';
import StatsSkeleton from './StatsSkeleton';
import TopCardRow from './TopCardRow';
import ValuePanel from './ValuePanel';

function StatsOverview() {
  const {t} = useTranslation(['stats', 'collection', 'common']);
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {stats, error, refresh} = useStats();
  const {isPending, runAction} = usePendingAction(refresh);
  const unsentCount = useAppSelector(state =>
    selectSyncError(state) === null ? 0 : selectUnsentEditCount(state),
  );
  const isOutdated = error !== undefined || unsentCount > 0;

  if (stats === undefined) {
    return error === undefined ? (
      <StatsSkeleton />
    ) : (
      <ErrorState code={getErrorCode(error)} onRetry={refresh} />
    );
  }
  if (stats.cardCount === 0 && !isOutdated) {
    return (
      <EmptyState
        icon="chart-line"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('collection:addCard'),
          icon: 'plus',
          onPress: () => navigation.navigate('CatalogSearch', {folderId: null}),
        }}
      />
    );
  }
  return (
    <ScreenScroll
      hasBottomInset
      refreshControl={
        <ThemedRefreshControl refreshing={isPending} onRefresh={runAction} />
      }>
      {isOutdated && (
        <Banner
          message={
            unsentCount > 0 ? t('unsent', {count: unsentCount}) : t('outdated')
          }
          action={{label: t('common:actions.retry'), onPress: refresh}}
        />
      )}
      <ValuePanel stats={stats} />
      {stats.sets.length > 0 && (
        <View style={styles.section}>
          <SetsSection sets={stats.sets} />
        </View>
      )}
      {stats.topCards.length > 0 && (
        <View style={styles.section}>
          <SectionLabel
            label={t('top.title', {count: stats.topCards.length})}
          />
          {stats.topCards.map((topCard, index) => (
            <TopCardRow
              key={topCard.ownedCardId}
              topCard={topCard}
              rank={index + 1}
            />
          ))}
        </View>
      )}
    </ScreenScroll>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({section: {gap: spacing.sm, marginTop: spacing.xs}});

export default StatsOverview;
