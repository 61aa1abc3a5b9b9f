import union from 'lodash/union';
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
    fileName: origin.fileName,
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

/** A deleted row's statements also take the hash of its match, so it matches no second row. */
function pairDeletedRows(statements: readonly Statement[], plan: SectionPlan): Statement[] {
  const hashesByStoredHash = new Map(
    listMergedDuplicates(plan)
      .filter(({ transaction }) => transaction === null)
      .map(({ row, storedHash }) => [storedHash, row.hash]),
  );
  return statements.map((statement) => {
    const hashes = statement.deletedRowHashes.flatMap((hash) => hashesByStoredHash.get(hash) ?? []);
    return hashes.length > 0
      ? { ...statement, deletedRowHashes: union(statement.deletedRowHashes, hashes) }
      : statement;
  });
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
  const { format } = plan.section.origin;
  const replacements = new Map<Transaction, Transaction | null>();
  const movedRows: Transaction[] = [];
  for (const { transaction } of plan.exactDuplicates) {
    if (transaction) {
      replacements.set(transaction, linkToStatement(transaction, plan.statementId));
    }
  }
  for (const { row, transaction, storedHash } of listMergedDuplicates(plan)) {
    if (!transaction) {
      continue;
    }
    const linkedRow = linkToStatement(transaction, plan.statementId);
    if (getHashFormat(storedHash) === format) {
      replacements.set(transaction, linkedRow);
    } else if (format === 'pdf') {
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
    statements: [...pairDeletedRows(snapshot.statements, plan), createStatement(plan, importedAt)],
    transactionsByMonth: saveRows(snapshot, plan, categorizeRow),
    rules: addRuleHits(snapshot.rules, plan),
  };
}
