import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import CardHero from '../../components/card/CardHero';
import ListingDetailSkeleton from '../../components/explore/ListingDetailSkeleton';
import ListingSummary from '../../components/explore/ListingSummary';
import OwnListingActions from '../../components/explore/OwnListingActions';
import ActionBar from '../../components/shared/ActionBar';
import ActionMenu from '../../components/shared/ActionMenu';
import Button from '../../components/shared/Button';
import ConfirmDialog from '../../components/shared/ConfirmDialog';
import EmptyState from '../../components/shared/EmptyState';
import ErrorState from '../../components/shared/ErrorState';
import HeroScroll from '../../components/shared/HeroScroll';
import IconButton from '../../components/shared/IconButton';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import WatchButton from '../../components/watchlist/WatchButton';
import {useCardText} from '../../hooks/useCardText';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useSafetyActions} from '../../hooks/useSafetyActions';
import type {RootScreenProps} from '../../navigation/routes';
import {getErrorCode} from '../../services/apiError';
import {useGetListingQuery} from '../../services/generatedApi';
import {canCloseListing} from '../../utils/listings';

function ListingDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ListingDetail'>) {
  const {listingId} = route.params;
  const {t} = useTranslation(['market', 'common']);
  const user = useCurrentUser();
  const {getCardName} = useCardText();
  const isOnline = useIsOnline();
  const {
    currentData: listing,
    error,
    isFetching,
    refetch,
  } = useGetListingQuery({id: listingId}, {refetchOnMountOrArgChange: true});
  const safety = useSafetyActions({
    user: listing?.owner,
    listingId,
    onBlocked: () => navigation.goBack(),
  });
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const errorCode =
    error === undefined || isFetching ? null : getErrorCode(error);

  if (
    errorCode === 'not_found' ||
    (errorCode !== null && listing === undefined)
  ) {
    return (
      <Screen>
        <ScreenHeader title={t('detail.title')} />
        {errorCode === 'not_found' ? (
          <EmptyState
            icon="tag-off-outline"
            tone="neutral"
            title={t('detail.missingTitle')}
            message={t('detail.missingMessage')}
            action={{
              label: t('explore.title'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Explore'}),
            }}
          />
        ) : (
          <ErrorState code={errorCode} onRetry={refetch} />
        )}
      </Screen>
    );
  }
  if (listing === undefined) {
    return (
      <Screen tone="hero">
        <ListingDetailSkeleton />
      </Screen>
    );
  }

  const isOwn = listing.userId === user.id;
  return (
    <Screen tone="hero">
      <HeroScroll
        renderHeader={isScrolled => (
          <ScreenHeader
            tone="hero"
            title={isScrolled ? getCardName(listing.card) : undefined}
            actions={
              safety.actions.length > 0 && (
                <IconButton
                  icon="dots-vertical"
                  color="onHero"
                  label={t('common:actions.more')}
                  onPress={() => setIsMenuVisible(true)}
                />
              )
            }
          />
        )}>
        <CardHero card={listing.card} finish={listing.finish} />
        <ListingSummary listing={listing} isOwn={isOwn} />
      </HeroScroll>
      {isOwn && canCloseListing(listing) && (
        <OwnListingActions listing={listing} />
      )}
      {!isOwn && (
        <ActionBar direction="row">
          <WatchButton card={listing.card} variant="labeled" />
          <Button
            label={t('detail.propose')}
            icon="swap-horizontal"
            isDisabled={listing.state !== 'active' || !isOnline}
            onPress={() => navigation.navigate('Propose', {listingId})}
            style={styles.propose}
          />
        </ActionBar>
      )}
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={safety.actions}
      />
      <ConfirmDialog {...safety.dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({propose: {flex: 1}});

export default ListingDetailScreen;
