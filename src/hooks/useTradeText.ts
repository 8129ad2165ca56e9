import {useTranslation} from 'react-i18next';
import type {
  Message,
  Offer,
  PublicUser,
  TradeItem,
} from '../services/generatedApi';
import {countCopies, getOfferSides, type OfferSide} from '../utils/tradeRules';
import {useCurrentUser} from './useCurrentUser';
import {useFormatters} from './useFormatters';
import {useUserName} from './useUserName';

export function useTradeText() {
  const {t} = useTranslation(['trade', 'chat']);
  const {formatMoney} = useFormatters();
  const getUserName = useUserName();
  const {id: userId} = useCurrentUser();

  /** For example "3 cards and €100.00 in cash". */
  function describeSide({items, cash}: OfferSide<TradeItem>): string {
    const cards = t('offer.cards', {count: countCopies(items)});
    if (cash === null) {
      return items.length > 0 ? cards : t('offer.nothing');
    }
    const amount = formatMoney(cash);
    return items.length > 0
      ? t('offer.cardsAndCash', {cards, amount})
      : t('offer.cashOnly', {amount});
  }

  function describeOffer(offer: Offer): string {
    const {given, received} = getOfferSides(offer, userId);
    return t('offer.summary', {
      given: describeSide(given),
      received: describeSide(received),
    });
  }

  /** Words a trade event, or quotes a text message. */
  function describeMessage(
    {kind, senderId, text}: Message,
    partner: PublicUser,
  ): string {
    const isOwn = senderId === userId;
    if (kind === 'text') {
      return t(isOwn ? 'list.ownMessage' : 'list.partnerMessage', {text});
    }
    if (
      kind === 'completed' ||
      kind === 'expired' ||
      kind === 'unfulfillable' ||
      (kind === 'cancelled' && senderId === null)
    ) {
      return t(`chat:events.system.${kind}`);
    }
    return isOwn
      ? t(`chat:events.own.${kind}`)
      : t(`chat:events.partner.${kind}`, {name: getUserName(partner)});
  }

  return {describeSide, describeOffer, describeMessage};
}
