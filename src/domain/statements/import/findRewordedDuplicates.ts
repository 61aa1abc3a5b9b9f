import { createCoverageTest } from '@/domain/accounts/accountStatements';
import type { Statement } from '@/types/accounts';
import type { DuplicateRow, HashedRow, StatementSection } from '@/types/statementImport';
import { groupByKey } from '@/utils/groupByKey';
import { filterAccountRows, indexByHash, type AccountRows } from './accountRows';
import { getDateAndAmountKey } from './rowHash';

/** Two exports that share one day only may each hold a different part of that day. */
function sharesSeveralDays(statement: Statement, { origin, period }: StatementSection): boolean {
  return (
    statement.format === origin.format &&
    statement.periodStart < period.end &&
    statement.periodEnd > period.start
  );
}

/**
 * Finds the `unmatchedRows` of `section` that an export of the same format holds under another
 * description: each pairs with a stored row of its date and amount that the file lacks. Finds none
 * unless the exports then agree on most rows, because two accounts can have an equal charge.
 */
export function findRewordedDuplicates(
  section: StatementSection,
  unmatchedRows: readonly HashedRow[],
  accountRows: AccountRows,
): DuplicateRow[] {
  if (unmatchedRows.length === 0) {
    return [];
  }
  const overlap = filterAccountRows(accountRows, (stored) => sharesSeveralDays(stored, section));
  const isDateCovered = createCoverageTest(overlap.statements);
  const coveredRows = (overlap.statements.length > 0 ? unmatchedRows : []).filter(({ date }) =>
    isDateCovered(date),
  );
  if (coveredRows.length === 0) {
    return [];
  }
  const storedRows = indexByHash(overlap);
  section.rows.forEach(({ hash }) => storedRows.delete(hash));
  const hashStacks = groupByKey([...storedRows.keys()].reverse(), getDateAndAmountKey);
  const duplicates = coveredRows.flatMap((row) => {
    const storedHash = hashStacks.get(getDateAndAmountKey(row.hash))?.pop();
    return storedHash ? { row, storedHash, transaction: storedRows.get(storedHash) ?? null } : [];
  });
  const missingCount = coveredRows.length - duplicates.length;
  const heldCount = section.rows.filter(({ date }) => isDateCovered(date)).length - missingCount;
  return heldCount > missingCount ? duplicates : [];
}
