import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountSummary } from '@/components/accounts/AccountSummary';
import { CoverageSection } from '@/components/accounts/CoverageSection';
import { DeleteAccountAction } from '@/components/accounts/DeleteAccountAction';
import { StatementList } from '@/components/accounts/StatementList';
import { ImportButton } from '@/components/import/ImportButton';
import { navigateBackWithToast, NotFoundScreen, Screen, ScreenHeader } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/useAccounts';
import { useTable } from '@/hooks/useStore';
import { findRecord } from '@/utils/records';

export default function AccountScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = findRecord(useTable('accounts'), id);
  const deletion = useDeleteAccount();

  if (!account) {
    return <NotFoundScreen subject="account" isClosing={!deletion.isIdle} />;
  }
  return (
    <Screen
      header={
        <ScreenHeader overline="Account" title={account.name} navigation="back">
          <DeleteAccountAction
            account={account}
            isLoading={deletion.isPending}
            onConfirm={() => deletion.submit(id, () => navigateBackWithToast('Account deleted'))}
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
