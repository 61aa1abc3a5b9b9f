import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LineChart } from 'react-native-gifted-charts';
import { useReducedMotion } from 'react-native-reanimated';
import { LinearGradient, Stop } from 'react-native-svg';
import { Text, useLayoutWidth } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Amount } from '@/utils/money';
import { formatDate } from '@/utils/formatDate';
import {
  calculateXRatios,
  calculateYRatios,
  findNearestIndex,
  listAxisLabels,
  type HistoryPoint,
} from './chartGeometry';
import { createScrubGesture } from './createScrubGesture';

interface HistoryChartProps {
  /** Sorted by date, with one point per date. */
  points: readonly HistoryPoint[];
  formatAmount: (amount: Amount) => string;
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  onRelease: () => void;
}

const PLOT_HEIGHT = 96;
const LINE_THICKNESS = 2.5;
const MARKER_RADIUS = 5;

/** Keeps the marker inside the plot. */
const PLOT_INSET = MARKER_RADIUS + 1;

/** The height of the area under the lowest point. */
const BASE_HEIGHT = 18;
const LINE_RANGE_HEIGHT = PLOT_HEIGHT - BASE_HEIGHT - 2 * PLOT_INSET;

/** A line on the summary gradient. A tap or a horizontal drag selects the nearest point. */
export function HistoryChart({
  points,
  formatAmount,
  selectedIndex,
  onSelect,
  onRelease,
}: HistoryChartProps): ReactNode {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const isMotionReduced = useReducedMotion();
  const gradientId = useId();
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) {
    return null;
  }

  const lineWidth = width - 2 * PLOT_INSET;
  const xRatios = calculateXRatios(points);
  const getX = (index: number): number => PLOT_INSET + (xRatios[index] ?? 1) * lineWidth;
  const data = calculateYRatios(points).map((yRatio, index) => ({
    value: BASE_HEIGHT + yRatio * LINE_RANGE_HEIGHT,
    spacing: getX(index + 1) - getX(index),
    hideDataPoint: index !== (selectedIndex ?? points.length - 1),
  }));
  const [startText, endText] = [firstPoint, lastPoint].map(
    ({ amount, date }) => `${formatAmount(amount)} on ${formatDate(date, 'dayMonthYear')}`,
  );

  function selectNearestPoint(x: number): void {
    onSelect(findNearestIndex(xRatios, (x - PLOT_INSET) / lineWidth));
  }

  return (
    <GestureDetector gesture={createScrubGesture(selectNearestPoint, onRelease)}>
      <View
        accessible
        role="img"
        aria-label={`History chart, from ${startText} to ${endText}`}
        onLayout={onLayout}
        style={styles.chart}
      >
        <View style={styles.plot}>
          {selectedIndex !== null && (
            <View
              style={[
                styles.cursor,
                { left: getX(selectedIndex), backgroundColor: colors.onGradientVariant },
              ]}
            />
          )}
          {width > 0 && (
            <LineChart
              // The entry animation ends at the width that the chart had when it mounted.
              key={width}
              data={data}
              width={width}
              height={PLOT_HEIGHT}
              maxValue={PLOT_HEIGHT}
              // The area's right edge is computed from this, not from each point's own spacing.
              spacing={lineWidth / (points.length - 1)}
              initialSpacing={PLOT_INSET}
              endSpacing={PLOT_INSET}
              hideAxesAndRules
              yAxisLabelWidth={0}
              yAxisThickness={0}
              yAxisExtraHeight={0}
              xAxisThickness={0}
              disableScroll
              isAnimated={!isMotionReduced}
              color={colors.onGradient}
              thickness={LINE_THICKNESS}
              dataPointsColor={colors.onGradient}
              dataPointsRadius={MARKER_RADIUS}
              areaChart
              areaGradientId={gradientId}
              areaGradientComponent={() => (
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={colors.onGradient} stopOpacity={0.3} />
                  <Stop offset="1" stopColor={colors.onGradient} stopOpacity={0} />
                </LinearGradient>
              )}
            />
          )}
        </View>
        <View style={styles.axis}>
          {listAxisLabels(firstPoint.date, lastPoint.date).map((label, index) => (
            <Text key={index} variant="caption" color="onGradientVariant">
              {label}
            </Text>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs, pointerEvents: 'box-only' },
  plot: { height: PLOT_HEIGHT, overflow: 'hidden' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: StyleSheet.hairlineWidth },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
