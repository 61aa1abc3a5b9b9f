import { useState, type ReactNode } from 'react';
import { CategoryRow } from '@/components/categories/CategoryRow';
import { showSuccessToast } from '@/components/ui';
import { useCountRuleChanges, useSaveRule } from '@/hooks/useRules';
import { useTable } from '@/hooks/useStore';
import { useEditTransaction } from '@/hooks/useTransactions';
import type { Transaction } from '@/types/transactions';
import { isNegativeAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';
import { formatCount } from '@/utils/text';
import { ApplyToAllSheet } from './ApplyToAllSheet';

function describeChange(merchant: string, categoryName: string, otherRowCount: number): string {
  if (otherRowCount === 0) {
    return `New ${merchant} transactions you import will go to ${categoryName}. No others will change now.`;
  }
  return `${formatCount(otherRowCount, `other ${merchant} transaction`)} will move to ${categoryName}, and so will new ones you import.`;
}

export function CategoryEditor({ transaction }: { transaction: Transaction }): ReactNode {
  const categories = useTable('categories');
  const countRuleChanges = useCountRuleChanges();
  const saveRule = useSaveRule();
  const editTransaction = useEditTransaction();
  const [prompt, setPrompt] = useState({ isVisible: false, categoryId: '', message: '' });
  const ruleSource = { patternText: transaction.merchant, sourceRow: transaction };

  function openPrompt(categoryId: string): void {
    const otherRowCount = countRuleChanges({ ...ruleSource, categoryId });
    const message = describeChange(
      transaction.merchant,
      getRecord(categories, categoryId).name,
      otherRowCount,
    );
    setPrompt({ isVisible: true, categoryId, message });
  }

  function closePrompt(): void {
    setPrompt({ ...prompt, isVisible: false });
  }

  function confirmSave(): void {
    closePrompt();
    showSuccessToast('Category changed');
  }

  return (
    <>
      <CategoryRow
        value={transaction.categoryId}
        isInflow={!isNegativeAmount(transaction.amount)}
        onSelect={openPrompt}
      />
      <ApplyToAllSheet
        isVisible={prompt.isVisible}
        onClose={closePrompt}
        message={prompt.message}
        isSaving={saveRule.isPending}
        onApplyToAll={() =>
          saveRule.submit({ ...ruleSource, categoryId: prompt.categoryId }, confirmSave)
        }
        onApplyToOne={() =>
          editTransaction.submit(
            { key: transaction, changes: { categoryId: prompt.categoryId } },
            confirmSave,
          )
        }
      />
    </>
  );
}
