import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useListingGrid} from '../../hooks/useListingGrid';
import type {PagedList} from '../../hooks/usePagedList';
import {useTheme} from '../../hooks/useTheme';
import {getErrorCode} from '../../services/apiError';
import type {Listing} from '../../services/generatedApi';
import Banner from '../shared/Banner';
import ErrorState from '../shared/ErrorState';
import ListFooter from '../shared/ListFooter';
import ThemedRefreshControl from '../shared/ThemedRefreshControl';
import ListingGridSkeleton from './ListingGridSkeleton';
import ListingTile from './ListingTile';

/** A refresh must reveal new listings at the top instead of anchoring the old ones. */
const UNANCHORED_CONTENT = {disabled: true};

interface ListingGridProps {
  list: PagedList<Listing>;
  /** Whether `list.error` comes from a further page rather than from a refresh. */
  isNextPageError: boolean;
  emptyState: ReactNode;
}

function ListingGrid({list, isNextPageError, emptyState}: ListingGridProps) {
  const {t} = useTranslation();
  const {sizes} = useTheme();
  const getErrorMessage = useErrorMessage();
  const {columnCount, cardWidth, cellPadding, gridPadding} = useListingGrid();
  const errorCode = list.error === undefined ? null : getErrorCode(list.error);
  const refreshControl = (
    <ThemedRefreshControl
      refreshing={list.isRefreshing}
      onRefresh={list.refresh}
    />
  );

  if (list.status === 'loading') {
    return <ListingGridSkeleton />;
  }
  if (list.items.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}>
        {errorCode === null ? (
          emptyState
        ) : (
          <ErrorState code={errorCode} onRetry={list.refresh} />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      {errorCode !== null && !isNextPageError && (
        <Banner
          variant="strip"
          message={getErrorMessage(list.error)}
          action={{label: t('actions.retry'), onPress: list.refresh}}
        />
      )}
      <FlashList
        data={list.items}
        numColumns={columnCount}
        keyExtractor={listing => listing.id}
        renderItem={({item}) => (
          <View style={[styles.fill, {padding: cellPadding}]}>
            <ListingTile listing={item} cardWidth={cardWidth} />
          </View>
        )}
        contentContainerStyle={{
          paddingHorizontal: gridPadding,
          paddingTop: cellPadding,
          paddingBottom: sizes.floatingClearance,
        }}
        maintainVisibleContentPosition={UNANCHORED_CONTENT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        onEndReached={errorCode === null ? list.loadMore : undefined}
        onEndReachedThreshold={1}
        ListFooterComponent={
          list.hasMore ? (
            <ListFooter
              isLoading={list.isLoadingMore}
              errorCode={isNextPageError ? errorCode : null}
              onRetry={list.loadMore}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({fill: {flexGrow: 1}});

export default ListingGrid;
