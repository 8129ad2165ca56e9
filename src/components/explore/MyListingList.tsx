import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useCardText} from '../../hooks/useCardText';
import {useListingText} from '../../hooks/useListingText';
import {usePagedList} from '../../hooks/usePagedList';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {getErrorCode} from '../../services/apiError';
import type {Listing} from '../../services/generatedApi';
import {useMyListingPagesInfiniteQuery} from '../../services/pagedApi';
import type {Theme} from '../../theme/theme';
import CardLine from '../card/CardLine';
import AppText from '../shared/AppText';
import Badge from '../shared/Badge';
import EmptyState from '../shared/EmptyState';
import ErrorState from '../shared/ErrorState';
import ListFooter from '../shared/ListFooter';
import SkeletonList from '../shared/SkeletonList';
import Touchable from '../shared/Touchable';

interface MyListingListProps {
  onSelect: (listing: Listing) => void;
}

function MyListingList({onSelect}: MyListingListProps) {
  const {t} = useTranslation('market');
  const styles = useThemedStyles(createStyles);
  const {describeCopy} = useCardText();
  const {describeAsk} = useListingText();
  const list = usePagedList(useMyListingPagesInfiniteQuery({}));
  const errorCode = list.error === undefined ? null : getErrorCode(list.error);

  if (list.status === 'loading') {
    return <SkeletonList />;
  }
  if (list.items.length === 0) {
    return errorCode === null ? (
      <EmptyState
        icon="tag-multiple-outline"
        title={t('mine.emptyTitle')}
        message={t('mine.emptyMessage')}
      />
    ) : (
      <ErrorState code={errorCode} onRetry={list.refresh} />
    );
  }
  return (
    <FlatList
      data={list.items}
      contentContainerStyle={styles.list}
      onEndReached={errorCode === null ? list.loadMore : undefined}
      renderItem={({item: listing}) => (
        <Touchable onPress={() => onSelect(listing)}>
          <CardLine
            card={listing.card}
            finish={listing.finish}
            subtitle={describeCopy(listing)}
            trailing={
              <View style={styles.trailing}>
                <AppText variant="secondaryStrong">
                  {describeAsk(listing)}
                </AppText>
                <Badge
                  label={t(`states.${listing.state}`)}
                  tone={listing.state === 'active' ? 'success' : 'warning'}
                />
              </View>
            }
          />
        </Touchable>
      )}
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
    list: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
    },
    trailing: {alignItems: 'flex-end', gap: spacing.xs},
  });

export default MyListingList;
