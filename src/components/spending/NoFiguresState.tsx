import type { ReactNode } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { EmptyState } from '@/components/ui';

export function NoFiguresState({ message }: { message: string }): ReactNode {
  return (
    <EmptyState icon="pie-chart" title="No figures yet" message={message}>
      <ImportButton />
    </EmptyState>
  );
}
