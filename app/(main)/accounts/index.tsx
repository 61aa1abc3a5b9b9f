import type { ReactNode } from 'react';
import { AccountRow } from '@/components/accounts/AccountRow';
import { StatementList } from '@/components/accounts/StatementList';
import { TotalBalanceCard } from '@/components/accounts/TotalBalanceCard';
import { ImportButton } from '@/components/import/ImportButton';
import { EmptyState, ListCard, Screen, ScreenHeader, Section } from '@/components/ui';
import { useTable } from '@/hooks/useStore';

export default function AccountsScreen(): ReactNode {
  const accounts = useTable('accounts');
  const header = (
    <ScreenHeader overline="On this phone" title="Accounts & Statements" navigation="back" />
  );
  if (accounts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="wallet"
          title="No accounts yet"
          message="Import a statement, and its account is set up for you."
        >
          <ImportButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ImportButton />}>
      <TotalBalanceCard />
      <Section title="Accounts">
        <ListCard>
          {accounts.map((account) => (
            <AccountRow key={account.id} account={account} />
          ))}
        </ListCard>
      </Section>
      <StatementList />
    </Screen>
  );
}
