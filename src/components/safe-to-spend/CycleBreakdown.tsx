import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openTransactions } from '@/components/transactions/openTransactions';
import { ListCard, Section, ValueRow } from '@/components/ui';
import type { SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import { useTable } from '@/hooks/useStore';
import { formatDateRange } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';

export function CycleBreakdown({ safeToSpend }: { safeToSpend: SafeToSpend }): ReactNode {
  const { homeCurrency } = useTable('settings');
  const { amount, income, spend, upcomingTotal, buffer, cycle, cycleSource } = safeToSpend;
  const cycleFilter = { startDate: cycle.start, endDate: cycle.end };
  const isShort = amount.lessThan(0);
  return (
    <Section
      title={cycleSource === 'calendar' ? 'Month' : 'Pay cycle'}
      detail={formatDateRange(cycle)}
    >
      <ListCard>
        <ValueRow
          label="Income"
          value={formatMoney(income, homeCurrency, { showPlus: true })}
          valueColor={income.isZero() ? 'onSurface' : 'success'}
          onPress={() => openTransactions('Income', { ...cycleFilter, flow: 'income' })}
        />
        <ValueRow
          label="Spent so far"
          value={formatMoney(spend.negated(), homeCurrency, { showPlus: true })}
          onPress={() => openTransactions('Spent so far', { ...cycleFilter, flow: 'spend' })}
        />
        <ValueRow
          label="Bills to come"
          value={formatMoney(upcomingTotal.negated(), homeCurrency)}
          onPress={() => router.navigate('/subscriptions')}
        />
        {!buffer.isZero() && (
          <ValueRow label="Buffer" value={formatMoney(buffer.negated(), homeCurrency)} />
        )}
        <ValueRow
          isTotal
          label={isShort ? 'Short by' : 'Left to spend'}
          value={formatMoney(amount.abs(), homeCurrency)}
          valueColor={isShort ? 'error' : 'onSurface'}
        />
      </ListCard>
    </Section>
  );
}
