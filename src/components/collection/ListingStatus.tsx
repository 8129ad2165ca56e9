import {useTranslation} from 'react-i18next';
import {useListingText} from '../../hooks/useListingText';
import type {Listing} from '../../services/generatedApi';
import {joinDetails} from '../../utils/text';
import Banner from '../shared/Banner';

interface ListingStatusProps {
  listing: Listing;
}

function ListingStatus({listing}: ListingStatusProps) {
  const {t} = useTranslation('cardDetail');
  const {describeAsk} = useListingText();
  const isActive = listing.state === 'active';
  const status = isActive
    ? t('listing.active', {count: listing.availableQty})
    : t('listing.reserved');

  return (
    <Banner
      tone={isActive ? 'success' : 'neutral'}
      icon="storefront-outline"
      message={joinDetails([status, describeAsk(listing)])}
    />
  );
}

export default ListingStatus;
