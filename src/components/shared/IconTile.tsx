import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {type Tone, tones} from '../../theme/tones';
import Icon, {type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** `large` is the disc that heads an empty state or a sheet. */
  size?: 'regular' | 'large';
}

function IconTile({icon, tone = 'accent', size = 'regular'}: IconTileProps) {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {foreground, background} = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        styles[size],
        {backgroundColor: colors[background]},
      ]}>
      <Icon
        name={icon}
        size={size === 'large' ? 'xxl' : 'md'}
        color={foreground}
      />
    </View>
  );
}

const createStyles = ({radii, sizes}: Theme) =>
  StyleSheet.create({
    tile: {alignItems: 'center', justifyContent: 'center'},
    regular: {
      width: sizes.iconTile,
      height: sizes.iconTile,
      borderRadius: radii.row,
    },
    large: {
      width: sizes.illustration,
      height: sizes.illustration,
      borderRadius: radii.pill,
    },
  });

export default IconTile;
