import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import {useTheme} from '../../hooks/useTheme';
import type {ValueSnapshot} from '../../services/generatedApi';
import {chartStyle} from '../../theme/stats';
import {fillMissingDays, scaleAmounts} from '../../utils/valueHistory';

interface ValueChartProps {
  /** Two or more snapshots, oldest first. */
  history: ValueSnapshot[];
  accessibilityLabel: string;
  /** Receives the snapshot under the finger, and null on release. */
  onScrub?: (snapshot: ValueSnapshot | null) => void;
}

function ValueChart({history, accessibilityLabel, onScrub}: ValueChartProps) {
  const {colors, sizes} = useTheme();
  const [width, setWidth] = useState(0);
  const {height, dotRadius} = chartStyle;
  const days = useMemo(() => fillMissingDays(history), [history]);
  const points = useMemo(
    () =>
      scaleAmounts(days).map((value, index) => ({
        value,
        hideDataPoint: index < days.length - 1,
      })),
    [days],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}>
      {width > 0 && (
        <LineChart
          areaChart
          data={points}
          width={width}
          height={height}
          maxValue={1}
          spacing={(width - 2 * dotRadius) / (days.length - 1)}
          initialSpacing={dotRadius}
          endSpacing={dotRadius}
          disableScroll
          hideAxesAndRules
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          xAxisLabelsHeight={0}
          color={colors.accent}
          thickness={sizes.borderThick}
          dataPointsColor={colors.accent}
          dataPointsRadius={dotRadius}
          startFillColor={colors.accent}
          endFillColor={colors.accent}
          startOpacity={chartStyle.areaTopOpacity}
          endOpacity={chartStyle.areaBottomOpacity}
          pointerConfig={
            onScrub && {
              radius: dotRadius,
              pointerColor: colors.accent,
              pointerStripColor: colors.outline,
              pointerStripWidth: sizes.border,
              pointerVanishDelay: 0,
              resetPointerIndexOnRelease: true,
            }
          }
          getPointerProps={({pointerIndex}: {pointerIndex: number}) =>
            onScrub?.(days[pointerIndex] ?? null)
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({chart: {minHeight: chartStyle.height}});

export default memo(ValueChart);
