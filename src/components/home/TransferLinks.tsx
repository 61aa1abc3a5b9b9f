import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, IconBadge, ListCard, ListRow } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import { formatCount } from '@/utils/text';

function openTransfers(): void {
  router.navigate('/transfers');
}

export function TransferSuggestionBanner({ count }: { count: number }): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="swap-horizontal"
      title={`Check ${formatCount(count, 'possible transfer')}`}
      message="Moving your own money isn't spending"
      onPress={openTransfers}
    />
  );
}

export function TransfersLink(): ReactNode {
  const accounts = useTable('accounts');
  if (accounts.length < 2) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title="Transfers"
        subtitle="Left out of spending and income"
        leading={<IconBadge icon="swap-horizontal" shape="square" />}
        onPress={openTransfers}
      />
    </ListCard>
  );
}
