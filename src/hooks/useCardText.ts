import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import texts from '../i18n/es/card.json';
import type {CatalogCard, Condition, OwnedCard} from '../services/generatedApi';
import {getCardName, getLanguageCode} from '../utils/cardAttributes';
import {joinDetails} from '../utils/text';

type CopyAttributes = Pick<OwnedCard, 'condition' | 'finish' | 'language'> & {
  quantity?: number;
};

function isTranslatedRarity(key: string): key is keyof typeof texts.rarities {
  return Object.keys(texts.rarities).includes(key);
}

export function useCardText() {
  const {t, i18n} = useTranslation('card');

  return useMemo(
    () => ({
      getCardName: (card: Pick<CatalogCard, 'name' | 'nameEs' | 'number'>) =>
        getCardName(card, i18n.language),
      describePrinting: (card: CatalogCard) =>
        joinDetails([t(`games.${card.gameId}`), card.setName, card.number]),
      describeCopy: ({
        condition,
        finish,
        language,
        quantity = 1,
      }: CopyAttributes) =>
        joinDetails([
          condition,
          finish === 'foil' && t('foil'),
          getLanguageCode(language),
          quantity > 1 && `×${quantity}`,
        ]),
      /** A game's own code or trade name, such as `SR` or `Starlight Rare`, stays as it is. */
      describeRarity: ({rarity}: Pick<CatalogCard, 'rarity'>) => {
        const key = rarity.toLowerCase().replace(/ /g, '_');
        return isTranslatedRarity(key) ? t(`rarities.${key}`) : rarity;
      },
      describeCondition: (condition: Condition) =>
        joinDetails([
          t(`conditions.${condition}`),
          t(`cardmarket.${condition}`),
        ]),
    }),
    [t, i18n.language],
  );
}
