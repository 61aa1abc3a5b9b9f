import type { ReactNode } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { listTransferEntries } from '@/components/transfers/transferEntries';
import { TransferList } from '@/components/transfers/TransferList';
import { EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useTransfersByStatus } from '@/hooks/useTransfers';

export default function TransfersScreen(): ReactNode {
  const entries = listTransferEntries(useTransfersByStatus());
  const header = (
    <ScreenHeader overline="Between your accounts" title="Transfers" navigation="back" />
  );
  if (entries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="swap-horizontal"
          title="No transfers found"
          message="Import your card and savings statements too. Money moved between them is then paired, so it isn't counted twice."
        >
          <ImportButton />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <TransferList entries={entries} />
    </Screen>
  );
}
