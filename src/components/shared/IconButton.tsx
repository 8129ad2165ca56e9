import {StyleSheet} from 'react-native';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {ColorName} from '../../theme/colors';
import type {Theme} from '../../theme/theme';
import Icon, {type IconName, type IconSize} from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'filled';
  color?: ColorName;
  iconSize?: IconSize;
  isDisabled?: boolean;
}

function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'accent',
  iconSize,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}>
      <Icon
        name={icon}
        size={iconSize}
        color={variant === 'filled' ? 'onAccent' : color}
      />
    </Touchable>
  );
}

const createStyles = ({colors, opacity, radii, sizes}: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    plain: {},
    tinted: {backgroundColor: colors.input, borderRadius: radii.row},
    filled: {backgroundColor: colors.accent, borderRadius: radii.pill},
    disabled: {opacity: opacity.disabled},
  });

export default IconButton;
