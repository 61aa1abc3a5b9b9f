import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TextButton } from '@/components/ui';
import { convertToHome } from '@/domain/currency/convertToHome';
import { useSnapshot } from '@/hooks/useStore';
import { useTransfersByStatus } from '@/hooks/useTransfers';
import { formatMoney } from '@/utils/formatMoney';
import { sumAmounts } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { FindingCard } from './FindingCard';

export function TransfersCard(): ReactNode {
  const snapshot = useSnapshot();
  const { paired, suggested } = useTransfersByStatus();
  const link = (
    <TextButton label="Review transfers" onPress={() => router.navigate('/transfers')} />
  );
  const matchedText = `${formatCount(paired.length, 'transfer')} matched`;

  if (suggested.length > 0) {
    return (
      <FindingCard
        icon="swap-horizontal"
        tone="primary"
        title={`${formatCount(suggested.length, 'possible transfer')} to check`}
        message={`${matchedText} so far. Confirm any others so that they don't count as spending.`}
        actions={link}
      />
    );
  }
  if (paired.length === 0) {
    return null;
  }
  const amounts = paired.map(({ inflow }) =>
    convertToHome(snapshot, inflow.amount, inflow.currency),
  );
  const totalText = amounts.every((amount) => amount !== null)
    ? formatMoney(sumAmounts(amounts), snapshot.settings.homeCurrency)
    : 'This money';
  return (
    <FindingCard
      icon="swap-horizontal"
      tone="success"
      title={matchedText}
      message={`${totalText} moved between your own accounts. It is not counted as spending.`}
      actions={link}
    />
  );
}
