import type { ReactNode } from 'react';
import { EmptyState, ListCard, Screen, ScreenHeader } from '@/components/ui';
import { ImportButton } from './ImportButton';
import { StatementHelpRow } from './StatementHelp';

/** Shown when the import route is opened by a link, with no file picked. */
export function ImportStartScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader overline="Import" title="Add a statement" navigation="close" />}>
      <EmptyState
        icon="document-text"
        title="Pick a PDF or CSV"
        message="It can be from any bank, and it stays on this phone."
      >
        <ImportButton />
      </EmptyState>
      <ListCard>
        <StatementHelpRow />
      </ListCard>
    </Screen>
  );
}
