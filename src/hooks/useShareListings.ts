import {useTranslation} from 'react-i18next';
import type {Listing} from '../services/generatedApi';
import {fetchAllMyListings} from '../store/listings/fetchAllMyListings';
import {GAME_IDS} from '../utils/cardAttributes';
import {joinDetails} from '../utils/text';
import {useAppDispatch} from './useAppDispatch';
import {useCardText} from './useCardText';
import {useErrorMessage} from './useErrorMessage';
import {useFormatters} from './useFormatters';
import {usePlatform} from './usePlatform';
import {useToast} from './useToast';

/** Returns a function that shares the active listings by game. Asterisks are WhatsApp's bold. */
export function useShareListings() {
  const {t, i18n} = useTranslation(['listings', 'market', 'card']);
  const dispatch = useAppDispatch();
  const {share} = usePlatform();
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const {getCardName, describeCopy} = useCardText();
  const {formatMoney} = useFormatters();

  function describeListing(listing: Listing): string {
    const {card, askPrice, availableQty, mode} = listing;
    const price = askPrice && formatMoney(askPrice);
    return joinDetails([
      `${getCardName(card)} (${card.setName} ${card.number})`,
      describeCopy({...listing, quantity: availableQty}),
      price && availableQty > 1 ? t('share.perCopy', {price}) : price,
      t(`market:modes.${mode}`),
    ]);
  }

  function buildText(listings: Listing[]): string {
    const sections = GAME_IDS.flatMap(gameId => {
      const lines = listings
        .filter(({card}) => card.gameId === gameId)
        .map(listing => `• ${describeListing(listing)}`)
        .sort(new Intl.Collator(i18n.language).compare);
      return lines.length === 0
        ? []
        : [[`*${t(`card:games.${gameId}`)}*`, ...lines].join('\n')];
    });
    return [t('share.heading'), ...sections].join('\n\n');
  }

  return async function shareListings() {
    try {
      const listings = await dispatch(fetchAllMyListings());
      const activeListings = listings.filter(({state}) => state === 'active');
      if (activeListings.length === 0) {
        showToast({tone: 'info', message: t('share.empty')});
      } else {
        await share.shareText(buildText(activeListings));
      }
    } catch (error) {
      showToast({tone: 'error', message: getErrorMessage(error)});
    }
  };
}
