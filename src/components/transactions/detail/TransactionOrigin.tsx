import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openTransactions } from '@/components/transactions/openTransactions';
import { ListCard, ListRow, Section, ValueRow } from '@/components/ui';
import { explainCategory } from '@/domain/transactions/explainCategory';
import { useSnapshot } from '@/hooks/useStore';
import type { Transaction } from '@/types/transactions';
import { getRecord } from '@/utils/records';
import { formatList } from '@/utils/text';

export function TransactionOrigin({ transaction }: { transaction: Transaction }): ReactNode {
  const { accountId, statementIds, categoryId, merchant, transferCounterpart } = transaction;
  const snapshot = useSnapshot();
  const fileNames = statementIds.map((id) => getRecord(snapshot.statements, id).fileName);
  return (
    <Section title="Details">
      <ListCard>
        <ListRow
          title={`Why ${getRecord(snapshot.categories, categoryId).name}?`}
          subtitle={explainCategory(snapshot, transaction)}
        />
        <ValueRow
          label="Account"
          value={getRecord(snapshot.accounts, accountId).name}
          onPress={() => router.navigate(`/accounts/${accountId}`)}
        />
        {transferCounterpart && (
          <ValueRow
            label="Paired with"
            value={getRecord(snapshot.accounts, transferCounterpart.accountId).name}
            onPress={() => router.navigate('/transfers')}
          />
        )}
        <ValueRow
          label="Statement"
          value={formatList(fileNames)}
          placeholder="None, you added it"
        />
        <ListRow
          title="More from this merchant"
          titleColor="primary"
          onPress={() => openTransactions(merchant, { merchant })}
        />
      </ListCard>
    </Section>
  );
}
