import findLastIndex from 'lodash/findLastIndex';
import { createCoverageTest, listAccountStatements } from '@/domain/accounts/accountStatements';
import type { Account } from '@/types/accounts';
import type { StatementSection } from '@/types/statementImport';
import type { RowTables } from './accountRows';
import type { GetMerchant } from './findCrossFormatDuplicates';
import { partitionDuplicateRows } from './partitionDuplicateRows';
import { holdsMostRows, measureRowOverlap } from './rowOverlap';

/** Bounds the work for each account, whatever the size of the file. */
const SAMPLE_ROW_COUNT = 50;

/** Two accounts can share a fee or a standing order. */
const MIN_HELD_ROW_COUNT = 3;

/**
 * Returns the one of `accounts` that holds most of the latest rows of `section` on the dates that
 * they share, as the account of a replaced card does.
 */
export function findDuplicateAccount(
  tables: RowTables,
  accounts: readonly Account[],
  section: StatementSection,
  getMerchant: GetMerchant,
): Account | undefined {
  return accounts.find(({ id }) => {
    const statements = listAccountStatements(tables, id).filter(
      ({ periodStart, periodEnd }) =>
        periodStart <= section.period.end && periodEnd >= section.period.start,
    );
    if (statements.length === 0) {
      return false;
    }
    const isDateCovered = createCoverageTest(statements);
    const endIndex = findLastIndex(section.rows, ({ date }) => isDateCovered(date)) + 1;
    const rows = section.rows.slice(Math.max(0, endIndex - SAMPLE_ROW_COUNT), endIndex);
    if (rows.length < MIN_HELD_ROW_COUNT) {
      return false;
    }
    const sample = partitionDuplicateRows(tables, { ...section, rows }, id, getMerchant);
    const overlap = measureRowOverlap(tables, id, sample);
    return overlap.heldCount >= MIN_HELD_ROW_COUNT && holdsMostRows(overlap);
  });
}
