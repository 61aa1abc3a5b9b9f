import type { ReactNode } from 'react';
import { RecurringRow } from '@/components/subscriptions/RecurringRow';
import { ListCard, SwitchRow } from '@/components/ui';
import type { TransactionChanges } from '@/domain/transactions/editTransaction';
import { MAX_NOTE_LENGTH } from '@/domain/transactions/transactionFields';
import { useEditTransaction } from '@/hooks/useTransactions';
import type { Transaction } from '@/types/transactions';
import { isNegativeAmount } from '@/utils/money';
import { CategoryEditor } from './CategoryEditor';
import { MerchantEditor } from './MerchantEditor';
import { TextEditRow } from './TextEditRow';

export function EditableFields({ transaction }: { transaction: Transaction }): ReactNode {
  const editTransaction = useEditTransaction();
  // Without the pending value, the switch would jump back until the commit ends.
  const pendingChanges = editTransaction.isPending ? editTransaction.variables.changes : {};

  function saveChanges(changes: TransactionChanges): void {
    editTransaction.mutate({ key: transaction, changes });
  }

  return (
    <ListCard>
      <MerchantEditor transaction={transaction} />
      <CategoryEditor transaction={transaction} />
      <TextEditRow
        label="Note"
        value={transaction.note}
        placeholder="Add a note"
        maxLength={MAX_NOTE_LENGTH}
        onSave={(note) => saveChanges({ note })}
      />
      <SwitchRow
        label="Exclude from spending"
        value={pendingChanges.excluded ?? transaction.excluded}
        onChange={(excluded) => saveChanges({ excluded })}
      />
      {isNegativeAmount(transaction.amount) && <RecurringRow transaction={transaction} />}
    </ListCard>
  );
}
