import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useCardText} from '../../hooks/useCardText';
import {usePricing} from '../../hooks/usePricing';
import type {CollectionItem} from '../../services/collection/types';
import type {Amount} from '../../services/generatedApi';
import {selectItems} from '../../store/collection/selectors';
import {convertMoney} from '../../utils/money';
import {findClosestCards} from '../../utils/offerSuggestions';
import CardLine from '../card/CardLine';
import PriceLabel from '../card/PriceLabel';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';
import Touchable from '../shared/Touchable';

interface CardSuggestionsProps {
  /** The value to match, in the display currency. */
  targetAmount: Amount;
  onSelect: (item: CollectionItem) => void;
}

/** The user's cards that are closest in value, each one tap from the offer. */
function CardSuggestions({targetAmount, onSelect}: CardSuggestionsProps) {
  const {t} = useTranslation('offer');
  const {describeCopy, getCardName} = useCardText();
  const {currency, exchangeRates, getReferencePrice} = usePricing();
  const items = useAppSelector(selectItems);
  const targetUsd =
    convertMoney({amount: targetAmount, currency}, 'USD', exchangeRates)
      ?.amount ?? targetAmount;
  const suggestions = useMemo(
    () => findClosestCards(items, targetUsd),
    [items, targetUsd],
  );

  return (
    <>
      <AppText variant="secondary" color="secondary">
        {t(suggestions.length > 0 ? 'suggestions.title' : 'suggestions.none')}
      </AppText>
      {suggestions.map(item => (
        <Touchable
          key={item.id}
          aria-label={t('suggestions.add', {name: getCardName(item.card)})}
          onPress={() => onSelect(item)}>
          <CardLine
            card={item.card}
            finish={item.finish}
            subtitle={describeCopy({...item, quantity: 1})}
            trailing={
              <>
                <PriceLabel
                  {...getReferencePrice(item.card, item.finish)}
                  variant="secondary"
                  color="secondary"
                  align="right"
                />
                <Icon name="plus-circle" color="accent" />
              </>
            }
          />
        </Touchable>
      ))}
    </>
  );
}

export default CardSuggestions;
