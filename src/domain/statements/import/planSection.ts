import type { Categorizer } from '@/domain/statements/import/Categorizer';
import type { Statement } from '@/types/accounts';
import type { StatementRow } from '@/types/parsedStatement';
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
import { findRecord, removeRecord } from '@/utils/records';
import { findDuplicateAccount } from './findDuplicateAccount';
import { partitionDuplicateRows } from './partitionDuplicateRows';
import { rematchEarlierRows } from './rematchEarlierRows';
import { renumberSplitDayRows } from './renumberSplitDayRows';
import { hasConflictingRows } from './rowOverlap';
import { guessForeignCurrency } from './sectionCurrency';

interface PlanOptions {
  categorizeRow: Categorizer;
  generateId: () => string;
  checkpoint: Checkpoint;
}

/** Lists the likely duplicates that the user does not import anyway. */
export function listMergedDuplicates({
  likelyDuplicates,
  forcedHashes,
}: Pick<SectionPlan, 'likelyDuplicates' | 'forcedHashes'>): DuplicateRow[] {
  return likelyDuplicates.filter(({ row }) => !forcedHashes.has(row.hash));
}

function isIdenticalStatement(
  statement: Statement,
  { origin, period, closingBalance, rows }: StatementSection,
  duplicates: readonly DuplicateRow[],
): boolean {
  return (
    statement.format === origin.format &&
    statement.periodStart === period.start &&
    statement.periodEnd === period.end &&
    statement.closingBalance === closingBalance &&
    statement.rowCount === rows.length &&
    duplicates.length === rows.length &&
    duplicates.every(
      ({ transaction }) => transaction === null || transaction.statementIds.includes(statement.id),
    )
  );
}

/** Deduplicates and categorises the rows of `parsedSection` against `snapshot`. */
export async function planSection(
  snapshot: Pick<Snapshot, 'settings' | 'accounts' | 'statements' | 'transactionsByMonth'>,
  parsedSection: StatementSection,
  { account: chosenAccount, forcedHashes }: SectionChoices,
  { categorizeRow, generateId, checkpoint }: PlanOptions,
): Promise<SectionPlan> {
  const storedAccount = findRecord(snapshot.accounts, chosenAccount.id);
  const account = storedAccount ?? chosenAccount;
  const section = renumberSplitDayRows(snapshot, parsedSection, account.id);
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
      payee: row.payee,
      typeLabel: row.typeLabel,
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

  const getMerchant = (row: StatementRow): string => categorizeRow(row, account.type).merchant;
  const rows = rematchEarlierRows(
    snapshot,
    partitionDuplicateRows(snapshot, section, account.id, getMerchant),
    { accountId: account.id, format: section.origin.format, getMerchant },
  );
  const { newRows, exactDuplicates, likelyDuplicates, movedRows } = rows;
  const forcedRows = likelyDuplicates
    .map(({ row }) => row)
    .filter(({ hash }) => forcedHashes.has(hash));
  const duplicates = exactDuplicates.concat(
    listMergedDuplicates({ likelyDuplicates, forcedHashes }),
  );
  const otherAccounts = removeRecord(snapshot.accounts, account.id);
  return {
    section,
    account,
    forcedHashes,
    statementId,
    isNewAccount: !storedAccount,
    isAlreadyImported: snapshot.statements.some(
      (statement) =>
        statement.accountId === account.id && isIdenticalStatement(statement, section, duplicates),
    ),
    hasConflictingRows: hasConflictingRows(snapshot, account.id, rows),
    duplicateAccount: findDuplicateAccount(
      snapshot,
      otherAccounts,
      { ...section, rows: newRows },
      getMerchant,
    ),
    isCurrencyGuessed:
      !storedAccount && account.currency === guessForeignCurrency(snapshot, section),
    newTransactions: await mapInChunks(newRows.concat(forcedRows), createTransaction, checkpoint),
    exactDuplicates,
    likelyDuplicates,
    movedRows,
    hitCountsByRuleId,
  };
}
