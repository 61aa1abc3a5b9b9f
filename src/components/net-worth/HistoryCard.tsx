import { useEffect, useState, type ReactNode } from 'react';
import { SummaryCard } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import type { CurrencyCode } from '@/types/primitives';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import type { Amount } from '@/utils/money';
import type { HistoryPoint } from './chartGeometry';
import { HistoryChart } from './HistoryChart';

interface HistoryCardProps {
  label: string;
  amount: Amount;
  currency: CurrencyCode;
  caption: string;
  points: readonly HistoryPoint[];
  children?: ReactNode;
}

/** Long enough to read the value after a tap. */
const SELECTION_TIMEOUT_MS = 2000;

/** A summary card whose amount follows the touched point of its chart. */
export function HistoryCard({
  label,
  amount,
  currency,
  caption,
  points,
  children,
}: HistoryCardProps): ReactNode {
  const { homeCurrency } = useTable('settings');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isReleased, setIsReleased] = useState(false);
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  const formatAmount = (value: Amount): string => formatMoney(value, currency, { homeCurrency });

  useEffect(() => {
    if (!isReleased) {
      return undefined;
    }
    const timer = setTimeout(() => setSelectedIndex(null), SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReleased]);

  function selectPoint(index: number): void {
    setSelectedIndex(index);
    setIsReleased(false);
  }

  return (
    <SummaryCard
      label={label}
      amountText={formatAmount(selectedPoint?.amount ?? amount)}
      caption={selectedPoint ? `On ${formatDate(selectedPoint.date, 'dayMonthYear')}` : caption}
    >
      <HistoryChart
        points={points}
        formatAmount={formatAmount}
        selectedIndex={selectedPoint ? selectedIndex : null}
        onSelect={selectPoint}
        onRelease={() => setIsReleased(true)}
      />
      {children}
    </SummaryCard>
  );
}
