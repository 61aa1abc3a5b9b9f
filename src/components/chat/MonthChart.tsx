import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SparkBars } from '@/components/charts/SparkBars';
import { Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ChartBar } from '@/types/chat';

const PLOT_HEIGHT = 64;

/** With more bars than this, only a month's initial fits under its bar. */
const MAX_NAMED_BAR_COUNT = 6;

export function MonthChart({ bars }: { bars: readonly ChartBar[] }): ReactNode {
  const { colors } = useTheme();
  const highlightedIndex = bars.findIndex(({ isHighlighted }) => isHighlighted);
  const highlightedBar = bars[highlightedIndex];
  const summary = bars.map(({ label, value }) => `${label} ${value}`).join(', ');
  return (
    <View accessible role="img" aria-label={`By month: ${summary}`}>
      <View style={styles.caption}>
        <Text variant="caption" color="onSurfaceVariant">
          By month
        </Text>
        {highlightedBar && (
          <Text variant="captionStrong">{`${highlightedBar.label} ${highlightedBar.value}`}</Text>
        )}
      </View>
      <SparkBars
        values={bars.map(({ ratio }) => ratio)}
        selectedIndex={highlightedIndex}
        hexColor={colors.primary}
        height={PLOT_HEIGHT}
      />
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
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
  labels: { flexDirection: 'row', marginTop: SPACING.xs },
  label: { flex: 1 },
});
