import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import type { MonthComparison } from '@/domain/cash-flow/monthComparison';
import { formatDate } from '@/utils/formatDate';

/** Says which days the change badges compare when they are not whole months. */
export function ComparisonNote({ comparison }: { comparison: MonthComparison | null }): ReactNode {
  if (!comparison?.partialRange) {
    return null;
  }
  const dayCount = formatDate(comparison.partialRange.end, 'day');
  return (
    <Text variant="axis" color="onSurfaceVariant" align="center">
      {`Changes compare the first ${dayCount} days of each month`}
    </Text>
  );
}
