import type { Categorizer } from '@/domain/statements/import/Categorizer';
import type { Statement } from '@/types/accounts';
import type { Checkpoint } from '@/types/primitives';
import type {
  DuplicateRow,
  HashedRow,
  SectionChoices,
  SectionPlan,
  StatementSection,
} from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { mapInChunks } from '@/utils/chunks';
import { findRecord } from '@/utils/records';
import { measureOverlap } from './measureOverlap';
import { partitionDuplicateRows } from './partitionDuplicateRows';

/** Fewer missing rows than this are usually late postings on the last day of an earlier export. */
const MIN_CONFLICTING_ROW_COUNT = 5;

interface PlanOptions {
  categorizeRow: Categorizer;
  generateId: () => string;
  checkpoint: Checkpoint;
}

function isIdenticalStatement(
  statement: Statement,
  { origin, period, closingBalance, rows }: StatementSection,
  exactDuplicates: readonly DuplicateRow[],
): boolean {
  return (
    statement.format === origin.format &&
    statement.periodStart === period.start &&
    statement.periodEnd === period.end &&
    statement.closingBalance === closingBalance &&
    statement.rowCount === rows.length &&
    exactDuplicates.length === rows.length &&
    exactDuplicates.every(
      ({ transaction }) => transaction === null || transaction.statementIds.includes(statement.id),
    )
  );
}

/** Deduplicates and categorises the rows of `section` against `snapshot`. */
export async function planSection(
  snapshot: Pick<Snapshot, 'accounts' | 'statements' | 'transactionsByMonth'>,
  section: StatementSection,
  { account: chosenAccount, forcedHashes }: SectionChoices,
  { categorizeRow, generateId, checkpoint }: PlanOptions,
): Promise<SectionPlan> {
  const storedAccount = findRecord(snapshot.accounts, chosenAccount.id);
  const account = storedAccount ?? chosenAccount;
  const statementId = generateId();
  const hitCountsByRuleId = new Map<string, number>();

  function createTransaction(row: HashedRow): Transaction {
    const { merchant, categoryId, categorySource, ruleId } = categorizeRow(row, account.type);
    if (ruleId !== null) {
      hitCountsByRuleId.set(ruleId, (hitCountsByRuleId.get(ruleId) ?? 0) + 1);
    }
    return {
      id: generateId(),
      accountId: account.id,
      statementIds: [statementId],
      date: row.date,
      description: row.description,
      merchant,
      amount: row.amount,
      currency: account.currency,
      categoryId,
      categorySource,
      excluded: false,
      note: '',
      hash: row.hash,
    };
  }

  const rows = partitionDuplicateRows(
    snapshot,
    section,
    account.id,
    (row) => categorizeRow(row, account.type).merchant,
  );
  const { newRows, exactDuplicates, crossFormatDuplicates } = rows;
  const forcedRows = crossFormatDuplicates
    .map(({ row }) => row)
    .filter(({ hash }) => forcedHashes.has(hash));
  const { heldCount, missingCount } = measureOverlap(snapshot, account.id, rows);
  return {
    section,
    account,
    forcedHashes,
    statementId,
    isNewAccount: !storedAccount,
    isAlreadyImported: snapshot.statements.some(
      (statement) =>
        statement.accountId === account.id &&
        isIdenticalStatement(statement, section, exactDuplicates),
    ),
    hasConflictingRows: missingCount >= MIN_CONFLICTING_ROW_COUNT && missingCount > heldCount,
    newTransactions: await mapInChunks(newRows.concat(forcedRows), createTransaction, checkpoint),
    exactDuplicates,
    crossFormatDuplicates,
    hitCountsByRuleId,
  };
}
