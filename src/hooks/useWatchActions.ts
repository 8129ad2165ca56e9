import {useTranslation} from 'react-i18next';
import {isProError} from '../services/apiError';
import {
  useDeleteWatchItemMutation,
  useSaveWatchItemMutation,
  type CatalogCard,
  type WatchItem,
  type WatchOptions,
} from '../services/generatedApi';
import {pagedApi} from '../services/pagedApi';
import {useAppDispatch} from './useAppDispatch';
import {useCardText} from './useCardText';
import {useErrorMessage} from './useErrorMessage';
import {useToast} from './useToast';

/** The watchlist's mutations. Each reports its failure in a toast and never rejects. */
export function useWatchActions() {
  const {t} = useTranslation('watchlist');
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const {getCardName} = useCardText();
  const getErrorMessage = useErrorMessage();
  const [saveWatchItem] = useSaveWatchItemMutation();
  const [deleteWatchItem] = useDeleteWatchItemMutation();

  function showError(error: unknown) {
    if (!isProError(error)) {
      showToast({message: getErrorMessage(error), tone: 'error'});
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
      showToast({message});
    }
  }

  /** Shows `changes` in the list at once, and reverts them if the request fails. */
  async function updateItem(item: WatchItem, changes: Partial<WatchOptions>) {
    const {card, alertsOn, isPrintingPinned} = item;
    const patch = dispatch(
      pagedApi.util.updateQueryData('watchItemPages', {}, ({pages}) => {
        pages
          .flatMap(page => page.items)
          .filter(other => other.catalogCardId === card.id)
          .forEach(cachedItem => Object.assign(cachedItem, changes));
      }),
    );
    if (!(await saveOptions(card, {alertsOn, isPrintingPinned, ...changes}))) {
      patch.undo();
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
      onUndo: () => saveOptions(card, {alertsOn, isPrintingPinned}),
    });
  }

  return {watchCard, updateItem, removeItem};
}
