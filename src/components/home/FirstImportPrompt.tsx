import type { ReactNode } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { StatementHelpRow } from '@/components/import/StatementHelp';
import { EmptyState, IconBadge, ListCard, ListRow, openTab } from '@/components/ui';

export function FirstImportPrompt(): ReactNode {
  return (
    <>
      <EmptyState
        icon="document-text"
        title="Import your first statement"
        message="Pick a PDF or CSV from any bank. See where your money goes in seconds."
      >
        <ImportButton />
      </EmptyState>
      <ListCard>
        <StatementHelpRow />
        <ListRow
          title="Start with net worth"
          subtitle="Add savings, property and debts"
          leading={<IconBadge icon="stats-chart-outline" shape="square" />}
          onPress={() => openTab('/net-worth')}
        />
      </ListCard>
    </>
  );
}
