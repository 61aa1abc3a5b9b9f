import { useState, type ReactNode } from 'react';
import { showSuccessToast } from '@/components/ui';
import { filterTransactions } from '@/domain/transactions/filterTransactions';
import { MAX_MERCHANT_LENGTH, validateMerchantName } from '@/domain/transactions/transactionFields';
import { useSnapshot } from '@/hooks/useStore';
import { useEditTransaction, useRenameMerchant } from '@/hooks/useTransactions';
import type { MerchantAlias } from '@/types/categories';
import type { Transaction } from '@/types/transactions';
import { formatCount } from '@/utils/text';
import { ApplyToAllSheet } from './ApplyToAllSheet';
import { TextEditRow } from './TextEditRow';

function describeRename({ merchant, alias }: MerchantAlias, otherRowCount: number): string {
  if (otherRowCount === 0) {
    return `New ${merchant} transactions you import will be called ${alias} too.`;
  }
  return `${formatCount(otherRowCount, `other ${merchant} transaction`)} will be renamed ${alias}, and so will new ones you import.`;
}

export function MerchantEditor({ transaction }: { transaction: Transaction }): ReactNode {
  const { merchant } = transaction;
  const snapshot = useSnapshot();
  const renameMerchant = useRenameMerchant();
  const editTransaction = useEditTransaction();
  const [prompt, setPrompt] = useState({ isVisible: false, alias: '', message: '' });

  function openPrompt(alias: string): void {
    const otherRowCount = filterTransactions(snapshot, { merchant }).length - 1;
    setPrompt({
      isVisible: true,
      alias,
      message: describeRename({ merchant, alias }, otherRowCount),
    });
  }

  function closePrompt(): void {
    setPrompt({ ...prompt, isVisible: false });
  }

  function confirmSave(): void {
    closePrompt();
    showSuccessToast('Merchant renamed');
  }

  return (
    <>
      <TextEditRow
        label="Merchant"
        value={merchant}
        maxLength={MAX_MERCHANT_LENGTH}
        validateText={validateMerchantName}
        onSave={openPrompt}
      />
      <ApplyToAllSheet
        isVisible={prompt.isVisible}
        onClose={closePrompt}
        message={prompt.message}
        isSaving={renameMerchant.isPending}
        onApplyToAll={() => renameMerchant.submit({ merchant, alias: prompt.alias }, confirmSave)}
        onApplyToOne={() =>
          editTransaction.submit(
            { key: transaction, changes: { merchant: prompt.alias } },
            confirmSave,
          )
        }
      />
    </>
  );
}
