import partition from 'lodash/partition';
import { createCoverageTest, listAccountStatements } from '@/domain/accounts/accountStatements';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { Statement } from '@/types/accounts';
import type { StatementRow } from '@/types/parsedStatement';
import type { DateRange } from '@/types/primitives';
import type {
  DuplicateRow,
  HashedRow,
  PartitionedRows,
  StatementSection,
} from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { addDaysToDate, toEpochDay } from '@/utils/dates';
import { getRowDateRange } from './createSections';
import {
  CROSS_FORMAT_WINDOW_DAYS,
  matchAcrossFormats,
  type MatchCandidate,
} from './matchAcrossFormats';
import { parseRowHash } from './rowHash';

export type GetMerchant = (row: StatementRow) => string;

type StoredCandidate = MatchCandidate & Omit<DuplicateRow, 'row'>;

function listDeletedHashes(statements: readonly Statement[]): Set<string> {
  return new Set(statements.flatMap(({ deletedRowHashes }) => deletedRowHashes));
}

function indexByHash(transactions: readonly Transaction[]): Map<string, Transaction> {
  const transactionsByHash = new Map<string, Transaction>();
  for (const transaction of transactions) {
    transactionsByHash.set(transaction.hash, transaction);
    if (transaction.pdfRow) {
      transactionsByHash.set(transaction.pdfRow.hash, transaction);
    }
  }
  return transactionsByHash;
}

/** Lists the stored and deleted rows that only statements of the other format contain. */
function listStoredCandidates(
  transactions: readonly Transaction[],
  [sameFormatStatements, otherFormatStatements]: [Statement[], Statement[]],
  period: DateRange,
): StoredCandidate[] {
  const otherFormatIds = new Set(otherFormatStatements.map(({ id }) => id));
  const pairedHashes = listDeletedHashes(sameFormatStatements);
  const storedRows = transactions
    .filter(({ statementIds }) => statementIds.length > 0)
    .filter(({ statementIds }) => statementIds.every((id) => otherFormatIds.has(id)))
    .map((transaction) => {
      const { date, amount, merchant, hash } = transaction;
      return { epochDay: toEpochDay(date), amount, merchant, transaction, storedHash: hash };
    });
  const deletedRows = [...listDeletedHashes(otherFormatStatements)]
    .filter((hash) => !pairedHashes.has(hash))
    .map((hash) => ({ ...parseRowHash(hash), merchant: '', transaction: null, storedHash: hash }));
  return [...storedRows, ...deletedRows].map((row) => ({
    ...row,
    isCovered: row.epochDay >= toEpochDay(period.start) && row.epochDay <= toEpochDay(period.end),
  }));
}

function findCrossFormatDuplicates(
  { rows, origin, period }: StatementSection,
  transactions: readonly Transaction[],
  statements: readonly Statement[],
  getMerchant: GetMerchant,
): DuplicateRow[] {
  const statementsByFormat = partition(statements, ({ format }) => format === origin.format);
  const [, otherFormatStatements] = statementsByFormat;
  if (otherFormatStatements.length === 0) {
    return [];
  }
  const storedRows = listStoredCandidates(transactions, statementsByFormat, period);
  const storedAmounts = new Set(storedRows.map(({ amount }) => amount));
  const isDateCovered = createCoverageTest(otherFormatStatements);
  const fileRows = rows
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

/** Splits the rows of `section` by whether the account `accountId` already holds them. */
export function partitionDuplicateRows(
  snapshot: Pick<Snapshot, 'statements' | 'transactionsByMonth'>,
  section: StatementSection,
  accountId: string,
  getMerchant: GetMerchant,
): PartitionedRows {
  const statements = listAccountStatements(snapshot, accountId);
  if (statements.length === 0) {
    return { newRows: section.rows, exactDuplicates: [], crossFormatDuplicates: [] };
  }
  const { start, end } = getRowDateRange(section.rows);
  const transactions = listTransactionsInRange(snapshot.transactionsByMonth, {
    start: addDaysToDate(start, -CROSS_FORMAT_WINDOW_DAYS),
    end: addDaysToDate(end, CROSS_FORMAT_WINDOW_DAYS),
  }).filter((transaction) => transaction.accountId === accountId);
  const transactionsByHash = indexByHash(transactions);
  const deletedHashes = listDeletedHashes(statements);

  const exactDuplicates: DuplicateRow[] = [];
  const unmatchedRows: HashedRow[] = [];
  for (const row of section.rows) {
    const transaction = transactionsByHash.get(row.hash) ?? null;
    if (transaction || deletedHashes.has(row.hash)) {
      exactDuplicates.push({ row, transaction, storedHash: row.hash });
    } else {
      unmatchedRows.push(row);
    }
  }

  const crossFormatDuplicates = findCrossFormatDuplicates(
    { ...section, rows: unmatchedRows },
    transactions,
    statements,
    getMerchant,
  );
  const matchedRows = new Set(crossFormatDuplicates.map(({ row }) => row));
  const newRows = unmatchedRows.filter((row) => !matchedRows.has(row));
  return { newRows, exactDuplicates, crossFormatDuplicates };
}
