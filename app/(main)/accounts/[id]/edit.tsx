import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountForm } from '@/components/accounts/AccountForm';
import { NotFoundScreen, ScreenHeader, showSuccessToast } from '@/components/ui';
import { useUpdateAccount } from '@/hooks/useAccounts';
import { useTable } from '@/hooks/useStore';
import { findRecord } from '@/utils/records';

export default function EditAccountScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const accounts = useTable('accounts');
  const account = findRecord(accounts, id);
  const update = useUpdateAccount();

  if (!account) {
    return <NotFoundScreen subject="account" />;
  }
  return (
    <AccountForm
      header={<ScreenHeader overline={account.name} title="Edit account" navigation="close" />}
      account={account}
      accounts={accounts}
      submitLabel="Save"
      status={update.status}
      onSubmit={(details) =>
        update.submit({ accountId: id, details }, () => showSuccessToast('Account saved'))
      }
    />
  );
}
