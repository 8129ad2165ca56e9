import Icon, {type IconSize} from '../shared/Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  size: IconSize;
}

function SelectionMark({isSelected, size}: SelectionMarkProps) {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      color={isSelected ? 'accent' : 'secondary'}
      size={size}
    />
  );
}

export default SelectionMark;
