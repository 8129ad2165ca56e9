import {Switch} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import ListRow, {type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'titleBadge' | 'subtitle' | 'icon' | 'hasDivider' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

function SwitchRow({value, onChange, ...rowProps}: SwitchRowProps) {
  const {colors} = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={rowProps.isDisabled}
          onValueChange={onChange}
          trackColor={{false: colors.outline, true: colors.accent}}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}

export default SwitchRow;
