import {type Ref, useImperativeHandle} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFocusedInputScroll} from '../../hooks/useFocusedInputScroll';
import {useTheme} from '../../hooks/useTheme';

interface ScreenScrollProps extends Omit<
  ScrollViewProps,
  'onLayout' | 'onScroll'
> {
  /** Set it when no `ActionBar` or tab bar follows. */
  hasBottomInset?: boolean;
  ref?: Ref<ScrollView | null>;
}

function ScreenScroll({
  hasBottomInset = false,
  contentContainerStyle,
  ref,
  ...scrollProps
}: ScreenScrollProps) {
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const focusedInputProps = useFocusedInputScroll();
  const paddingBottom = spacing.lg + (hasBottomInset ? insets.bottom : 0);

  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => focusedInputProps.ref.current,
  );

  return (
    <ScrollView
      {...focusedInputProps}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        {padding: spacing.lg, gap: spacing.md, paddingBottom},
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

export default ScreenScroll;
