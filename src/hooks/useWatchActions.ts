import {useTranslation} from 'react-i18next';
import {isProError} from '../services/apiError';
import {
  useDeleteWatchItemMutation,
  useSaveWatchItemMutation,
  type CatalogCard,
  type WatchItem,
  type WatchOptions,
} from '../services/generatedApi';
import {useCardText} from './useCardText';
import {useErrorMessage} from './useErrorMessage';
import {type ToastOptions, useToast} from './useToast';

/** The watchlist's mutations. Each reports its failure in a toast and never rejects. */
export function useWatchActions(position?: ToastOptions['position']) {
  const {t} = useTranslation('watchlist');
  const {showToast} = useToast();
  const {getCardName} = useCardText();
  const getErrorMessage = useErrorMessage();
  const [saveWatchItem] = useSaveWatchItemMutation();
  const [deleteWatchItem] = useDeleteWatchItemMutation();

  function showError(error: unknown) {
    if (!isProError(error)) {
      showToast({message: getErrorMessage(error), tone: 'error', position});
    }
  }

  /** Resolves with whether the server saved `watchOptions`. */
  async function saveOptions(card: CatalogCard, watchOptions: WatchOptions) {
    const {error} = await saveWatchItem({id: card.id, watchOptions});
    if (error !== undefined) {
      showError(error);
    }
    return error === undefined;
  }

  async function watchCard(card: CatalogCard) {
    if (await saveOptions(card, {alertsOn: true})) {
      const message = t('toggle.added', {name: getCardName(card)});
      showToast({message, position});
    }
  }

  async function removeItem({card, alertsOn, isPrintingPinned}: WatchItem) {
    const {error} = await deleteWatchItem({id: card.id});
    if (error !== undefined) {
      showError(error);
      return;
    }
    showToast({
      message: t('toggle.removed', {name: getCardName(card)}),
      position,
      onUndo: () => saveOptions(card, {alertsOn, isPrintingPinned}),
    });
  }

  return {saveOptions, watchCard, removeItem};
}
