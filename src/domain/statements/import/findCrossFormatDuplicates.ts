import partition from 'lodash/partition';
import { createCoverageTest } from '@/domain/accounts/accountStatements';
import type { StatementFormat } from '@/types/accounts';
import type { StatementRow } from '@/types/parsedStatement';
import type { DuplicateRow, HashedRow, StatementSection } from '@/types/statementImport';
import { toEpochDay } from '@/utils/dates';
import { collectDeletedHashes, type AccountRows } from './accountRows';
import { matchAcrossFormats } from './matchAcrossFormats';
import type { MatchCandidate } from './matchCandidate';
import { getDescriptionDigest, getHashFormat, parseRowHash } from './rowHash';

export type GetMerchant = (row: StatementRow) => string;

type StoredCandidate = MatchCandidate & Omit<DuplicateRow, 'row'>;

/** Only its hash is stored, so a deleted row takes the merchant of a row with its description. */
function listDeletedRows({ statements, transactions }: AccountRows): StoredCandidate[] {
  const hashes = [...collectDeletedHashes(statements)];
  if (hashes.length === 0) {
    return [];
  }
  const amounts = new Set(hashes.map((hash) => parseRowHash(hash).amount));
  const merchantsByDigest = new Map(
    transactions
      .filter(({ amount }) => amounts.has(amount))
      .map(({ hash, merchant }) => [getDescriptionDigest(hash), merchant]),
  );
  return hashes.map((hash) => ({
    ...parseRowHash(hash),
    merchant: merchantsByDigest.get(getDescriptionDigest(hash)) ?? '',
    isCovered: true,
    transaction: null,
    storedHash: hash,
  }));
}

/** A deleted row that both formats contain has a hash in each, and must match no further row. */
function listUnpairedDeletedRows(
  accountRows: AccountRows,
  format: StatementFormat,
): StoredCandidate[] {
  const [sameFormatRows, otherFormatRows] = partition(
    listDeletedRows(accountRows),
    ({ storedHash }) => getHashFormat(storedHash) === format,
  );
  const pairs = matchAcrossFormats(otherFormatRows, sameFormatRows);
  return otherFormatRows.filter((row) => !pairs.has(row));
}

/** Lists the stored and deleted rows that only statements of the other format contain. */
function listStoredCandidates(
  { origin: { format }, period }: StatementSection,
  accountRows: AccountRows,
): StoredCandidate[] {
  const firstDay = toEpochDay(period.start);
  const lastDay = toEpochDay(period.end);
  const isDayCovered = (epochDay: number): boolean => epochDay >= firstDay && epochDay <= lastDay;
  const storedRows = accountRows.transactions
    .filter(({ statementIds, pdfRow }) => statementIds.length > 0 && !pdfRow)
    .filter(({ hash }) => getHashFormat(hash) !== format)
    .map((transaction): StoredCandidate => {
      const { date, amount, merchant, hash: storedHash } = transaction;
      const epochDay = toEpochDay(date);
      const isCovered = isDayCovered(epochDay);
      return { epochDay, amount, merchant, isCovered, transaction, storedHash };
    });
  const deletedRows = listUnpairedDeletedRows(accountRows, format).map((row) => ({
    ...row,
    isCovered: isDayCovered(row.epochDay),
  }));
  return storedRows.concat(deletedRows);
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
