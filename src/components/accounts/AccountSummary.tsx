import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openTransactions } from '@/components/transactions/openTransactions';
import { ListCard, Section, SummaryCard, ValueRow } from '@/components/ui';
import { ACCOUNT_TYPES } from '@/constants/accountTypes';
import { findLatestBalance } from '@/domain/accounts/accountBalances';
import { useAccountTransactionCount } from '@/hooks/useAccounts';
import { useSnapshot } from '@/hooks/useStore';
import type { Account } from '@/types/accounts';
import { getCurrency } from '@/utils/currencies';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { groupDigits } from '@/utils/text';

export function AccountSummary({ account }: { account: Account }): ReactNode {
  const { id, name, bankName, type, currency, lastFourDigits } = account;
  const snapshot = useSnapshot();
  const { homeCurrency } = snapshot.settings;
  const balance = findLatestBalance(snapshot, id);
  const transactionCount = useAccountTransactionCount(id);

  return (
    <>
      {balance && (
        <SummaryCard
          label="Balance"
          amountText={formatMoney(balance.amount, currency, { homeCurrency })}
          caption={`Closing balance on ${formatDate(balance.date, 'dayMonthYear')}`}
        />
      )}
      <Section
        title="Details"
        action={{ label: 'Edit account', onPress: () => router.navigate(`/accounts/${id}/edit`) }}
      >
        <ListCard>
          {bankName !== null && <ValueRow label="Bank" value={bankName} />}
          <ValueRow label="Type" value={ACCOUNT_TYPES[type].label} />
          {lastFourDigits !== null && (
            <ValueRow label="Number" value={`Ends in ${lastFourDigits}`} />
          )}
          <ValueRow label="Currency" value={getCurrency(currency).name} />
          {!balance && <ValueRow label="Balance" value="" placeholder="Not in its statements" />}
          <ValueRow
            label="Transactions"
            value={groupDigits(String(transactionCount))}
            onPress={
              transactionCount > 0 ? () => openTransactions(name, { accountId: id }) : undefined
            }
          />
        </ListCard>
      </Section>
    </>
  );
}
