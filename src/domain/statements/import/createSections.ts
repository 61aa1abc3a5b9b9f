import type { ParsedAccount } from '@/types/parsedStatement';
import type { Checkpoint, DateRange } from '@/types/primitives';
import type { StatementOrigin, StatementSection } from '@/types/statementImport';
import { mapInChunks } from '@/utils/chunks';
import { inferAccountType } from './inferAccountType';
import { createRowHasher } from './rowHash';

/** Returns the range from the earliest to the latest date of `rows`, which must be non-empty. */
export function getRowDateRange(rows: ParsedAccount['rows']): DateRange {
  const dates = rows.map(({ date }) => date);
  return {
    start: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    end: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export async function createSections(
  parsedAccounts: readonly ParsedAccount[],
  origin: StatementOrigin,
  checkpoint: Checkpoint,
): Promise<StatementSection[]> {
  const sections: StatementSection[] = [];
  for (const parsedAccount of parsedAccounts) {
    const rows = await mapInChunks(parsedAccount.rows, createRowHasher(origin.format), checkpoint);
    const period = parsedAccount.printedPeriod ?? getRowDateRange(rows);
    const accountType = inferAccountType(parsedAccount, origin.format);
    sections.push({ ...parsedAccount, accountType, origin, period, rows });
  }
  return sections;
}
