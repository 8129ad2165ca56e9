import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useProAction} from '../../hooks/useProAction';
import {useToast} from '../../hooks/useToast';
import {isProError} from '../../services/apiError';
import {
  type Listing,
  useSetListingBoostMutation,
} from '../../services/generatedApi';
import BoostSwitch from './BoostSwitch';

interface ListingBoostProps {
  listing: Listing;
}

/**
 * Saves at once. It shows the requested value until it is remounted,
 * so key it by the listing's `id` and `boosted`.
 */
function ListingBoost({listing}: ListingBoostProps) {
  const isOnline = useIsOnline();
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const [setListingBoost, {originalArgs, isLoading, isError}] =
    useSetListingBoostMutation();
  const requestedValue = isError
    ? undefined
    : originalArgs?.boostRequest.boostRequested;
  const boostAction = useProAction(() => saveBoost(true));

  async function saveBoost(boostRequested: boolean): Promise<void> {
    const {error} = await setListingBoost({
      id: listing.id,
      boostRequest: {boostRequested},
    });
    if (isProError(error)) {
      boostAction.resumeAfterPurchase();
    } else if (error !== undefined) {
      showToast({message: getErrorMessage(error), tone: 'error'});
    }
  }

  return (
    <BoostSwitch
      value={requestedValue ?? listing.boosted}
      isDisabled={!isOnline || isLoading}
      onChange={isOn => (isOn ? boostAction.runWithPro() : saveBoost(false))}
    />
  );
}

export default ListingBoost;
