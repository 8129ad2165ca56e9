import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {PagedList} from '../../hooks/usePagedList';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getErrorCode} from '../../services/apiError';
import type {Theme} from '../../theme/theme';
import ErrorState from './ErrorState';
import ListFooter from './ListFooter';
import SkeletonList from './SkeletonList';
import ThemedRefreshControl from './ThemedRefreshControl';

/** A refresh must reveal new rows at the top instead of anchoring the old ones. */
const UNANCHORED_CONTENT = {disabled: true};

interface PagedListViewProps<Item> {
  list: PagedList<Item>;
  renderRow: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement | null;
  /** Set it when no `ActionBar` follows. */
  hasBottomInset?: boolean;
}

/** A full-screen list of panels, with its loading, error, empty and paging states. */
function PagedListView<Item extends {id: string}>({
  list,
  renderRow,
  emptyState,
  header,
  hasBottomInset = false,
}: PagedListViewProps<Item>) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const errorCode = list.error === undefined ? null : getErrorCode(list.error);

  if (list.status === 'loading') {
    return (
      <View style={styles.fill}>
        <SkeletonList />
      </View>
    );
  }
  if (list.items.length === 0 && errorCode !== null) {
    return <ErrorState code={errorCode} onRetry={list.refresh} />;
  }
  return (
    <FlashList
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => (
        <View style={styles.row}>{renderRow(item, index)}</View>
      )}
      contentContainerStyle={[
        styles.content,
        list.items.length === 0 && styles.emptyContent,
        hasBottomInset && {paddingBottom: insets.bottom},
      ]}
      maintainVisibleContentPosition={UNANCHORED_CONTENT}
      refreshControl={
        <ThemedRefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
        />
      }
      onEndReached={errorCode === null ? list.loadMore : undefined}
      ListHeaderComponent={
        header && list.items.length > 0 ? (
          <View style={styles.row}>{header}</View>
        ) : null
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <ListFooter
          isLoading={list.isLoadingMore}
          errorCode={errorCode}
          onRetry={list.hasMore ? list.loadMore : list.refresh}
        />
      }
    />
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    fill: {flex: 1, overflow: 'hidden'},
    content: {paddingTop: spacing.lg},
    emptyContent: {flexGrow: 1},
    row: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  });

export default PagedListView;
