import { useMemo, useState, type ReactNode } from 'react';
import { Text } from '@/components/ui';
import { calculateNetWorthTrend } from '@/domain/net-worth/calculateNetWorthTrend';
import { useNetWorthTables } from '@/hooks/useNetWorth';
import { useToday } from '@/hooks/useToday';
import type { Decimal } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { HistoryCard } from './HistoryCard';
import { RangeSelector } from './RangeSelector';
import { formatChange, formatValueDate } from './wording';

const DEFAULT_MONTH_COUNT = 12;

export function NetWorthCard({ total }: { total: Decimal }): ReactNode {
  const tables = useNetWorthTables();
  const today = useToday();
  const [monthCount, setMonthCount] = useState<number | null>(DEFAULT_MONTH_COUNT);
  const { points, change, coversRange } = useMemo(
    () => calculateNetWorthTrend(tables, today, monthCount),
    [tables, today, monthCount],
  );
  const { homeCurrency } = tables.settings;
  const hasChart = points.length > 1;

  function getCaption(): string {
    if (!change) {
      return 'Your history appears here as you update values';
    }
    const period =
      coversRange && monthCount !== null
        ? `in ${formatCount(monthCount, 'month')}`
        : `since ${formatValueDate(change.sinceDate, today)}`;
    return `${formatChange(change.amount, homeCurrency)} ${period}`;
  }

  return (
    <HistoryCard
      label="Total"
      amount={total}
      currency={homeCurrency}
      caption={getCaption()}
      points={points.map((point) => ({ date: point.date, amount: point.total }))}
    >
      {hasChart && <RangeSelector value={monthCount} onChange={setMonthCount} />}
      {hasChart && change && change.addedItems.length > 0 && (
        <Text variant="axis" color="onGradientVariant" align="center">
          Adding an item moves the line, but isn&apos;t growth
        </Text>
      )}
    </HistoryCard>
  );
}
