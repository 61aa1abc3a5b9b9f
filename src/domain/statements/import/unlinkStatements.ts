import difference from 'lodash/difference';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getRecord } from '@/utils/records';
import type { Categorizer } from './Categorizer';
import { replaceSourceRow } from './replaceSourceRow';

/**
 * Takes `transaction` out of the statements `removedIds`. Another statement must still contain it.
 * When only PDF statements do, it gets its PDF date and description back.
 */
export function unlinkStatements(
  snapshot: Pick<Snapshot, 'accounts' | 'statements' | 'merchantAliases'>,
  transaction: Transaction,
  removedIds: readonly string[],
  categorizeRow: Categorizer,
): Transaction {
  const statementIds = difference(transaction.statementIds, removedIds);
  const unlinkedRow = { ...transaction, statementIds };
  const { pdfRow, amount } = transaction;
  if (!pdfRow) {
    return unlinkedRow;
  }
  const formats = new Set(statementIds.map((id) => getRecord(snapshot.statements, id).format));
  if (formats.size === 1) {
    delete unlinkedRow.pdfRow;
  }
  return formats.has('csv')
    ? unlinkedRow
    : replaceSourceRow(snapshot, unlinkedRow, { ...pdfRow, amount }, categorizeRow);
}
