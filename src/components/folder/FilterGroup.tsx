import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';
import FormField from '../shared/FormField';

interface FilterGroupProps<Value> {
  label: string;
  options: readonly Value[];
  /** An option that no card has is hidden, unless it is selected. */
  presentValues: ReadonlySet<Value>;
  values: Value[];
  getLabel: (value: Value) => string;
  onChange: (values: Value[]) => void;
}

function FilterGroup<Value extends string>({
  label,
  options,
  presentValues,
  values,
  getLabel,
  onChange,
}: FilterGroupProps<Value>) {
  function toggleValue(value: Value) {
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );
  }

  return (
    <FormField label={label}>
      <ChipRow layout="wrap">
        {options
          .filter(
            option => presentValues.has(option) || values.includes(option),
          )
          .map(option => (
            <Chip
              key={option}
              label={getLabel(option)}
              isSelected={values.includes(option)}
              onPress={() => toggleValue(option)}
            />
          ))}
      </ChipRow>
    </FormField>
  );
}

export default FilterGroup;
