import type { ReactNode } from 'react';
import { TransactionRow } from '@/components/transactions/TransactionRow';
import { ListCard } from '@/components/ui';
import type { PreviewRow } from '@/types/statementImport';
import { formatDate } from '@/utils/formatDate';

export function PreviewRows({ rows }: { rows: readonly PreviewRow[] }): ReactNode {
  return (
    <ListCard>
      {rows.map((row, index) => (
        <TransactionRow
          key={index}
          transaction={row}
          detail={formatDate(row.date) + (row.isDuplicate ? ' · duplicate' : '')}
          keepsWholeDetail
        />
      ))}
    </ListCard>
  );
}
