import type { ReactNode } from 'react';
import { ScreenHeader } from '@/components/ui';
import { useTable } from '@/hooks/useStore';

/** The header of a screen that combines every account. */
export function CrossAccountHeader({ title }: { title: string }): ReactNode {
  const accounts = useTable('accounts');
  const overline =
    accounts.length > 1
      ? `Across ${accounts.length} accounts`
      : (accounts[0]?.name ?? 'Pocketfold');
  return <ScreenHeader overline={overline} title={title} navigation="back" />;
}
