import type {CollectionItem} from '../../services/collection/types';
import Icon from '../shared/Icon';
import SelectionMark from './SelectionMark';

interface CardStatusIconsProps {
  item: CollectionItem;
  isSelected?: boolean;
}

function CardStatusIcons({item, isSelected}: CardStatusIconsProps) {
  return (
    <>
      {item.reservedQty > 0 && <Icon name="lock" size="xs" color="warning" />}
      {item.isPending && (
        <Icon name="cloud-upload-outline" size="sm" color="accent" />
      )}
      {isSelected !== undefined && (
        <SelectionMark isSelected={isSelected} size="sm" />
      )}
    </>
  );
}

export default CardStatusIcons;
