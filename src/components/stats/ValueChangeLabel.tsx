import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import type {Currency, ValueSnapshot} from '../../services/generatedApi';
import {
  countDaysBetween,
  getValueChange,
  parseSnapshotDate,
} from '../../utils/valueHistory';
import AppText from '../shared/AppText';
import Icon from '../shared/Icon';

/** A longer period is described by its first date. */
const MAX_COUNTED_DAYS = 30;
const DIRECTION_STYLES = {
  up: {icon: 'menu-up', color: 'success'},
  down: {icon: 'menu-down', color: 'error'},
  flat: {icon: 'circle-small', color: 'secondary'},
} as const;

interface ValueChangeLabelProps {
  first: ValueSnapshot;
  last: ValueSnapshot;
  currency: Currency;
}

function ValueChangeLabel({first, last, currency}: ValueChangeLabelProps) {
  const {t} = useTranslation('stats');
  const {formatDate, formatMoney, formatNumber} = useFormatters();
  const {direction, amount, percent} = getValueChange(
    first.amount,
    last.amount,
  );
  const {icon, color} = DIRECTION_STYLES[direction];
  const dayCount = countDaysBetween(first, last);

  function describeDifference(): string {
    if (direction === 'flat') {
      return t('value.flat');
    }
    const amountText = formatMoney({amount, currency});
    return percent === null
      ? amountText
      : `${amountText} (${t('percent', {value: formatNumber(percent, 1)})})`;
  }

  const change = describeDifference();
  const text =
    dayCount > 0 && dayCount <= MAX_COUNTED_DAYS
      ? t('value.inDays', {change, count: dayCount})
      : t('value.since', {change, date: formatDate(parseSnapshotDate(first))});

  return (
    <View
      accessible
      aria-label={t(`value.spoken.${direction}`, {change: text})}
      style={styles.row}>
      <Icon name={icon} size="md" color={color} />
      {/* One line, so that the chart does not move under the finger. */}
      <AppText
        variant="chip"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});

export default ValueChangeLabel;
