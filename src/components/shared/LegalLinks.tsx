import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {LEGAL_PAGES, useLegalPages} from '../../hooks/useLegalPages';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from './AppText';

function LegalLinks() {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {openLegalPage} = useLegalPages();

  return (
    <View style={styles.row}>
      {LEGAL_PAGES.map(page => (
        <Pressable
          key={page}
          role="link"
          onPress={() => openLegalPage(page)}
          style={({pressed}) => [styles.link, pressed && styles.pressed]}>
          <AppText variant="metadata" color="secondary" style={styles.label}>
            {t(`legal.${page}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const createStyles = ({opacity, sizes, spacing}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', justifyContent: 'center'},
    link: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      justifyContent: 'center',
    },
    pressed: {opacity: opacity.pressed},
    label: {textDecorationLine: 'underline'},
  });

export default LegalLinks;
