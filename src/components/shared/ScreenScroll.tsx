import {ScrollView, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';

interface ScreenScrollProps extends ScrollViewProps {
  /** Set it when no `ActionBar` or tab bar follows. */
  hasBottomInset?: boolean;
}

function ScreenScroll({
  hasBottomInset = false,
  contentContainerStyle,
  ...scrollProps
}: ScreenScrollProps) {
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (hasBottomInset ? insets.bottom : 0);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        {padding: spacing.lg, gap: spacing.md, paddingBottom},
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

export default ScreenScroll;
