import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';

export function LegendItem({ label, hexColor }: { label: string; hexColor: string }): ReactNode {
  return (
    <View style={styles.item}>
      <View style={[styles.marker, { backgroundColor: hexColor }]} />
      <Text variant="caption" color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  marker: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
