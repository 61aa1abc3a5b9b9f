import partition from 'lodash/partition';
import { createCoverageTest } from '@/domain/accounts/accountStatements';
import type { StatementRow } from '@/types/parsedStatement';
import type { DuplicateRow, HashedRow, StatementSection } from '@/types/statementImport';
import { toEpochDay } from '@/utils/dates';
import { collectDeletedHashes, type AccountRows } from './accountRows';
import { matchAcrossFormats } from './matchAcrossFormats';
import type { MatchCandidate } from './matchCandidate';
import { getHashFormat, parseRowHash } from './rowHash';

export type GetMerchant = (row: StatementRow) => string;

type StoredCandidate = MatchCandidate & Omit<DuplicateRow, 'row'>;

/** Lists the stored and deleted rows that only statements of the other format contain. */
function listStoredCandidates(
  { origin, period }: StatementSection,
  { statements, transactions }: AccountRows,
): StoredCandidate[] {
  const [sameFormatStatements, otherFormatStatements] = partition(statements, {
    format: origin.format,
  });
  const otherFormatIds = new Set(otherFormatStatements.map(({ id }) => id));
  const pairedHashes = collectDeletedHashes(sameFormatStatements);
  const storedRows = transactions
    .filter(({ statementIds }) => statementIds.length > 0)
    .filter(({ statementIds }) => statementIds.every((id) => otherFormatIds.has(id)))
    .map((transaction) => {
      const { date, amount, merchant, hash } = transaction;
      return { epochDay: toEpochDay(date), amount, merchant, transaction, storedHash: hash };
    });
  const deletedRows = [...collectDeletedHashes(otherFormatStatements)]
    .filter((hash) => getHashFormat(hash) !== origin.format && !pairedHashes.has(hash))
    .map((hash) => ({ ...parseRowHash(hash), merchant: '', transaction: null, storedHash: hash }));
  const firstDay = toEpochDay(period.start);
  const lastDay = toEpochDay(period.end);
  return [...storedRows, ...deletedRows].map((row) => ({
    ...row,
    isCovered: row.epochDay >= firstDay && row.epochDay <= lastDay,
  }));
}

/** Finds the `unmatchedRows` of `section` that a statement of the other format contains. */
export function findCrossFormatDuplicates(
  section: StatementSection,
  unmatchedRows: readonly HashedRow[],
  accountRows: AccountRows,
  getMerchant: GetMerchant,
): DuplicateRow[] {
  const statements = accountRows.statements.filter(
    ({ format }) => format !== section.origin.format,
  );
  if (statements.length === 0) {
    return [];
  }
  const storedRows = listStoredCandidates(section, accountRows);
  const storedAmounts = new Set(storedRows.map(({ amount }) => amount));
  const isDateCovered = createCoverageTest(statements);
  const fileRows = unmatchedRows
    .filter(({ amount }) => storedAmounts.has(amount))
    .map((row) => ({
      row,
      epochDay: toEpochDay(row.date),
      amount: row.amount,
      merchant: getMerchant(row),
      isCovered: isDateCovered(row.date),
    }));
  const matches = matchAcrossFormats(fileRows, storedRows);
  return fileRows.flatMap((fileRow) => {
    const match = matches.get(fileRow);
    return match
      ? { row: fileRow.row, transaction: match.transaction, storedHash: match.storedHash }
      : [];
  });
}
