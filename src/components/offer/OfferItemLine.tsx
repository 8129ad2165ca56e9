import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {useOfferPricing} from '../../hooks/useOfferPricing';
import {usePricing} from '../../hooks/usePricing';
import {useTheme} from '../../hooks/useTheme';
import {findReferencePrice} from '../../utils/cardAttributes';
import type {PricedItem} from '../../utils/offerValue';
import CardLine from '../card/CardLine';
import PriceLabel from '../card/PriceLabel';

interface OfferItemLineProps {
  item: PricedItem;
  subtitle: string;
  trailing?: ReactNode;
}

/** A card and the value of all its copies. On a narrow screen the value is below the name, which a long amount would squeeze. */
function OfferItemLine({item, subtitle, trailing}: OfferItemLineProps) {
  const {sizes} = useTheme();
  const {currency} = usePricing();
  const {width, fontScale} = useWindowDimensions();
  const isCompact = width / fontScale < sizes.compactWidth;
  const value = useOfferPricing().getItemValue(item);
  const valueLabel = (
    <PriceLabel
      money={value && {amount: value.toFixed(2), currency}}
      reference={
        item.askPrice ? null : findReferencePrice(item.card, item.finish)
      }
      align={isCompact ? 'left' : 'right'}
    />
  );

  return (
    <CardLine
      card={item.card}
      finish={item.finish}
      subtitle={subtitle}
      trailing={
        <>
          {!isCompact && valueLabel}
          {trailing}
        </>
      }>
      {isCompact && valueLabel}
    </CardLine>
  );
}

export default OfferItemLine;
