import { createCoverageTest, listAccountStatements } from '@/domain/accounts/accountStatements';
import type { PartitionedRows } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';

interface RowOverlap {
  /** The file's rows that the account holds. */
  heldCount: number;
  /** The file's rows that the account lacks, although its statements cover their dates. */
  missingCount: number;
}

export function measureOverlap(
  snapshot: Pick<Snapshot, 'statements'>,
  accountId: string,
  { newRows, exactDuplicates, crossFormatDuplicates }: PartitionedRows,
): RowOverlap {
  const isDateCovered = createCoverageTest(listAccountStatements(snapshot, accountId));
  return {
    heldCount: exactDuplicates.length + crossFormatDuplicates.length,
    missingCount: newRows.filter(({ date }) => isDateCovered(date)).length,
  };
}
