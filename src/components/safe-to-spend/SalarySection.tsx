import type { ReactNode } from 'react';
import { openTransactions } from '@/components/transactions/openTransactions';
import { IconBadge, ListCard, ListRow, Section, Text } from '@/components/ui';
import { CATEGORY_IDS } from '@/constants/categories';
import { useTable } from '@/hooks/useStore';
import type { Salary, SalaryRaise } from '@/types/cashFlow';
import { getMonthOfDate } from '@/utils/dates';
import { formatDate, formatMonth } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { Decimal } from '@/utils/money';
import { PAY_CADENCE_LABELS } from './safeToSpendWording';

function PayerRow({ salary }: { salary: Salary | null }): ReactNode {
  const { homeCurrency } = useTable('settings');
  if (!salary) {
    return (
      <ListRow
        title="No salary found yet"
        subtitle="It shows once you import two months in a row with the same payer"
        leading={<IconBadge icon="briefcase" tone="neutral" />}
      />
    );
  }
  const { payer, amount, currency, cadence } = salary;
  return (
    <ListRow
      title={payer}
      subtitle={PAY_CADENCE_LABELS[cadence]}
      leading={<IconBadge icon="briefcase" tone="success" />}
      trailing={<Text variant="amount">{formatMoney(amount, currency, { homeCurrency })}</Text>}
      onPress={() => openTransactions('Salary', { categoryId: CATEGORY_IDS.salary })}
    />
  );
}

function RaiseRow({ salary, raise }: { salary: Salary; raise: SalaryRaise }): ReactNode {
  const { homeCurrency } = useTable('settings');
  const increase = new Decimal(salary.amount).minus(raise.previousAmount);
  const previousText = formatMoney(raise.previousAmount, salary.currency, { homeCurrency });
  return (
    <ListRow
      title={`Pay went up ${formatMoney(increase, salary.currency, { homeCurrency })}`}
      subtitle={`From ${previousText}, in ${formatMonth(getMonthOfDate(raise.date), 'longMonthYear')}`}
      leading={<IconBadge icon="trending-up" tone="success" />}
    />
  );
}

export function SalarySection(): ReactNode {
  const salary = useTable('salary');
  return (
    <Section title="Salary">
      <ListCard>
        <PayerRow salary={salary} />
        {salary && (
          <ListRow
            title={`Expected ${formatDate(salary.nextExpected, 'weekdayDayMonth')}`}
            subtitle={`Last paid ${formatDate(salary.lastDate, 'weekdayDayMonthYear')}`}
            leading={<IconBadge icon="calendar" />}
          />
        )}
        {salary?.lastRaise && <RaiseRow salary={salary} raise={salary.lastRaise} />}
      </ListCard>
    </Section>
  );
}
