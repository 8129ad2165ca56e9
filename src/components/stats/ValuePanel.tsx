import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import type {
  Amount,
  CollectionStats,
  ValueSnapshot,
} from '../../services/generatedApi';
import type {Theme} from '../../theme/theme';
import {joinDetails} from '../../utils/text';
import {
  filterHistory,
  getAmountBounds,
  HISTORY_RANGES,
  parseSnapshotDate,
  type HistoryRange,
} from '../../utils/valueHistory';
import AppText from '../shared/AppText';
import Chip from '../shared/Chip';
import ChipRow from '../shared/ChipRow';
import Panel from '../shared/Panel';
import ValueChangeLabel from './ValueChangeLabel';
import ValueChart from './ValueChart';

interface ValuePanelProps {
  stats: CollectionStats;
}

function ValuePanel({stats}: ValuePanelProps) {
  const {t} = useTranslation(['stats', 'collection']);
  const styles = useThemedStyles(createStyles);
  const {formatDate, formatMoney, formatNumber} = useFormatters();
  const [range, setRange] = useState<HistoryRange>('month');
  const [scrubbedSnapshot, setScrubbedSnapshot] =
    useState<ValueSnapshot | null>(null);
  const history = useMemo(
    () => filterHistory(stats.history, range),
    [stats.history, range],
  );
  const {totalValue, cardCount, unpricedCount} = stats;
  const {currency} = totalValue;
  const first = history[0];
  const last = history[history.length - 1];
  const hasHistory = stats.history.length > 1;
  const hasChart = first !== undefined && last !== undefined && first !== last;
  const isValueUnknown =
    !scrubbedSnapshot && cardCount > 0 && unpricedCount === cardCount;

  const formatAmount = (amount: Amount) => formatMoney({amount, currency});
  const formatSnapshotDate = (snapshot: ValueSnapshot) =>
    formatDate(parseSnapshotDate(snapshot));

  function describeChart(start: ValueSnapshot, end: ValueSnapshot): string {
    const {minAmount, maxAmount} = getAmountBounds(history);
    return t('value.chartSummary', {
      firstValue: formatAmount(start.amount),
      firstDate: formatSnapshotDate(start),
      lastValue: formatAmount(end.amount),
      lastDate: formatSnapshotDate(end),
      minValue: formatAmount(minAmount),
      maxValue: formatAmount(maxAmount),
    });
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="label" color="secondary">
          {scrubbedSnapshot
            ? formatSnapshotDate(scrubbedSnapshot)
            : t('value.label')}
        </AppText>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {isValueUnknown
            ? '—'
            : formatAmount((scrubbedSnapshot ?? totalValue).amount)}
        </AppText>
        {hasChart && (
          <ValueChangeLabel
            first={first}
            last={scrubbedSnapshot ?? last}
            currency={currency}
          />
        )}
      </View>
      {hasChart ? (
        <View>
          <ValueChart
            key={range}
            history={history}
            accessibilityLabel={describeChart(first, last)}
            onScrub={setScrubbedSnapshot}
          />
          <View aria-hidden style={styles.dateAxis}>
            <AppText variant="metadata" color="secondary">
              {formatSnapshotDate(first)}
            </AppText>
            <AppText variant="metadata" color="secondary">
              {formatSnapshotDate(last)}
            </AppText>
          </View>
        </View>
      ) : (
        <AppText variant="secondary" color="secondary">
          {t(hasHistory ? 'value.noHistoryInRange' : 'value.noHistory')}
        </AppText>
      )}
      {hasHistory && (
        <ChipRow layout="wrap">
          {HISTORY_RANGES.map(option => (
            <Chip
              key={option}
              label={t(`ranges.${option}`)}
              accessibilityLabel={t(`rangeLabels.${option}`)}
              isSelected={option === range}
              onPress={() => setRange(option)}
            />
          ))}
        </ChipRow>
      )}
      <AppText variant="metadata" color="secondary">
        {joinDetails([
          t('collection:summary.cards', {
            count: cardCount,
            formattedCount: formatNumber(cardCount),
          }),
          unpricedCount > 0 &&
            t('collection:summary.unpriced', {
              count: unpricedCount,
              formattedCount: formatNumber(unpricedCount),
            }),
        ])}
      </AppText>
    </Panel>
  );
}

const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    panel: {gap: spacing.xs},
    header: {gap: spacing.xxs, marginBottom: spacing.xs},
    dateAxis: {flexDirection: 'row', justifyContent: 'space-between'},
  });

export default ValuePanel;
