import type { ReactNode } from 'react';
import { DeleteAction } from '@/components/ui';
import { listAccountStatements } from '@/domain/accounts/accountStatements';
import { useAccountTransactionCount } from '@/hooks/useAccounts';
import { useSnapshot } from '@/hooks/useStore';
import type { Account } from '@/types/accounts';
import { formatCount } from '@/utils/text';

interface DeleteAccountActionProps {
  account: Account;
  isLoading: boolean;
  onConfirm: () => void;
}

export function DeleteAccountAction({ account, ...props }: DeleteAccountActionProps): ReactNode {
  const snapshot = useSnapshot();
  const transactionsText = formatCount(useAccountTransactionCount(account.id), 'transaction');
  const statementsText = formatCount(
    listAccountStatements(snapshot, account.id).length,
    'statement',
  );
  const isLinked = snapshot.assetItems.some((item) => item.linkedAccountId === account.id);
  const sentences = [
    `This deletes ${account.name} with its ${statementsText} and ${transactionsText}.`,
    isLinked && "Its Net Worth item stays, without the statements' balances.",
  ];
  return (
    <DeleteAction {...props} subject="account" message={sentences.filter(Boolean).join(' ')} />
  );
}
