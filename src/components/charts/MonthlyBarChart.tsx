import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { useReducedMotion } from 'react-native-reanimated';
import { Text, Touchable, useLayoutWidth } from '@/components/ui';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTable } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import type { IsoMonth } from '@/types/primitives';
import { formatMonth } from '@/utils/formatDate';
import { formatCompactMoney } from '@/utils/formatMoney';
import { Decimal } from '@/utils/money';
import { calculateAxisScale } from './axisScale';
import { fadeColor } from './fadeColor';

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
function layOutBars(
  columns: readonly MonthColumn[],
  slotWidth: number,
): { data: barDataItem[]; initialSpacing: number } {
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, slotWidth * COLUMN_WIDTH_RATIO);
  const columnGap = slotWidth - columnWidth;
  const data = columns.flatMap(({ bars, isComplete }) =>
    bars.map(({ amount, hexColor }, index) => ({
      value: Math.max(0, amount.toNumber()),
      frontColor: isComplete ? hexColor : fadeColor(hexColor),
      barWidth: (columnWidth - BAR_GAP * (bars.length - 1)) / bars.length,
      spacing: index < bars.length - 1 ? BAR_GAP : columnGap,
    })),
  );
  return { data, initialSpacing: columnGap / 2 };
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
        >
          {formatMonth(month, 'month')}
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
              {...layOutBars(columns, plotWidth / columns.length)}
              width={plotWidth}
              height={PLOT_HEIGHT}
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
              yAxisTextStyle={{ ...TYPOGRAPHY.axis, color: colors.onSurfaceVariant }}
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
        <Text variant="axis" color="onSurfaceVariant" align="center">
          Faded bars are incomplete months
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
  plot: { pointerEvents: 'none' },
  tick: { alignItems: 'flex-start' },
  columns: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end' },
  label: { marginHorizontal: SPACING.xxs, paddingVertical: SPACING.xxs, borderRadius: RADIUS.pill },
});
