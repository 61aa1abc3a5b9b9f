import { listAccountStatements } from '@/domain/accounts/accountStatements';
import type {
  DuplicateRow,
  HashedRow,
  PartitionedRows,
  StatementSection,
} from '@/types/statementImport';
import { addDaysToDate } from '@/utils/dates';
import { getAccountRows, indexByHash, type RowTables } from './accountRows';
import { getRowDateRange } from './createSections';
import { findCrossFormatDuplicates, type GetMerchant } from './findCrossFormatDuplicates';
import { findRewordedDuplicates } from './findRewordedDuplicates';
import { CROSS_FORMAT_WINDOW_DAYS } from './matchCandidate';

function removeDuplicates(rows: HashedRow[], duplicates: readonly DuplicateRow[]): HashedRow[] {
  const duplicateRows = new Set(duplicates.map(({ row }) => row));
  return duplicateRows.size > 0 ? rows.filter((row) => !duplicateRows.has(row)) : rows;
}

/** Splits the rows of `section` by whether the account `accountId` already holds them. */
export function partitionDuplicateRows(
  tables: RowTables,
  section: StatementSection,
  accountId: string,
  getMerchant: GetMerchant,
): PartitionedRows {
  if (listAccountStatements(tables, accountId).length === 0) {
    return { newRows: section.rows, exactDuplicates: [], likelyDuplicates: [] };
  }
  const { start, end } = getRowDateRange(section.rows);
  const accountRows = getAccountRows(tables, accountId, {
    start: addDaysToDate(start, -CROSS_FORMAT_WINDOW_DAYS),
    end: addDaysToDate(end, CROSS_FORMAT_WINDOW_DAYS),
  });
  const storedRows = indexByHash(accountRows);

  const exactDuplicates: DuplicateRow[] = [];
  const unmatchedRows: HashedRow[] = [];
  for (const row of section.rows) {
    const transaction = storedRows.get(row.hash);
    if (transaction === undefined) {
      unmatchedRows.push(row);
    } else {
      exactDuplicates.push({ row, transaction, storedHash: row.hash });
    }
  }

  const reworded = findRewordedDuplicates(section, unmatchedRows, accountRows);
  const remainingRows = removeDuplicates(unmatchedRows, reworded);
  const crossFormat = findCrossFormatDuplicates(section, remainingRows, accountRows, getMerchant);
  return {
    newRows: removeDuplicates(remainingRows, crossFormat),
    exactDuplicates,
    likelyDuplicates: reworded.concat(crossFormat),
  };
}
