import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListingBoost from '../../components/listings/ListingBoost';
import ListingRow from '../../components/listings/ListingRow';
import ListingUsage from '../../components/listings/ListingUsage';
import MyListingMenu from '../../components/listings/MyListingMenu';
import ActionBar from '../../components/shared/ActionBar';
import Button from '../../components/shared/Button';
import EmptyState from '../../components/shared/EmptyState';
import IconButton from '../../components/shared/IconButton';
import PagedListView from '../../components/shared/PagedListView';
import Screen from '../../components/shared/Screen';
import ScreenHeader from '../../components/shared/ScreenHeader';
import {useCardText} from '../../hooks/useCardText';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {usePagedList} from '../../hooks/usePagedList';
import {usePendingAction} from '../../hooks/usePendingAction';
import {useShareListings} from '../../hooks/useShareListings';
import type {RootScreenProps} from '../../navigation/routes';
import type {Listing} from '../../services/generatedApi';
import {useMyListingPagesInfiniteQuery} from '../../services/pagedApi';

function MyListingsScreen({navigation}: RootScreenProps<'MyListings'>) {
  const {t} = useTranslation(['listings', 'market']);
  const {isPro} = useCurrentUser();
  const {getCardName} = useCardText();
  const shareAction = usePendingAction(useShareListings());
  const list = usePagedList(
    useMyListingPagesInfiniteQuery({}, {refetchOnMountOrArgChange: true}),
  );
  const [menuListing, setMenuListing] = useState<Listing | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function openMenu(listing: Listing) {
    setMenuListing(listing);
    setIsMenuVisible(true);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('market:mine.title')}
        actions={
          list.items.length > 0 && (
            <IconButton
              icon="share-variant-outline"
              color="accent"
              label={t('share.action')}
              isDisabled={shareAction.isPending}
              onPress={shareAction.runAction}
            />
          )
        }
      />
      <PagedListView
        list={list}
        header={isPro ? null : <ListingUsage />}
        renderRow={listing => (
          <ListingRow
            isOwn
            listing={listing}
            footer={
              listing.state === 'active' && (
                <ListingBoost
                  key={`${listing.id}:${listing.boosted}`}
                  listing={listing}
                />
              )
            }
            trailing={
              <IconButton
                icon="dots-vertical"
                color="secondary"
                label={t('mine.options', {name: getCardName(listing.card)})}
                onPress={() => openMenu(listing)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="tag-multiple-outline"
            title={t('mine.emptyTitle')}
            message={t('mine.emptyMessage')}
          />
        }
      />
      <ActionBar>
        <Button
          label={t('market:publish.title')}
          icon="plus"
          onPress={() => navigation.navigate('PublishListing', {})}
        />
      </ActionBar>
      {menuListing && (
        <MyListingMenu
          isVisible={isMenuVisible}
          listing={menuListing}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </Screen>
  );
}

export default MyListingsScreen;
