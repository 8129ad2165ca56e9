import {useFormik} from 'formik';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import * as v from 'valibot';
import {
  getErrorCode,
  isProError,
  type RequestErrorCode,
} from '../services/apiError';
import type {CollectionItem} from '../services/collection/types';
import {
  type Listing,
  type ListingTerms,
  useCreateListingMutation,
  useUpdateListingMutation,
} from '../services/generatedApi';
import {syncCollection} from '../store/collection/syncCollection';
import {
  createListingSchema,
  getInitialListingValues,
  getListingQuantityRange,
} from '../utils/listingForm';
import {getAvailableQuantity} from '../utils/ownedCardRules';
import {createFormValidator} from '../utils/validation';
import {useAppDispatch} from './useAppDispatch';
import {useCurrentUser} from './useCurrentUser';
import {useErrorMessage} from './useErrorMessage';
import {useFormatLocale} from './useFormatLocale';
import {useListingPhotos} from './useListingPhotos';
import {useProAction} from './useProAction';

/** Updates `listing` if `item` already has one, and otherwise creates it. */
export function useListingForm(
  item: CollectionItem,
  listing: Listing | undefined,
  onSaved: (listing: Listing) => void,
) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const locale = useFormatLocale();
  const [createListing] = useCreateListingMutation();
  const [updateListing] = useUpdateListingMutation();
  // One id for every attempt, so that a retry after a timeout creates no duplicate.
  const [newListingId] = useState(() => createUuid());
  const sentTerms = useRef(new Set<string>());
  const [initialValues] = useState(() =>
    getInitialListingValues(listing, locale),
  );
  const [currency] = useState(listing?.askPrice?.currency ?? user.currency);
  const [errorCode, setErrorCode] = useState<RequestErrorCode | null>(null);
  const photos = useListingPhotos(listing?.photoKeys ?? []);
  const quantityRange = getListingQuantityRange(
    getAvailableQuantity(item),
    listing,
  );
  const schema = createListingSchema(currency, quantityRange, t);

  async function publishTerms(terms: ListingTerms) {
    sentTerms.current.add(JSON.stringify(terms));
    const result = await createListing({
      newListing: {...terms, id: newListingId, ownedCardId: item.id},
    });
    // An attempt whose response was lost may have created the listing with other terms.
    return result.data !== undefined && sentTerms.current.size > 1
      ? updateListing({id: result.data.id, listingTerms: terms})
      : result;
  }

  async function saveTerms(
    terms: ListingTerms,
  ): Promise<{data?: Listing; error?: unknown}> {
    // The card, or its latest quantity, may exist only in the edit queue.
    const {error} = await dispatch(syncCollection());
    if (error !== null) {
      return {error};
    }
    return listing
      ? updateListing({id: listing.id, listingTerms: terms})
      : publishTerms(terms);
  }

  const {resumeAfterPurchase} = useProAction((): unknown => form.submitForm());
  const form = useFormik({
    initialValues,
    validate: createFormValidator(schema),
    async onSubmit(values, {setFieldError}) {
      setErrorCode(null);
      const {data, error} = await saveTerms({
        ...v.parse(schema, values),
        photoKeys: photos.keys,
      });
      if (data !== undefined) {
        onSaved(data);
      } else if (isProError(error)) {
        resumeAfterPurchase();
      } else if (getErrorCode(error) === 'abusive_text') {
        setFieldError('note', getErrorMessage(error));
      } else {
        setErrorCode(getErrorCode(error));
      }
    },
  });

  return {form, photos, currency, quantityRange, errorCode};
}
