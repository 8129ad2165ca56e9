import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import AppText from '../shared/AppText';
import Button from '../shared/Button';
import Panel from '../shared/Panel';
import ProgressBar from '../shared/ProgressBar';

function ListingUsage() {
  const {t} = useTranslation('listings');
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {usage, limits} = useCurrentUser();
  const isAtLimit = usage.listings >= limits.listings;
  const label = t('mine.usage', {used: usage.listings, limit: limits.listings});

  return (
    <Panel style={styles.panel}>
      <AppText variant="secondaryStrong">{label}</AppText>
      <ProgressBar
        label={label}
        progress={usage.listings / limits.listings}
        color={isAtLimit ? 'warning' : 'accent'}
      />
      <View style={styles.hintRow}>
        <AppText variant="metadata" color="secondary" style={styles.hint}>
          {t(isAtLimit ? 'mine.limitHint' : 'mine.usageHint')}
        </AppText>
        {isAtLimit && (
          <Button
            label={t('mine.goPro')}
            variant="tinted"
            size="compact"
            onPress={() => navigation.navigate('GoPro', {limit: 'listings'})}
          />
        )}
      </View>
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.sm, marginBottom: spacing.sm},
    hintRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    hint: {flex: 1},
  });

export default ListingUsage;
