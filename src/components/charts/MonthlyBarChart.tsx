import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { useReducedMotion } from 'react-native-reanimated';
import { Text, Touchable, useLayoutWidth } from '@/components/ui';
import { MAX_FONT_SCALES, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTable } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import type { IsoMonth } from '@/types/primitives';
import { formatMonth } from '@/utils/formatDate';
import { formatCompactMoney } from '@/utils/formatMoney';
import { Decimal } from '@/utils/money';
import { calculateAxisScale } from './axisScale';

export interface MonthColumn {
  month: IsoMonth;
  /** In the home currency. A negative amount draws no bar. */
  bars: { amount: Decimal; hexColor: string }[];
  /** The amounts in words, for screen readers. */
  summary: string;
  hasData: boolean;
  isComplete: boolean;
}

interface MonthlyBarChartProps {
  columns: readonly MonthColumn[];
  selectedMonth: IsoMonth;
  onSelectMonth: (month: IsoMonth) => void;
}

interface ColumnButtonProps {
  column: MonthColumn;
  isSelected: boolean;
  onPress: () => void;
}

const PLOT_HEIGHT = 120;
const CHART_HEIGHT = 164;
const AXIS_CHARACTER_WIDTH = 9;
const MAX_COLUMN_WIDTH = 30;
const COLUMN_WIDTH_RATIO = 0.68;
const BAR_GAP = 3;
const BAR_RADIUS = 5;
const ANIMATION_DURATION_MS = 450;

/** Centres each month's bars in a slot of `slotWidth`. */
function layOutBars(columns: readonly MonthColumn[], slotWidth: number): barDataItem[] {
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, slotWidth * COLUMN_WIDTH_RATIO);
  const columnGap = slotWidth - columnWidth;
  const items = columns.flatMap(({ bars }) =>
    bars.map(({ amount, hexColor }, index) => ({
      value: Math.max(0, amount.toNumber()),
      frontColor: hexColor,
      barWidth: (columnWidth - BAR_GAP * (bars.length - 1)) / bars.length,
      spacing: index < bars.length - 1 ? BAR_GAP : columnGap,
    })),
  );
  // The library pads two nested views by `initialSpacing`, so an empty bar makes the leading gap.
  return [{ value: 0, barWidth: columnGap / 2, spacing: 0 }, ...items];
}

function ColumnButton({ column, isSelected, onPress }: ColumnButtonProps): ReactNode {
  const { colors } = useTheme();
  const { month, summary, hasData, isComplete } = column;
  const description = `${summary}${isComplete ? '' : ', incomplete'}`;
  return (
    <Touchable
      aria-label={`${formatMonth(month, 'longMonthYear')}: ${hasData ? description : 'no data'}`}
      aria-selected={isSelected}
      disabled={!hasData}
      onPress={onPress}
      style={styles.column}
    >
      <View style={[styles.label, isSelected && { backgroundColor: colors.primaryContainer }]}>
        <Text
          variant={isSelected ? 'badge' : 'axis'}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {formatMonth(month, 'month') + (hasData && !isComplete ? '*' : '')}
        </Text>
      </View>
    </Touchable>
  );
}

export function MonthlyBarChart({
  columns,
  selectedMonth,
  onSelectMonth,
}: MonthlyBarChartProps): ReactNode {
  const { colors } = useTheme();
  const { homeCurrency } = useTable('settings');
  const { width, onLayout } = useLayoutWidth();
  const isMotionReduced = useReducedMotion();
  // The library's tick labels take no `maxFontSizeMultiplier`, and are truncated when they grow.
  const tickScale = Math.min(1, MAX_FONT_SCALES.compact / useWindowDimensions().fontScale);
  const values = columns.flatMap(({ bars }) => bars.map(({ amount }) => amount.toNumber()));
  const { step, stepCount } = calculateAxisScale(Math.max(...values));
  const tickLabels = range(stepCount + 1).map((index) =>
    formatCompactMoney(new Decimal(step).times(index), homeCurrency),
  );
  const axisWidth =
    Math.max(...tickLabels.map(({ length }) => length)) * AXIS_CHARACTER_WIDTH + SPACING.xs;
  const plotWidth = width - axisWidth;
  return (
    <View style={styles.container}>
      <View onLayout={onLayout} style={styles.chart}>
        <View aria-hidden style={styles.plot}>
          {width > 0 && (
            <BarChart
              // The library sets an animated bar's height only when it mounts.
              key={values.join()}
              data={layOutBars(columns, plotWidth / columns.length)}
              width={plotWidth}
              height={PLOT_HEIGHT}
              initialSpacing={0}
              endSpacing={0}
              maxValue={step * stepCount}
              noOfSections={stepCount}
              barBorderRadius={BAR_RADIUS}
              rulesType="solid"
              rulesColor={colors.outlineVariant}
              xAxisColor={colors.outlineVariant}
              yAxisThickness={0}
              yAxisLabelWidth={axisWidth}
              yAxisLabelTexts={tickLabels}
              yAxisLabelContainerStyle={styles.tick}
              yAxisTextStyle={{
                ...TYPOGRAPHY.axis,
                fontSize: TYPOGRAPHY.axis.fontSize * tickScale,
                lineHeight: TYPOGRAPHY.axis.lineHeight * tickScale,
                color: colors.onSurfaceVariant,
              }}
              isAnimated={!isMotionReduced}
              animationDuration={ANIMATION_DURATION_MS}
              disableScroll
              disablePress
            />
          )}
        </View>
        <View style={[styles.columns, { left: axisWidth }]}>
          {columns.map((column) => (
            <ColumnButton
              key={column.month}
              column={column}
              isSelected={column.month === selectedMonth}
              onPress={() => onSelectMonth(column.month)}
            />
          ))}
        </View>
      </View>
      {columns.some(({ hasData, isComplete }) => hasData && !isComplete) && (
        <Text variant="axis" color="onSurfaceVariant" align="right">
          * Incomplete month
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
  plot: { paddingTop: SPACING.sm, pointerEvents: 'none' },
  tick: { justifyContent: 'flex-start' },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end' },
  label: { paddingVertical: SPACING.xxs, borderRadius: RADIUS.pill },
});
