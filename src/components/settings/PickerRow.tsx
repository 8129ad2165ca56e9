import {useState} from 'react';
import type {IconName} from '../shared/Icon';
import ListRow from '../shared/ListRow';
import PickerSheet from '../shared/PickerSheet';

interface PickerRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: {value: Value; label: string; description?: string}[];
  value: Value;
  /** Replaces the selected option's label in the row, where a long one does not fit. */
  valueLabel?: string;
  searchPlaceholder?: string;
  isDisabled?: boolean;
  hasDivider?: boolean;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet to change it. */
function PickerRow<Value extends string>({
  icon,
  valueLabel,
  isDisabled,
  hasDivider,
  ...pickerProps
}: PickerRowProps<Value>) {
  const {title, options, value} = pickerProps;
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={
          valueLabel ?? options.find(option => option.value === value)?.label
        }
        isDisabled={isDisabled}
        hasDivider={hasDivider}
        onPress={() => setIsVisible(true)}
      />
      <PickerSheet
        {...pickerProps}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

export default PickerRow;
