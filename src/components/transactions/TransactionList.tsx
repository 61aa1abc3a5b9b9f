import type { ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ListCardSegment, ScreenList } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import type { Account } from '@/types/accounts';
import type { Transaction } from '@/types/transactions';
import { isNegativeAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';
import { DayHeader } from './DayHeader';
import { SwipeToDelete } from './SwipeToDelete';
import { TransactionRow } from './TransactionRow';
import { useDeleteWithUndo } from './useDeleteWithUndo';

interface TransactionListProps {
  /** Newest first. */
  transactions: readonly Transaction[];
  scrollResetKey?: string;
  header: ReactElement | null;
  emptyState: ReactElement;
}

function describeRow(
  accounts: readonly Account[],
  { accountId, amount, excluded, transferCounterpart }: Transaction,
): string {
  if (excluded) {
    return 'Excluded';
  }
  if (transferCounterpart) {
    return `${isNegativeAmount(amount) ? 'To' : 'From'} ${getRecord(accounts, transferCounterpart.accountId).name}`;
  }
  return getRecord(accounts, accountId).name;
}

function listDayRows(transactions: readonly Transaction[], startIndex: number): Transaction[] {
  let endIndex = startIndex + 1;
  while (transactions[endIndex]?.date === transactions[startIndex]?.date) {
    endIndex += 1;
  }
  return transactions.slice(startIndex, endIndex);
}

/** Each day's first row draws the day's header, so 50,000 rows need no grouping pass. */
export function TransactionList({
  transactions,
  scrollResetKey,
  header,
  emptyState,
}: TransactionListProps): ReactNode {
  const accounts = useTable('accounts');
  const deleteWithUndo = useDeleteWithUndo();

  function isFirstOfDay({ date }: Transaction, index: number): boolean {
    return transactions[index - 1]?.date !== date;
  }

  function renderItem({ item, index }: ListRenderItemInfo<Transaction>): ReactElement {
    const { id, date } = item;
    const isFirst = isFirstOfDay(item, index);
    return (
      <>
        {isFirst && <DayHeader date={date} transactions={listDayRows(transactions, index)} />}
        <ListCardSegment
          isFullBleed
          isFirst={isFirst}
          isLast={transactions[index + 1]?.date !== date}
        >
          {/* The key stops a recycled cell from carrying its swiped state to another row. */}
          <SwipeToDelete key={id} onDelete={() => deleteWithUndo(item)}>
            <TransactionRow
              transaction={item}
              detail={describeRow(accounts, item)}
              onPress={() =>
                router.navigate({ pathname: '/transactions/[id]', params: { id, date } })
              }
            />
          </SwipeToDelete>
        </ListCardSegment>
      </>
    );
  }

  return (
    <ScreenList
      data={transactions}
      scrollResetKey={scrollResetKey}
      keyExtractor={({ id }) => id}
      getItemType={(item, index) => (isFirstOfDay(item, index) ? 'firstOfDay' : 'row')}
      renderItem={renderItem}
      ListHeaderComponent={transactions.length > 0 ? header : null}
      ListEmptyComponent={emptyState}
    />
  );
}
