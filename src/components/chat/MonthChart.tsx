import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text, useLayoutWidth } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ChartBar } from '@/types/chat';

const PLOT_HEIGHT = 64;

const PLOT_TOP_MARGIN = 10;

const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_WIDTH = 28;
const BAR_RADIUS = 4;

/** With more bars than this, only a month's initial fits under its bar. */
const MAX_NAMED_BAR_COUNT = 6;

/** Not animated, because the list mounts it again whenever it scrolls into view. */
export function MonthChart({ bars }: { bars: readonly ChartBar[] }): ReactNode {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const slotWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
  const highlightedBar = bars.find(({ isHighlighted }) => isHighlighted);
  const summary = bars.map(({ label, value }) => `${label} ${value}`).join(', ');
  return (
    <View accessible role="img" aria-label={`By month: ${summary}`} onLayout={onLayout}>
      <View style={styles.caption}>
        <Text variant="caption" color="onSurfaceVariant">
          By month
        </Text>
        {highlightedBar && (
          <Text variant="captionStrong">{`${highlightedBar.label} ${highlightedBar.value}`}</Text>
        )}
      </View>
      <View style={[styles.plot, { paddingLeft: (slotWidth - barWidth) / 2 }]}>
        {width > 0 && (
          <BarChart
            data={bars.map(({ ratio, isHighlighted }) => ({
              value: ratio,
              frontColor: isHighlighted ? colors.primary : colors.chartSecondary,
            }))}
            maxValue={1}
            width={width}
            height={PLOT_HEIGHT}
            barWidth={barWidth}
            barBorderRadius={BAR_RADIUS}
            spacing={slotWidth - barWidth}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={PLOT_TOP_MARGIN}
            hideAxesAndRules
            disableScroll
            disablePress
          />
        )}
      </View>
      <View style={styles.labels}>
        {bars.map(({ label, isHighlighted }, index) => (
          <Text
            key={index}
            variant={isHighlighted ? 'badge' : 'axis'}
            color={isHighlighted ? 'primary' : 'onSurfaceVariant'}
            align="center"
            numberOfLines={1}
            style={styles.label}
          >
            {bars.length > MAX_NAMED_BAR_COUNT ? label[0] : label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  plot: { height: PLOT_HEIGHT + PLOT_TOP_MARGIN, overflow: 'hidden', pointerEvents: 'none' },
  labels: { flexDirection: 'row', marginTop: SPACING.xs },
  label: { flex: 1 },
});
