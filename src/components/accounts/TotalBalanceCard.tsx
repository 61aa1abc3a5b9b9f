import type { ReactNode } from 'react';
import { MissingRatesBanner } from '@/components/currency/MissingRatesBanner';
import { SummaryCard } from '@/components/ui';
import { calculateTotalBalance } from '@/domain/accounts/accountBalances';
import { useSnapshot } from '@/hooks/useStore';
import { formatMoney } from '@/utils/formatMoney';

export function TotalBalanceCard(): ReactNode {
  const snapshot = useSnapshot();
  const { amount, accountCount, missingCurrencies } = calculateTotalBalance(snapshot);
  const caption =
    accountCount === snapshot.accounts.length
      ? 'From the latest closing balances'
      : `From the closing balances of ${accountCount} of your ${snapshot.accounts.length} accounts`;
  return (
    <>
      {accountCount > 0 && (
        <SummaryCard
          label="Total balance"
          amountText={formatMoney(amount, snapshot.settings.homeCurrency)}
          caption={caption}
        />
      )}
      <MissingRatesBanner
        currencies={missingCurrencies}
        message="Balances with no rate are left out of the total"
      />
    </>
  );
}
