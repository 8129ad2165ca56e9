import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

interface FocusedStatusBarProps {
  isOnDark: boolean;
}

/** Covered screens stay mounted, so only the focused one may set the style. */
function FocusedStatusBar({isOnDark}: FocusedStatusBarProps) {
  const isFocused = useIsFocused();

  return isFocused ? (
    <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />
  ) : null;
}

export default FocusedStatusBar;
