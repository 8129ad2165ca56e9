import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOfferPricing} from '../../hooks/useOfferPricing';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {Theme} from '../../theme/theme';
import {
  hasKnownValue,
  type OfferValue,
  type SideValue,
} from '../../utils/offerValue';
import {joinDetails} from '../../utils/text';
import AppText from '../shared/AppText';

interface OfferBalanceProps {
  value: OfferValue;
  /** Shown beside the difference. */
  children?: ReactNode;
}

function OfferBalance({value, children}: OfferBalanceProps) {
  const {t} = useTranslation('trade');
  const styles = useThemedStyles(createStyles);
  const {formatAmount} = useOfferPricing();
  const {given, received, difference} = value;
  const sum = given.total.plus(received.total);
  const givenShare = sum.eq(0) ? 0.5 : given.total.div(sum).toNumber();
  const unpricedCount = given.unpricedCount + received.unpricedCount;
  const staleCount = given.staleCount + received.staleCount;
  const hasUnconvertedCash =
    given.hasUnconvertedCash || received.hasUnconvertedCash;
  const isComparable = hasKnownValue(given) && hasKnownValue(received);

  const differenceText = difference.eq(0)
    ? t('balance.even')
    : t(difference.gt(0) ? 'balance.inFavor' : 'balance.against', {
        amount: formatAmount(difference.abs()),
      });

  const renderTotal = (label: string, side: SideValue) => (
    <AppText variant="secondary">
      {label}{' '}
      <AppText variant="secondaryStrong">
        {formatAmount(hasKnownValue(side) ? side.total : null)}
      </AppText>
    </AppText>
  );

  return (
    <View style={styles.balance}>
      <View style={styles.row}>
        {renderTotal(t('offer.given'), given)}
        {renderTotal(t('offer.received'), received)}
      </View>
      <View style={styles.bar}>
        <View style={[styles.given, {flex: givenShare}]} />
        <View style={[styles.received, {flex: 1 - givenShare}]} />
      </View>
      <View style={styles.row}>
        <AppText variant="metadata" color="secondary" style={styles.difference}>
          {joinDetails([
            isComparable && differenceText,
            unpricedCount > 0 && t('balance.unpriced', {count: unpricedCount}),
            staleCount > 0 && t('balance.stale', {count: staleCount}),
            hasUnconvertedCash && t('balance.unconvertedCash'),
          ])}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    balance: {gap: spacing.xs},
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    bar: {
      height: sizes.progressBar,
      flexDirection: 'row',
      gap: spacing.xxs,
      overflow: 'hidden',
      borderRadius: radii.pill,
    },
    given: {backgroundColor: colors.accent},
    received: {backgroundColor: colors.success},
    difference: {flex: 1},
  });

export default OfferBalance;
