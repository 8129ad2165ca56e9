import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode, isProError} from '../services/apiError';
import {findCardRefusal} from '../services/cardRefusal';
import type {Trade, TradeTerms} from '../services/generatedApi';
import {syncCollection} from '../store/collection/syncCollection';
import {
  buildTradeTerms,
  hasSameTerms,
  type OfferDraft,
} from '../utils/offerDraft';
import {MAX_LINES_PER_SIDE} from '../utils/offerRules';
import {useAppDispatch} from './useAppDispatch';
import {useCardText} from './useCardText';
import {useCurrentUser} from './useCurrentUser';
import type {OfferForm} from './useOfferForm';
import {useProAction} from './useProAction';

export type OfferSender = (
  terms: TradeTerms,
) => Promise<{data?: Trade; error?: unknown}>;

export function useOfferSubmission(
  {draft, problem}: OfferForm,
  sendOffer: OfferSender,
  onSent: (trade: Trade) => void,
) {
  const {t} = useTranslation(['offer', 'errors']);
  const {getCardName} = useCardText();
  const dispatch = useAppDispatch();
  const {id: userId} = useCurrentUser();
  const [hasAttempted, setHasAttempted] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<{
    error: unknown;
    draft: OfferDraft;
  } | null>(null);
  const {resumeAfterPurchase} = useProAction(submitOffer);

  async function syncAndSend(terms: TradeTerms): ReturnType<OfferSender> {
    // An offered card, or its latest quantity, may exist only in the edit queue.
    const {error} = await dispatch(syncCollection());
    return error === null ? sendOffer(terms) : {error};
  }

  async function submitOffer(): Promise<void> {
    const {safeZone} = draft;
    setHasAttempted(true);
    setFailure(null);
    if (problem !== null || safeZone === null) {
      return;
    }
    setIsSending(true);
    const {data, error} = await syncAndSend(
      buildTradeTerms({...draft, safeZone}, userId),
    );
    setIsSending(false);
    if (data !== undefined) {
      onSent(data);
    } else if (isProError(error)) {
      resumeAfterPurchase();
    } else if (error !== undefined) {
      setFailure({error, draft});
    }
  }

  function getErrorMessage(): string | null {
    if (hasAttempted && problem !== null) {
      return t(`problems.${problem}`, {max: MAX_LINES_PER_SIDE});
    }
    // A refusal describes the terms that were sent, so an edit dismisses it.
    if (failure === null || !hasSameTerms(failure.draft, draft)) {
      return null;
    }
    const refusal = findCardRefusal(failure.error, draft.items);
    return refusal
      ? t(`cardRefusals.${refusal.code}`, {name: getCardName(refusal.card)})
      : t(`errors:${getErrorCode(failure.error)}`);
  }

  return {submitOffer, isSending, errorMessage: getErrorMessage()};
}
