import { listAccountStatements } from '@/domain/accounts/accountStatements';
import type { Statement } from '@/types/accounts';
import type { StatementSection } from '@/types/statementImport';
import { sumByAmount } from '@/utils/money';
import { filterAccountRows, getAccountRows, indexByHash, type RowTables } from './accountRows';
import { incrementOccurrenceIndex } from './rowHash';

/** True when one of the two starts on the day, and at the balance, that the other ends with. */
function isContiguous(statement: Statement, section: StatementSection): boolean {
  const { period, openingBalance, closingBalance } = section;
  const isPrevious =
    statement.periodEnd === period.start &&
    openingBalance !== null &&
    statement.closingBalance === openingBalance;
  const isNext =
    statement.periodStart === period.end && statement.openingBalance === closingBalance;
  return statement.format === section.origin.format && (isPrevious || isNext);
}

/**
 * Two exports can split a day between two identical rows, and each file numbers its row 0. Where
 * the balances prove that the files share no row, such a row takes the next free occurrence index.
 */
export function renumberSplitDayRows(
  tables: RowTables,
  section: StatementSection,
  accountId: string,
): StatementSection {
  const isNeighbor = (statement: Statement): boolean => isContiguous(statement, section);
  if (!listAccountStatements(tables, accountId).some(isNeighbor)) {
    return section;
  }
  const accountRows = getAccountRows(tables, accountId, section.period);
  const neighborRows = indexByHash(filterAccountRows(accountRows, isNeighbor));
  const collidingRows = section.rows.filter(({ hash }) => neighborRows.has(hash));
  // Shared rows that add up to zero leave the balances equal too.
  if (sumByAmount(collidingRows).isZero()) {
    return section;
  }
  const usedHashes = new Set([...neighborRows.keys(), ...section.rows.map(({ hash }) => hash)]);
  const rows = section.rows.map((row) => {
    if (!neighborRows.has(row.hash)) {
      return row;
    }
    let { hash } = row;
    while (usedHashes.has(hash)) {
      hash = incrementOccurrenceIndex(hash);
    }
    usedHashes.add(hash);
    return { ...row, hash };
  });
  return { ...section, rows };
}
