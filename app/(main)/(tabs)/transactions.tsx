import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@/components/ui';

export default function TransactionsScreen(): ReactNode {
  return (
    <Screen isTab header={<ScreenHeader overline="Pocketfold" title="Transactions" />}>
      {null}
    </Screen>
  );
}
