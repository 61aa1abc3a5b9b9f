import { createCoverageTest, listAccountStatements } from '@/domain/accounts/accountStatements';
import type { PartitionedRows } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import { CROSS_FORMAT_WINDOW_DAYS } from './matchCandidate';

/** Near the edges of a period, fewer missing rows than this are usually late postings. */
const MIN_CONFLICTING_ROW_COUNT = 5;

/** Two accounts at one bank can share a fee, but at most this share of their rows. */
const MAX_COINCIDENT_ROW_RATIO = 0.1;

interface RowOverlap {
  /** The file's rows that the account holds. */
  heldCount: number;
  /** The file's rows that the account lacks, although its statements cover their dates. */
  missingCount: number;
}

export function measureRowOverlap(
  snapshot: Pick<Snapshot, 'statements'>,
  accountId: string,
  { newRows, exactDuplicates, likelyDuplicates }: PartitionedRows,
): RowOverlap {
  const isDateCovered = createCoverageTest(listAccountStatements(snapshot, accountId));
  return {
    heldCount: exactDuplicates.length + likelyDuplicates.length,
    missingCount: newRows.filter(({ date }) => isDateCovered(date)).length,
  };
}

export function holdsMostRows({ heldCount, missingCount }: RowOverlap): boolean {
  return heldCount > missingCount;
}

export function indicatesAnotherAccount({ heldCount, missingCount }: RowOverlap): boolean {
  return (
    missingCount >= MIN_CONFLICTING_ROW_COUNT &&
    heldCount <= (heldCount + missingCount) * MAX_COINCIDENT_ROW_RATIO
  );
}

/** True when the account's statements cover the dates of `rows` but lack most of them. */
export function hasConflictingRows(
  snapshot: Pick<Snapshot, 'statements'>,
  accountId: string,
  rows: PartitionedRows,
): boolean {
  const { heldCount, missingCount } = measureRowOverlap(snapshot, accountId, rows);
  if (missingCount <= heldCount) {
    return false;
  }
  const isInPeriodInterior = createCoverageTest(
    listAccountStatements(snapshot, accountId),
    -CROSS_FORMAT_WINDOW_DAYS,
  );
  return (
    missingCount >= MIN_CONFLICTING_ROW_COUNT ||
    rows.newRows.some(({ date }) => isInPeriodInterior(date))
  );
}
