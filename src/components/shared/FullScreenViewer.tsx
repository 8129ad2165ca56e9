import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppModal from './AppModal';
import AppText from './AppText';
import IconButton from './IconButton';

interface FullScreenViewerProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the Android back button and the iOS escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A dark full-screen modal for images. `children` are mounted only while it is open. */
function FullScreenViewer({
  isVisible,
  title,
  onClose,
  children,
}: FullScreenViewerProps) {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <AppModal isVisible={isVisible} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.viewer,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="navigation"
            color="onHero"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="onHero"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </AppModal>
  );
}

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    viewer: {flex: 1, backgroundColor: colors.heroStart},
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.sm,
      paddingLeft: spacing.lg,
    },
    title: {flex: 1},
  });

export default FullScreenViewer;
