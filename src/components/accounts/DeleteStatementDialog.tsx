import { useState, type ReactNode } from 'react';
import { ConfirmDialog, showSuccessToast } from '@/components/ui';
import { countStatementRows, type StatementRowCounts } from '@/domain/accounts/removeStatement';
import { useDeleteStatement } from '@/hooks/useAccounts';
import { useStore } from '@/hooks/useStore';
import type { Statement } from '@/types/accounts';
import { formatCount } from '@/utils/text';

interface DeleteStatementDialogProps {
  statement: Statement;
  onClose: () => void;
}

function describeDeletion(
  { fileName }: Statement,
  { exclusiveCount, sharedCount }: StatementRowCounts,
): string {
  const deletedText =
    exclusiveCount > 0
      ? `This deletes ${formatCount(exclusiveCount, 'transaction')} imported from ${fileName}, with any notes and edits.`
      : 'No transactions will be deleted.';
  const keptText = `${formatCount(sharedCount, 'transaction')} will stay, as part of another statement.`;
  return sharedCount > 0 ? `${deletedText} ${keptText}` : deletedText;
}

export function DeleteStatementDialog({
  statement,
  onClose,
}: DeleteStatementDialogProps): ReactNode {
  const store = useStore();
  // Counted once, so the message does not change between the commit and the dialog closing.
  const [rowCounts] = useState(() => countStatementRows(store.getSnapshot(), statement.id));
  const deletion = useDeleteStatement();

  function finishDeletion(): void {
    onClose();
    showSuccessToast('Statement deleted');
  }

  return (
    <ConfirmDialog
      isVisible
      title="Delete this statement?"
      message={describeDeletion(statement, rowCounts)}
      confirmLabel="Delete statement"
      isLoading={deletion.isPending}
      onConfirm={() => deletion.submit(statement.id, finishDeletion)}
      onCancel={onClose}
    />
  );
}
