import {useTheme} from '../../hooks/useTheme';
import type {TradeItem} from '../../services/generatedApi';
import {countCopies} from '../../utils/tradeRules';
import CardImage from '../card/CardImage';
import Badge from '../shared/Badge';

interface SideThumbnailsProps {
  items: TradeItem[];
  maxCount: number;
}

/** Renders siblings for the parent's row: up to `maxCount` cards, then the number of other copies. */
function SideThumbnails({items, maxCount}: SideThumbnailsProps) {
  const {sizes} = useTheme();
  const visibleItems = items.slice(0, maxCount);
  const otherCopyCount = countCopies(items) - visibleItems.length;
  return (
    <>
      {visibleItems.map(item => (
        <CardImage
          key={item.ownedCardId}
          card={item.card}
          finish={item.finish}
          width={sizes.card.xs}
        />
      ))}
      {otherCopyCount > 0 && <Badge label={`+${otherCopyCount}`} />}
    </>
  );
}

export default SideThumbnails;
