import orderBy from 'lodash/orderBy';
import { useState, type ReactNode } from 'react';
import { IconButton, ListRow, PagedListCard, Section, Text } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import type { Statement } from '@/types/accounts';
import { formatDateRange } from '@/utils/formatDate';
import { getRecord } from '@/utils/records';
import { formatCount } from '@/utils/text';
import { DeleteStatementDialog } from './DeleteStatementDialog';

interface StatementRowProps {
  statement: Statement;
  /** Omitted on the account's own screen. */
  accountName?: string;
  onDelete: () => void;
}

function StatementRow({ statement, accountName, onDelete }: StatementRowProps): ReactNode {
  const { periodStart, periodEnd, rowCount, fileName } = statement;
  return (
    <ListRow
      title={formatDateRange({ start: periodStart, end: periodEnd })}
      subtitle={
        <>
          {accountName !== undefined && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {accountName}
            </Text>
          )}
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} ellipsizeMode="middle">
            {formatCount(rowCount, 'row')} · {fileName}
          </Text>
        </>
      }
      trailing={<IconButton icon="trash-outline" label={`Delete ${fileName}`} onPress={onDelete} />}
    />
  );
}

/** Lists the statements of one account, or of all accounts, newest first. */
export function StatementList({ accountId }: { accountId?: string }): ReactNode {
  const accounts = useTable('accounts');
  const statements = useTable('statements').filter(
    (statement) => accountId === undefined || statement.accountId === accountId,
  );
  const [statementToDelete, setStatementToDelete] = useState<Statement | null>(null);

  return (
    <>
      {statements.length > 0 && (
        <Section title="Statements">
          <PagedListCard
            items={orderBy(statements, 'periodEnd', 'desc')}
            showMoreLabel="Show older statements"
            renderRow={(statement) => (
              <StatementRow
                key={statement.id}
                statement={statement}
                accountName={accountId ? undefined : getRecord(accounts, statement.accountId).name}
                onDelete={() => setStatementToDelete(statement)}
              />
            )}
          />
        </Section>
      )}
      {statementToDelete && (
        <DeleteStatementDialog
          statement={statementToDelete}
          onClose={() => setStatementToDelete(null)}
        />
      )}
    </>
  );
}
