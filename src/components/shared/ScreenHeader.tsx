import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';

const LEADING_ICONS = {back: 'chevron-left', close: 'close'} as const;

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title with left-aligned content. */
  titleContent?: ReactNode;
  /** `large` is for tabs, and has no leading button. */
  variant?: 'stack' | 'large';
  /** `hero` is transparent, for use on a `HeroGradient`. */
  tone?: 'default' | 'hero';
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
  /** Rendered below the title, with no padding. */
  children?: ReactNode;
}

function ScreenHeader({
  title,
  titleContent,
  variant = 'stack',
  tone = 'default',
  leading = 'back',
  onLeadingPress,
  actions,
  children,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(createStyles);
  const isLarge = variant === 'large';
  const isHero = tone === 'hero';

  return (
    <View style={[!isHero && styles.surface, {paddingTop: insets.top}]}>
      <View style={[styles.bar, isLarge && styles.largeBar]}>
        {!isLarge && (
          <View style={styles.side}>
            {leading !== 'none' && (
              <IconButton
                icon={LEADING_ICONS[leading]}
                iconSize={leading === 'back' ? 'xl' : 'lg'}
                label={t(`actions.${leading}`)}
                color={isHero ? 'onHero' : 'accent'}
                onPress={onLeadingPress ?? (() => navigation.goBack())}
              />
            )}
          </View>
        )}
        <View style={isLarge ? styles.largeTitle : styles.title}>
          {titleContent}
          {title !== undefined && titleContent === undefined && (
            <AppText
              role="heading"
              variant={isLarge ? 'title' : 'navigation'}
              color={isHero ? 'onHero' : 'text'}
              align={isLarge ? 'left' : 'center'}
              numberOfLines={1}>
              {title}
            </AppText>
          )}
        </View>
        <View style={[styles.side, styles.actions]}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const createStyles = ({colors, sizes, spacing}: Theme) =>
  StyleSheet.create({
    surface: {
      backgroundColor: colors.surface,
      borderBottomColor: colors.border,
      borderBottomWidth: StyleSheet.hairlineWidth,
    },
    bar: {
      minHeight: sizes.header,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
    },
    largeBar: {gap: spacing.md, paddingHorizontal: spacing.lg},
    side: {
      minWidth: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
    },
    actions: {flexShrink: 1, justifyContent: 'flex-end'},
    title: {flex: 1},
    largeTitle: {flexGrow: 1},
  });

export default ScreenHeader;
