import isEqual from 'lodash/isEqual';
import { CATEGORY_IDS, UNCATEGORIZED_ASSIGNMENT } from '@/constants/categories';
import { getBaseCategory, isUserAssigned } from '@/domain/cash-flow/baseCategory';
import { listPatternRows } from '@/domain/cash-flow/patternRows';
import { detectSalary } from '@/domain/cash-flow/salary/detectSalary';
import { pairTransfers } from '@/domain/cash-flow/transfers/pairTransfers';
import { updateTransactions } from '@/domain/transactions/partitions';
import type { CategoryAssignment } from '@/types/categories';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getMonthOfDate } from '@/utils/dates';
import { findRecord } from '@/utils/records';

const TRANSFER: CategoryAssignment = {
  categoryId: CATEGORY_IDS.transfers,
  categorySource: 'transfer',
};
const SALARY: CategoryAssignment = { categoryId: CATEGORY_IDS.salary, categorySource: 'salary' };

function overrideCategory(row: Transaction, assignment: CategoryAssignment): Transaction {
  if (isUserAssigned(row) || row.categoryId === assignment.categoryId) {
    return row;
  }
  const { categoryId, categorySource } = getBaseCategory(row);
  return { ...row, ...assignment, baseCategory: { categoryId, categorySource } };
}

function restoreCategory(snapshot: Snapshot, { baseCategory, ...row }: Transaction): Transaction {
  if (!baseCategory || isUserAssigned(row)) {
    return row;
  }
  const isDeleted = !findRecord(snapshot.categories, baseCategory.categoryId);
  return { ...row, ...(isDeleted ? UNCATEGORIZED_ASSIGNMENT : baseCategory) };
}

function linkRow(row: Transaction, { id, date, accountId }: Transaction): Transaction {
  const current = row.transferCounterpart;
  const isLinked = current?.id === id && current.date === date && current.accountId === accountId;
  return overrideCategory(
    isLinked ? row : { ...row, transferCounterpart: { id, date, accountId } },
    TRANSFER,
  );
}

function unlinkRow(snapshot: Snapshot, transaction: Transaction): Transaction {
  const { transferCounterpart: _transferCounterpart, ...row } = transaction;
  return restoreCategory(snapshot, row);
}

/** Applies `updateRow` to `rows`, and visits only the partitions in which one of them changes. */
function updateRows(
  snapshot: Snapshot,
  rows: readonly Transaction[],
  updateRow: (row: Transaction) => Transaction,
): Snapshot {
  const replacements = new Map<Transaction, Transaction>();
  const months = new Set<string>();
  for (const row of rows) {
    const updatedRow = updateRow(row);
    if (updatedRow !== row) {
      replacements.set(row, updatedRow);
      months.add(getMonthOfDate(row.date));
    }
  }
  const transactionsByMonth = updateTransactions(
    snapshot.transactionsByMonth,
    (row) => replacements.get(row) ?? row,
    [...months],
  );
  return { ...snapshot, transactionsByMonth };
}

/** Links the rows of each transfer, and restores the rows that are no longer in one. */
export function applyTransfers(snapshot: Snapshot): Snapshot {
  const counterparts = new Map<Transaction, Transaction>();
  for (const { outflow, inflow } of pairTransfers(snapshot)) {
    counterparts.set(outflow, inflow).set(inflow, outflow);
  }
  const staleRows = listPatternRows(snapshot.transactionsByMonth).filter(
    (row) => row.transferCounterpart && !counterparts.has(row),
  );
  return updateRows(snapshot, [...counterparts.keys(), ...staleRows], (row) => {
    const counterpart = counterparts.get(row);
    return counterpart ? linkRow(row, counterpart) : unlinkRow(snapshot, row);
  });
}

/** Stores the salary, puts its rows in Salary, and restores the rows that are no longer pay. */
export function applySalary(snapshot: Snapshot): Snapshot {
  const { salary, transactions } = detectSalary(snapshot);
  const salaryRows = new Set(transactions);
  const staleRows = listPatternRows(snapshot.transactionsByMonth).filter(
    (row) => row.categorySource === 'salary' && !salaryRows.has(row),
  );
  return {
    ...updateRows(snapshot, [...transactions, ...staleRows], (row) =>
      salaryRows.has(row) ? overrideCategory(row, SALARY) : restoreCategory(snapshot, row),
    ),
    salary: isEqual(salary, snapshot.salary) ? snapshot.salary : salary,
  };
}
