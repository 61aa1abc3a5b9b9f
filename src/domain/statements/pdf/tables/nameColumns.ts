import { isCurrencyText } from '../../values/currencyText';
import type { Column, TextSpan } from '../types';
import { findColumnRole, isAmountRole, isDateRole } from './columnLabels';

/** Matches a word that names an amount on its own, and else qualifies another label: `Total`. */
const NET_LABEL_PATTERN = /^(?:total|net|netto)\W{0,4}$/i;

function readRoles(labels: readonly TextSpan[]): Column[] {
  const roles = labels.map(({ text }) => findColumnRole(text));
  const lacksCredit =
    (roles.includes('debit') || roles.includes('fee')) && !roles.includes('credit');
  const hasDebit = roles.some(
    (role) => role === 'debit' || role === 'amount' || (role === 'payments' && !lacksCredit),
  );
  return labels.map((label) => {
    const role = NET_LABEL_PATTERN.test(label.text)
      ? 'amount'
      : findColumnRole(label.text, lacksCredit);
    return {
      ...label,
      role: role === 'payments' || (role === 'fee' && !hasDebit) ? 'debit' : role,
    };
  });
}

/** Gives each label the role that its words and the other labels of the header imply. */
export function nameColumns(labels: readonly TextSpan[]): Column[] {
  const columns = readRoles(labels);
  const roles = columns.map(({ role }) => role);
  const replaceRole = (index: number, role: Column['role']): Column[] =>
    columns.map((column, otherIndex) => (otherIndex === index ? { ...column, role } : column));

  if (!roles.some(isAmountRole)) {
    return columns.map((column) =>
      isCurrencyText(column.text) ? { ...column, role: 'amount' } : column,
    );
  }
  if (roles.includes('debit') && roles.includes('credit')) {
    // After a debit and a credit column, a last `Amount` is the amount in the account.
    const endsInBalance = roles.at(-1) === 'amount' && !roles.includes('balance');
    return endsInBalance ? replaceRole(roles.length - 1, 'balance') : columns;
  }
  const sideIndex = roles.findIndex((role) => role === 'debit' || role === 'credit');
  if (sideIndex === -1) {
    return columns;
  }
  if (roles.includes('amount')) {
    // In `Date  Purchases  Amount`, the section's title stands above the descriptions.
    if (roles.slice(0, sideIndex).every(isDateRole)) {
      return replaceRole(sideIndex, 'description');
    }
    const isBesideAmount = [sideIndex - 1, sideIndex + 1].some(
      (index) => roles[index] === 'amount',
    );
    return isBesideAmount ? columns : replaceRole(sideIndex, 'ignored');
  }
  // An unknown label beside the only side is the other side.
  const otherIndex = [sideIndex + 1, sideIndex - 1].find((index) => roles[index] === null);
  return otherIndex !== undefined && roles.includes('description') && roles.some(isDateRole)
    ? replaceRole(otherIndex, roles[sideIndex] === 'debit' ? 'credit' : 'debit')
    : columns;
}
