import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';
import SlideUp from './SlideUp';

interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** `scroll` fits and pads its content; `rows` omits the padding; `fill` is tall, for a list. */
  layout?: 'scroll' | 'rows' | 'fill';
  children: ReactNode;
}

function BottomSheet({
  isVisible,
  onClose,
  title,
  footer,
  layout = 'scroll',
  children,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Overlay isVisible={isVisible} onClose={onClose} placement="bottom">
      <SlideUp
        style={[
          styles.sheet,
          layout === 'fill' && styles.fill,
          {paddingBottom: insets.bottom},
        ]}>
        <View style={styles.header}>
          <AppText
            role={title === undefined ? 'none' : 'heading'}
            variant="heading"
            numberOfLines={2}
            style={styles.fill}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="secondary"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        {layout === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles[layout]}>
            {children}
          </ScrollView>
        )}
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </SlideUp>
    </Overlay>
  );
}

const createStyles = ({colors, radii, spacing}: Theme) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      marginTop: spacing.lg,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
    },
    fill: {flex: 1},
    scroll: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
    },
    rows: {paddingBottom: spacing.sm},
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });

export default BottomSheet;
