import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { RowCounts } from '@/domain/statements/import/summarizePlans';
import { groupDigits } from '@/utils/text';

function CountTile({ count, label }: { count: number; label: string }): ReactNode {
  const countText = groupDigits(String(count));
  return (
    <Card style={styles.tile}>
      <View accessible aria-label={`${countText} ${label}`}>
        <Text variant="heading">{countText}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function RowCountTiles({ newRowCount, duplicateRowCount }: RowCounts): ReactNode {
  return (
    <View style={styles.tiles}>
      <CountTile count={newRowCount} label={newRowCount === 1 ? 'new row' : 'new rows'} />
      <CountTile
        count={duplicateRowCount}
        label={duplicateRowCount === 1 ? 'duplicate skipped' : 'duplicates skipped'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.xs },
});
