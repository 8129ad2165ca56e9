import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet, View} from 'react-native';
import type {PagedList} from '../../hooks/usePagedList';
import {useServerTime} from '../../hooks/useServerTime';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getErrorCode} from '../../services/apiError';
import type {Trade, TradeScope} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import type {TradeGroupName} from '../../utils/tradeGroups';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import ListFooter from '../shared/ListFooter';
import SectionLabel from '../shared/SectionLabel';
import SkeletonList from '../shared/SkeletonList';
import TradeRow from './TradeRow';

const EMPTY_ICONS = {open: 'swap-horizontal', closed: 'history'} as const;

/** A trade, or the name of the group that follows. */
export type TradeListRow = Trade | TradeGroupName;

interface TradeListProps {
  scope: TradeScope;
  list: PagedList<Trade>;
  rows: TradeListRow[];
}

function TradeList({scope, list, rows}: TradeListProps) {
  const {t} = useTranslation('trade');
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const serverTime = useServerTime();

  if (list.status === 'loading') {
    return <SkeletonList />;
  }
  if (list.status === 'error') {
    return (
      <ErrorState code={getErrorCode(list.error)} onRetry={list.refresh} />
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      renderItem={({item: row}) =>
        typeof row === 'string' ? (
          <View style={styles.groupLabel}>
            <SectionLabel label={t(`groups.${row}`)} />
          </View>
        ) : (
          <TradeRow trade={row} serverTime={serverTime} />
        )
      }
      // A trade that moves to the top must appear, not be inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={[
        styles.content,
        rows.length === 0 && styles.emptyContent,
      ]}
      onEndReached={list.loadMore}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon={EMPTY_ICONS[scope]}
          title={t(`list.empty.${scope}.title`)}
          message={t(`list.empty.${scope}.message`)}
          action={{
            label: t('list.explore'),
            icon: 'compass-outline',
            onPress: () => navigation.navigate('Tabs', {screen: 'Explore'}),
          }}
        />
      }
      ListFooterComponent={
        <ListFooter
          isLoading={list.isLoadingMore}
          errorCode={
            list.error === undefined ? undefined : getErrorCode(list.error)
          }
          onRetry={list.hasMore ? list.loadMore : list.refresh}
        />
      }
    />
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    content: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg,
    },
    emptyContent: {flexGrow: 1},
    groupLabel: {paddingTop: spacing.lg},
  });

export default TradeList;
