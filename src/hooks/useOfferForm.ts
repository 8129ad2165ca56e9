import {useState} from 'react';
import type {Cash, SafeZone} from '../services/generatedApi';
import {
  selectCollectionStatus,
  selectItemsById,
} from '../store/collection/selectors';
import {
  type DraftItem,
  hasSameTerms,
  type OfferDraft,
  setItemQuantity,
} from '../utils/offerDraft';
import {
  findOfferProblem,
  getMaxQuantity,
  type OfferContext,
} from '../utils/offerRules';
import {getBalancingCash} from '../utils/offerSuggestions';
import {useAppSelector} from './useAppSelector';
import {useCurrentUser} from './useCurrentUser';
import {useOfferPricing} from './useOfferPricing';
import {usePricing} from './usePricing';
import {useSafeZones} from './useSafeZones';
import {useServerTime} from './useServerTime';

/** The state of the offer editor. `buildInitialDraft` runs once, with the server's time. */
export function useOfferForm(
  partnerId: string,
  buildInitialDraft: (serverTime: number) => OfferDraft,
) {
  const {id: userId} = useCurrentUser();
  const serverTime = useServerTime();
  const {currency} = usePricing();
  const {getOfferValue} = useOfferPricing();
  const safeZones = useSafeZones(partnerId);
  const ownedCards = useAppSelector(state =>
    selectCollectionStatus(state) === 'ready' ? selectItemsById(state) : null,
  );
  const [initialDraft, setInitialDraft] = useState(() =>
    buildInitialDraft(serverTime),
  );
  const [editedDraft, setEditedDraft] = useState(initialDraft);

  const context: OfferContext = {userId, ownedCards, serverTime};
  const applyDefaultZone = (source: OfferDraft): OfferDraft => ({
    ...source,
    safeZone: source.safeZone ?? safeZones.zones?.[0] ?? null,
  });
  const draft = applyDefaultZone(editedDraft);
  const value = getOfferValue(draft);

  function getCashForItems(items: DraftItem[]) {
    const cardsValue = getOfferValue({items, cash: null});
    return getBalancingCash(cardsValue, currency, {userId, partnerId});
  }

  /** Suggested cash covers what the user's cards leave unpaid, and never asks the partner to pay. */
  function getNextCash(current: OfferDraft, items: DraftItem[]) {
    const cash = current.isCashSuggested ? getCashForItems(items) : undefined;
    if (cash === undefined) {
      return current.cash;
    }
    return cash?.payerId === userId ? cash : null;
  }

  function updateDraft(changes: Partial<OfferDraft>) {
    setEditedDraft(current => ({...current, ...changes}));
  }

  return {
    draft,
    initialDraft,
    value,
    safeZones,
    serverTime,
    problem: findOfferProblem(draft, context),
    isDirty: !hasSameTerms(draft, applyDefaultZone(initialDraft)),
    /** Undefined when the offer is already even, or cannot be valued. */
    balancingCash: value.difference.eq(0)
      ? undefined
      : getCashForItems(draft.items),
    getMaxQuantity: (item: DraftItem) => getMaxQuantity(item, context),
    setQuantity(item: DraftItem, quantity: number) {
      setEditedDraft(current => {
        const items = setItemQuantity(current.items, item, quantity);
        return {...current, items, cash: getNextCash(current, items)};
      });
    },
    setCash: (cash: Cash | null) => updateDraft({cash, isCashSuggested: false}),
    setSafeZone: (safeZone: SafeZone) => updateDraft({safeZone}),
    setMeetAt: (meetAt: number) => updateDraft({meetAt}),
    /** Changes what `isDirty` compares with, and keeps the user's edits. */
    setInitialDraft,
    resetDraft(nextDraft: OfferDraft) {
      setInitialDraft(nextDraft);
      setEditedDraft(nextDraft);
    },
  };
}

export type OfferForm = ReturnType<typeof useOfferForm>;
