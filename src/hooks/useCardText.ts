import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {CatalogCard, Condition, OwnedCard} from '../services/generatedApi';
import {getCardName, getLanguageCode} from '../utils/cardAttributes';
import {joinDetails} from '../utils/text';

type CopyAttributes = Pick<OwnedCard, 'condition' | 'finish' | 'language'> & {
  quantity?: number;
};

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
      describeCondition: (condition: Condition) =>
        joinDetails([
          t(`conditions.${condition}`),
          t(`cardmarket.${condition}`),
        ]),
    }),
    [t, i18n.language],
  );
}
