import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountSummary } from '@/components/accounts/AccountSummary';
import { CoverageSection } from '@/components/accounts/CoverageSection';
import { DeleteAccountAction } from '@/components/accounts/DeleteAccountAction';
import { StatementList } from '@/components/accounts/StatementList';
import { ImportButton } from '@/components/import/ImportButton';
import {
  navigateBack,
  NotFoundScreen,
  Screen,
  ScreenHeader,
  showSuccessToast,
} from '@/components/ui';
import { useDeleteAccount } from '@/hooks/useAccounts';
import { useTable } from '@/hooks/useStore';
import { findRecord } from '@/utils/records';

function finishDeletion(): void {
  navigateBack();
  showSuccessToast('Account deleted');
}

export default function AccountScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = findRecord(useTable('accounts'), id);
  const deletion = useDeleteAccount();

  if (!account) {
    return deletion.isIdle ? <NotFoundScreen subject="account" /> : null;
  }
  return (
    <Screen
      header={
        <ScreenHeader overline="Account" title={account.name} navigation="back">
          <DeleteAccountAction
            account={account}
            isLoading={deletion.isPending}
            onConfirm={() => deletion.submit(id, finishDeletion)}
          />
        </ScreenHeader>
      }
    >
      <AccountSummary account={account} />
      <CoverageSection accountId={id} />
      <StatementList accountId={id} />
      <ImportButton />
    </Screen>
  );
}
