import type { Categorizer } from '@/domain/statements/import/Categorizer';
import { addTransactions, updateTransactions } from '@/domain/transactions/partitions';
import type { Account, Statement } from '@/types/accounts';
import type { Rule } from '@/types/categories';
import type { DuplicateRow, HashedRow, SectionPlan } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import type { Transaction, TransactionsByMonth } from '@/types/transactions';
import { updateRecord } from '@/utils/records';
import { replaceSourceRow } from './replaceSourceRow';

function listMergedDuplicates({
  crossFormatDuplicates,
  forcedHashes,
}: SectionPlan): DuplicateRow[] {
  return crossFormatDuplicates.filter(({ row }) => !forcedHashes.has(row.hash));
}

function createStatement(plan: SectionPlan, importedAt: string): Statement {
  const { origin, period, printedPeriod, closingBalance, rows } = plan.section;
  const deletedRowHashes = plan.exactDuplicates
    .concat(listMergedDuplicates(plan))
    .filter(({ transaction }) => transaction === null)
    .flatMap(({ row, storedHash }) => [row.hash, storedHash]);
  return {
    id: plan.statementId,
    accountId: plan.account.id,
    fileName: origin.fileName,
    format: origin.format,
    bankId: origin.bankProfile?.bankId ?? null,
    layoutKey: origin.layoutKey,
    periodStart: period.start,
    periodEnd: period.end,
    hasPrintedPeriod: printedPeriod !== null,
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

function linkToStatement(transaction: Transaction, statementId: string): Transaction {
  return { ...transaction, statementIds: transaction.statementIds.concat(statementId) };
}

/** The CSV's date and description win, whichever format was imported first. */
function saveRows(
  snapshot: Snapshot,
  plan: SectionPlan,
  categorizeRow: Categorizer,
): TransactionsByMonth {
  const replacements = new Map<Transaction, Transaction | null>();
  const movedRows: Transaction[] = [];
  for (const { transaction } of plan.exactDuplicates) {
    if (transaction) {
      replacements.set(transaction, linkToStatement(transaction, plan.statementId));
    }
  }
  for (const { row, transaction } of listMergedDuplicates(plan)) {
    if (!transaction) {
      continue;
    }
    const linkedRow = linkToStatement(transaction, plan.statementId);
    if (plan.section.origin.format === 'pdf') {
      replacements.set(transaction, { ...linkedRow, pdfRow: toPdfRow(row) });
    } else {
      // Removed and added again, because the CSV's date may be in another partition.
      const csvRow = replaceSourceRow(snapshot, linkedRow, row, categorizeRow);
      replacements.set(transaction, null);
      movedRows.push({ ...csvRow, pdfRow: toPdfRow(transaction) });
    }
  }
  const keptPartitions = updateTransactions(snapshot.transactionsByMonth, (transaction) => {
    const replacement = replacements.get(transaction);
    return replacement === undefined ? transaction : replacement;
  });
  return addTransactions(keptPartitions, movedRows.concat(plan.newTransactions));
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
