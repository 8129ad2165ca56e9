import {useOfferPricing} from '../../hooks/useOfferPricing';
import {usePricing} from '../../hooks/usePricing';
import {findReferencePrice} from '../../utils/cardAttributes';
import type {PricedItem} from '../../utils/offerValue';
import PriceLabel from '../card/PriceLabel';

interface ItemValueLabelProps {
  item: PricedItem;
}

/** The value of all copies of an offer's item. A stale reference price is grey and dated. */
function ItemValueLabel({item}: ItemValueLabelProps) {
  const {currency} = usePricing();
  const value = useOfferPricing().getItemValue(item);

  return (
    <PriceLabel
      money={value && {amount: value.toFixed(2), currency}}
      reference={
        item.askPrice ? null : findReferencePrice(item.card, item.finish)
      }
      align="right"
    />
  );
}

export default ItemValueLabel;
