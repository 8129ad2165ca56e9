import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../../hooks/useTheme';

/** Android wraps the list in this element, so every prop is passed on. */
function ThemedRefreshControl(props: RefreshControlProps) {
  const {colors} = useTheme();

  return (
    <RefreshControl
      tintColor={colors.secondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}

export default ThemedRefreshControl;
