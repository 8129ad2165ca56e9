import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {ColorName} from '../../theme/colors';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Icon, {type IconName} from '../shared/Icon';
import Touchable from '../shared/Touchable';

interface SelectionActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isDisabled: boolean;
  onPress: () => void;
}

function SelectionAction({
  icon,
  label,
  color = 'accent',
  isDisabled,
  onPress,
}: SelectionActionProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isDisabled && styles.disabled]}>
      <Icon name={icon} color={color} />
      <AppText variant="metadataStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({opacity, sizes, spacing}: Theme) =>
  StyleSheet.create({
    action: {
      flex: 1,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
    },
    disabled: {opacity: opacity.disabled},
  });

export default SelectionAction;
