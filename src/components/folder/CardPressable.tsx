import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, type ViewStyle} from 'react-native';
import type {CardInteraction} from '../../hooks/useCardSelection';
import {useCardText} from '../../hooks/useCardText';
import {useFormatters} from '../../hooks/useFormatters';
import {usePricing} from '../../hooks/usePricing';
import type {CollectionItem} from '../../services/collection/types';
import Touchable from '../shared/Touchable';

export interface CardCellProps extends Omit<CardInteraction, 'selectedIds'> {
  item: CollectionItem;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
}

interface CardPressableProps extends CardCellProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The gestures and the accessible name of a card, which every view shares. */
function CardPressable({
  item,
  isSelected,
  onPress,
  onLongPress,
  style,
  children,
}: CardPressableProps) {
  const {t} = useTranslation(['collection', 'card']);
  const cardText = useCardText();
  const formatters = useFormatters();
  const {money} = usePricing().getUnitPrice(item);

  const labelParts = [
    cardText.getCardName(item.card),
    cardText.describeCopy(item),
    money ? formatters.formatMoney(money) : t('card:price.unknown'),
    item.reservedQty > 0 && t('reserved'),
    item.isPending && t('sync.pending'),
  ];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(item)}
      onLongPress={() => onLongPress(item)}
      style={style}>
      {children}
    </Touchable>
  );
}

export default CardPressable;
