import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import type { DecimalString } from '@/types/primitives';
import type { SectionPlan } from '@/types/statementImport';
import { formatMoney } from '@/utils/formatMoney';
import { getAbsoluteAmount } from '@/utils/money';
import { WARNING_WORDING } from './warningWording';

export function ReconciliationBanner({ plan }: { plan: SectionPlan }): ReactNode {
  const { homeCurrency } = useTable('settings');
  const { reconciliation, openingBalance, closingBalance } = plan.section;

  function formatAmount(amount: DecimalString): string {
    return formatMoney(amount, plan.account.currency, { homeCurrency });
  }

  if (reconciliation.status === 'unavailable') {
    return null;
  }
  if (reconciliation.status === 'mismatched') {
    const difference = formatAmount(getAbsoluteAmount(reconciliation.difference));
    return (
      <Banner
        tone="warning"
        title={`The rows are ${difference} off the statement's figures`}
        message={WARNING_WORDING['balance-mismatch'].message}
      />
    );
  }
  if (openingBalance === null || closingBalance === null) {
    return <Banner tone="success" title="Adds up to the statement's figures" />;
  }
  return (
    <Banner
      tone="success"
      title="Adds up to your closing balance"
      message={`${formatAmount(openingBalance)} at the start, ${formatAmount(closingBalance)} at the end`}
    />
  );
}
