import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ChartBar } from '@/types/chat';

const BAR_HEIGHT = 6;

export function RankingChart({ bars }: { bars: readonly ChartBar[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.chart}>
      {bars.map(({ label, value, ratio, isHighlighted }, index) => (
        <View key={index} accessible aria-label={`${label}, ${value}`} style={styles.row}>
          <View style={styles.texts}>
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            <Text variant="captionStrong">{value}</Text>
          </View>
          <View
            style={[
              styles.bar,
              {
                width: `${ratio * 100}%`,
                backgroundColor: isHighlighted ? colors.primary : colors.chartSecondary,
              },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  row: { gap: SPACING.xs },
  texts: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
