import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import type { MonthComparison } from '@/domain/cash-flow/monthComparison';
import { formatDateRange, formatMonth } from '@/utils/formatDate';

/** Says which days the change badges compare when they are not whole months. */
export function ComparisonNote({ comparison }: { comparison: MonthComparison | null }): ReactNode {
  if (!comparison?.partialRange) {
    return null;
  }
  const previousMonthName = formatMonth(comparison.previousMonth, 'longMonth');
  return (
    <Text variant="axis" color="onSurfaceVariant" align="center">
      {`Changes compare ${formatDateRange(comparison.partialRange)} with the same days of ${previousMonthName}`}
    </Text>
  );
}
