import type { Categorizer } from '@/domain/statements/import/Categorizer';
import { addTransactions, updateTransactions } from '@/domain/transactions/partitions';
import type { Account, Statement } from '@/types/accounts';
import type { Rule } from '@/types/categories';
import type { HashedRow, SectionPlan } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import type { Transaction, TransactionsByMonth } from '@/types/transactions';
import { updateRecord } from '@/utils/records';
import { listMergedDuplicates } from './planSection';
import { replaceSourceRow } from './replaceSourceRow';
import { getHashFormat } from './rowHash';
import { unlinkStatements } from './unlinkStatements';

/** Matches a number that is longer than the digits that may be stored: `50912368`. */
const LONG_NUMBER_PATTERN = /\d{5,}/g;

/** Some banks name their exports after the whole account number. */
function maskAccountNumber(fileName: string, lastFourDigits: string | null): string {
  return fileName.replace(LONG_NUMBER_PATTERN, (digits) =>
    lastFourDigits && digits.endsWith(lastFourDigits) ? `••••${lastFourDigits}` : digits,
  );
}

function createStatement(plan: SectionPlan, importedAt: string): Statement {
  const { origin, period, printedPeriod, lastFourDigits, openingBalance, closingBalance, rows } =
    plan.section;
  const deletedRowHashes = plan.exactDuplicates
    .concat(listMergedDuplicates(plan))
    .filter(({ transaction }) => transaction === null)
    .flatMap(({ row, storedHash }) => [row.hash, storedHash]);
  return {
    id: plan.statementId,
    accountId: plan.account.id,
    fileName: maskAccountNumber(origin.fileName, lastFourDigits),
    format: origin.format,
    bankId: origin.bankProfile?.bankId ?? null,
    ...(lastFourDigits !== null && { lastFourDigits }),
    layoutKey: origin.layoutKey,
    periodStart: period.start,
    periodEnd: period.end,
    hasPrintedPeriod: printedPeriod !== null,
    ...(openingBalance !== null && { openingBalance }),
    closingBalance,
    rowCount: rows.length,
    deletedRowHashes: [...new Set(deletedRowHashes)],
    importedAt,
  };
}

/** A stored account takes the bank and the last digits that it lacks from the file. */
function saveAccount(
  accounts: readonly Account[],
  { account, isNewAccount, section }: SectionPlan,
): Account[] {
  const bankId = section.origin.bankProfile?.bankId ?? null;
  const bankName = section.origin.bankProfile?.displayName ?? null;
  if (isNewAccount) {
    // The user may have changed the bank after editing the new account.
    return [...accounts, { ...account, bankId, bankName }];
  }
  return updateRecord(accounts, account.id, {
    bankId: account.bankId ?? bankId,
    bankName: account.bankName ?? bankName,
    lastFourDigits: account.lastFourDigits ?? section.lastFourDigits,
  });
}

function addRuleHits(rules: readonly Rule[], { hitCountsByRuleId }: SectionPlan): readonly Rule[] {
  if (hitCountsByRuleId.size === 0) {
    return rules;
  }
  return rules.map((rule) => {
    const hitCount = hitCountsByRuleId.get(rule.id);
    return hitCount ? { ...rule, hits: rule.hits + hitCount } : rule;
  });
}

function toPdfRow({ date, description, hash }: HashedRow): Transaction['pdfRow'] {
  return { date, description, hash };
}

/** Maps each stored transaction that `plan` changes to its new version. */
function mergeDuplicates(
  snapshot: Snapshot,
  plan: SectionPlan,
  categorizeRow: Categorizer,
): Map<Transaction, Transaction> {
  const { format } = plan.section.origin;
  const newStatementIds = [plan.statementId];
  const replacements = new Map<Transaction, Transaction>();

  function linkStatements(stored: Transaction, statementIds: string[]): Transaction {
    const transaction = replacements.get(stored) ?? stored;
    return { ...transaction, statementIds: transaction.statementIds.concat(statementIds) };
  }

  /** The CSV's date and description win, whichever format was imported first. */
  function mergeFormats(transaction: Transaction, row: HashedRow): Transaction {
    return format === 'pdf'
      ? { ...transaction, pdfRow: toPdfRow(row) }
      : {
          ...replaceSourceRow(snapshot, transaction, row, categorizeRow),
          pdfRow: toPdfRow(transaction),
        };
  }

  for (const { source, statementIds } of plan.movedRows) {
    replacements.set(source, unlinkStatements(snapshot, source, statementIds, categorizeRow));
  }
  for (const { row, target, statementIds } of plan.movedRows) {
    replacements.set(target, mergeFormats(linkStatements(target, statementIds), row));
  }
  for (const { transaction } of plan.exactDuplicates) {
    if (transaction) {
      replacements.set(transaction, linkStatements(transaction, newStatementIds));
    }
  }
  for (const { row, transaction, storedHash } of listMergedDuplicates(plan)) {
    if (transaction) {
      const linkedRow = linkStatements(transaction, newStatementIds);
      const isSameFormat = getHashFormat(storedHash) === format;
      replacements.set(transaction, isSameFormat ? linkedRow : mergeFormats(linkedRow, row));
    }
  }
  return replacements;
}

function saveRows(
  snapshot: Snapshot,
  plan: SectionPlan,
  categorizeRow: Categorizer,
): TransactionsByMonth {
  const replacements = mergeDuplicates(snapshot, plan, categorizeRow);
  // A row that takes a CSV row's hash also takes its date, so it is removed and added again.
  const rehashedRows: Transaction[] = [];
  replacements.forEach((replacement, stored) => {
    if (replacement.hash !== stored.hash) {
      rehashedRows.push(replacement);
    }
  });
  const keptPartitions = updateTransactions(snapshot.transactionsByMonth, (stored) => {
    const replacement = replacements.get(stored) ?? stored;
    return replacement.hash === stored.hash ? replacement : null;
  });
  return addTransactions(keptPartitions, rehashedRows.concat(plan.newTransactions));
}

/** `plan` must have been computed from the rows that its account has in `snapshot`. */
export function applySectionPlan(
  snapshot: Snapshot,
  plan: SectionPlan,
  { categorizeRow, importedAt }: { categorizeRow: Categorizer; importedAt: string },
): Snapshot {
  if (plan.isAlreadyImported) {
    return snapshot;
  }
  return {
    ...snapshot,
    accounts: saveAccount(snapshot.accounts, plan),
    statements: [...snapshot.statements, createStatement(plan, importedAt)],
    transactionsByMonth: saveRows(snapshot, plan, categorizeRow),
    rules: addRuleHits(snapshot.rules, plan),
  };
}
