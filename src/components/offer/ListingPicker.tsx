import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {usePagedList} from '../../hooks/usePagedList';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getErrorCode} from '../../services/apiError';
import {useUserListingPagesInfiniteQuery} from '../../services/pagedApi';
import type {Theme} from '../../theme/theme';
import {buildListedItem, type DraftItem} from '../../utils/offerDraft';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import ListFooter from '../shared/ListFooter';
import SearchField from '../shared/SearchField';
import SkeletonList from '../shared/SkeletonList';
import ThemedRefreshControl from '../shared/ThemedRefreshControl';
import ListingOption from './ListingOption';

interface ListingPickerProps {
  ownerId: string;
  /** The selected copies by owned card id. */
  quantities: Readonly<Record<string, number>>;
  /** A `quantity` of 0 deselects. */
  onSelect: (item: DraftItem, quantity: number) => void;
}

function ListingPicker({ownerId, quantities, onSelect}: ListingPickerProps) {
  const {t} = useTranslation('offer');
  const styles = useThemedStyles(createStyles);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const list = usePagedList(
    useUserListingPagesInfiniteQuery(
      {id: ownerId, q: query || undefined},
      {refetchOnMountOrArgChange: true},
    ),
  );
  const errorCode = list.error === undefined ? null : getErrorCode(list.error);

  function renderPlaceholder() {
    if (list.status === 'loading') {
      return <SkeletonList />;
    }
    if (errorCode !== null) {
      return <ErrorState code={errorCode} onRetry={list.refresh} />;
    }
    return query === '' ? (
      <EmptyState
        icon="tag-off-outline"
        title={t('listings.emptyTitle')}
        message={t('listings.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title={t('listings.noMatchTitle', {query})}
        message={t('listings.noMatchMessage')}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('listings.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {list.items.length === 0 ? (
        renderPlaceholder()
      ) : (
        <FlatList
          data={list.items}
          extraData={quantities}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={errorCode === null ? list.loadMore : undefined}
          refreshControl={
            <ThemedRefreshControl
              refreshing={list.isRefreshing}
              onRefresh={list.refresh}
            />
          }
          renderItem={({item: listing}) => (
            <ListingOption
              listing={listing}
              quantity={quantities[listing.ownedCardId] ?? 0}
              onChange={quantity =>
                onSelect(buildListedItem(listing), quantity)
              }
            />
          )}
          ListFooterComponent={
            <ListFooter
              isLoading={list.isLoadingMore}
              errorCode={errorCode}
              onRetry={list.hasMore ? list.loadMore : list.refresh}
            />
          }
        />
      )}
    </>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    search: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
  });

export default ListingPicker;
