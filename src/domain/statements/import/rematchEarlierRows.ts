import partition from 'lodash/partition';
import { createCoverageTest, listAccountStatements } from '@/domain/accounts/accountStatements';
import { listTransactions } from '@/domain/transactions/partitions';
import type { StatementFormat } from '@/types/accounts';
import type { IsoDate } from '@/types/primitives';
import type { HashedRow, MovedRow, PartitionedRows } from '@/types/statementImport';
import type { Transaction } from '@/types/transactions';
import { toEpochDay } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { getRecord } from '@/utils/records';
import type { RowTables } from './accountRows';
import { augmentMatches, invertMatches, type MatchNode } from './augmentMatches';
import type { GetMerchant } from './findCrossFormatDuplicates';
import { CROSS_FORMAT_WINDOW_DAYS } from './matchCandidate';
import { getHashFormat } from './rowHash';

interface RematchOptions {
  accountId: string;
  format: StatementFormat;
  getMerchant: GetMerchant;
}

interface GroupOptions {
  format: StatementFormat;
  /** The file's cross-format matches so far. */
  fileMatches: ReadonlyMap<Transaction | null, HashedRow>;
  coverage: Record<StatementFormat, (date: IsoDate) => boolean>;
}

/** A row in the file's format. `source` holds it now, and is undefined for the file's own rows. */
type RowNode = MatchNode & { row: HashedRow; source: Transaction | undefined };

/** A row in the other format. */
type StoredNode = MatchNode & { transaction: Transaction; storedHash: string };

const OTHER_FORMATS = { csv: 'pdf', pdf: 'csv' } as const;

/** Undefined when no statement of `format` contains `transaction`. */
function getSourceRow(transaction: Transaction, format: StatementFormat): HashedRow | undefined {
  const { pdfRow, amount, hash, statementIds } = transaction;
  if (pdfRow && format === 'pdf') {
    return { ...pdfRow, amount };
  }
  return statementIds.length > 0 && getHashFormat(hash) === format ? transaction : undefined;
}

/** `unmatchedRows` and `transactions` all have one merchant and amount. */
function rematchGroup(
  unmatchedRows: readonly HashedRow[],
  transactions: readonly Transaction[],
  { format, fileMatches, coverage }: GroupOptions,
): Map<RowNode, StoredNode> {
  const otherFormat = OTHER_FORMATS[format];

  function createRowNode(row: HashedRow, source?: Transaction): RowNode {
    const isCovered = coverage[otherFormat](row.date);
    return { row, source, epochDay: toEpochDay(row.date), isCovered };
  }

  const storedNodes = transactions.flatMap((transaction): StoredNode | [] => {
    const row = getSourceRow(transaction, otherFormat);
    if (!row) {
      return [];
    }
    const isCovered = coverage[format](row.date);
    return { transaction, storedHash: row.hash, epochDay: toEpochDay(row.date), isCovered };
  });
  const matches = new Map<RowNode, StoredNode>();
  for (const node of storedNodes) {
    const earlierRow = getSourceRow(node.transaction, format);
    const fileRow = fileMatches.get(node.transaction);
    if (earlierRow) {
      matches.set(createRowNode(earlierRow, node.transaction), node);
    } else if (fileRow) {
      matches.set(createRowNode(fileRow), node);
    }
  }
  const rowNodes = unmatchedRows.map((row) => createRowNode(row));
  augmentMatches({ matches, inverse: invertMatches(matches) }, rowNodes, storedNodes);
  return matches;
}

/** Matches again each merchant and amount with a new row near a statement of the other format. */
function listRevisedMatches(
  tables: RowTables,
  { newRows, exactDuplicates, likelyDuplicates }: PartitionedRows,
  { accountId, format, getMerchant }: RematchOptions,
): [RowNode, StoredNode][] {
  const [csv, pdf] = partition(listAccountStatements(tables, accountId), { format: 'csv' });
  if (csv.length === 0 || pdf.length === 0) {
    return [];
  }
  const isInWindow = createCoverageTest(format === 'csv' ? pdf : csv, CROSS_FORMAT_WINDOW_DAYS);
  const unmatchedRows = newRows.filter(({ date }) => isInWindow(date));
  if (unmatchedRows.length === 0) {
    return [];
  }
  const [reworded, crossFormat] = partition(
    likelyDuplicates,
    ({ storedHash }) => getHashFormat(storedHash) === format,
  );
  const fixedRows = new Set(exactDuplicates.concat(reworded).map((row) => row.transaction));
  const amounts = new Set(unmatchedRows.map(({ amount }) => amount));
  const transactionGroups = groupByKey(
    listTransactions(tables.transactionsByMonth).filter(
      (row) => row.accountId === accountId && amounts.has(row.amount) && !fixedRows.has(row),
    ),
    ({ amount, merchant }) => `${amount} ${merchant}`,
  );
  const rowGroups = groupByKey(unmatchedRows, (row) => `${row.amount} ${getMerchant(row)}`);
  const options = {
    format,
    fileMatches: new Map(crossFormat.map(({ transaction, row }) => [transaction, row])),
    coverage: { csv: createCoverageTest(csv), pdf: createCoverageTest(pdf) },
  };
  return [...rowGroups].flatMap(([key, rows]) => {
    const transactions = transactionGroups.get(key) ?? [];
    const hasEarlierPair = transactions.some(({ pdfRow }) => pdfRow);
    return hasEarlierPair ? [...rematchGroup(rows, transactions, options)] : [];
  });
}

/**
 * In a long run of equal charges that post late, such as daily fares, an earlier statement may
 * have taken a match that this file needs. Matches each such new row by moving the earlier pairs.
 */
export function rematchEarlierRows(
  tables: RowTables,
  rows: PartitionedRows,
  options: RematchOptions,
): PartitionedRows & { movedRows: MovedRow[] } {
  const matches = listRevisedMatches(tables, rows, options);
  if (matches.length === 0) {
    return { ...rows, movedRows: [] };
  }
  const duplicates = new Map(rows.likelyDuplicates.map((duplicate) => [duplicate.row, duplicate]));
  const movedRows: MovedRow[] = [];
  for (const [{ row, source }, { transaction, storedHash }] of matches) {
    if (!source) {
      duplicates.set(row, { row, transaction, storedHash });
    } else if (source !== transaction) {
      const statementIds = source.statementIds.filter(
        (id) => getRecord(tables.statements, id).format === options.format,
      );
      movedRows.push({ row, statementIds, source, target: transaction });
    }
  }
  return {
    newRows: rows.newRows.filter((row) => !duplicates.has(row)),
    exactDuplicates: rows.exactDuplicates,
    likelyDuplicates: [...duplicates.values()],
    movedRows,
  };
}
