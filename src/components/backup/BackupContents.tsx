import type { ReactNode } from 'react';
import { ListCard, ValueRow } from '@/components/ui';
import { listTransactions } from '@/domain/transactions/partitions';
import type { Snapshot } from '@/types/store';
import { groupDigits } from '@/utils/text';

export function BackupContents({ snapshot }: { snapshot: Snapshot }): ReactNode {
  const rows = [
    { label: 'Transactions', count: listTransactions(snapshot.transactionsByMonth).length },
    { label: 'Accounts', count: snapshot.accounts.length },
    { label: 'Statements', count: snapshot.statements.length },
    { label: 'Net worth items', count: snapshot.assetItems.length },
    { label: 'Rules', count: snapshot.rules.length },
    { label: 'Chat messages', count: snapshot.chatMessages.length },
  ];
  return (
    <ListCard>
      {rows.map(({ label, count }) => (
        <ValueRow key={label} label={label} value={groupDigits(String(count))} />
      ))}
      <ValueRow label="Home currency" value={snapshot.settings.homeCurrency} />
    </ListCard>
  );
}
