import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { isNegativeAmount } from '@/utils/money';
import { findAccountType } from '../../values/accountDetails';
import { findEntryChain } from '../accounts/entryChain';
import type { MappedTable } from '../mapping/chooseMapping';
import { joinRows } from '../table/cells';
import { isMostly, SAMPLE_ROW_COUNT } from '../table/describeColumns';
import { hasRole } from '../table/headerRoles';
import { ZERO_AMOUNT } from './createMoneyReader';
import type { CsvEntry } from './readEntries';
import { classifyWording, getWordingSign } from '../../values/wording';

export interface SignConvention {
  /** True when the file prints money leaving the user as positive. */
  isInverted: boolean;
  /** True when nothing in the file confirms the signs. */
  isAssumed: boolean;
}

/** The wording of one row is too little evidence to invert a file. */
const MIN_CONTRADICTING_ROW_COUNT = 2;

/** A file with this many distinct positive rows, and few negative ones, lists purchases. */
const MIN_PURCHASE_COUNT = 5;
const MIN_PURCHASES_PER_REPAYMENT = 3;

function listSampleTexts(entries: readonly CsvEntry[]): string[] {
  return entries.slice(0, SAMPLE_ROW_COUNT).map(({ row }) => joinRows([row]));
}

function isCardRepayment(text: string): boolean {
  return classifyWording(text) === 'cardRepayment';
}

export function areMostlyCardRepayments(entries: readonly CsvEntry[]): boolean {
  return isMostly(listSampleTexts(entries), isCardRepayment);
}

/** A current account has a card number on some rows only, and usually has a balance. */
export function hasCardHeader({ table, mapping }: MappedTable): boolean {
  const hasCardOnEveryRow = table.columns.some(
    (column) =>
      hasRole(column, 'cardNumber', 'cardholder') &&
      column.values.length === table.sampleRows.length,
  );
  return (
    findAccountType(table.preambleText) === 'credit_card' ||
    (hasCardOnEveryRow && mapping.balanceIndex === undefined)
  );
}

/** Decides what the signs of a single amount column mean when no indicator or layout says. */
export function inferSignConvention(
  entries: readonly CsvEntry[],
  mappedTable: MappedTable,
): SignConvention {
  const { table, mapping } = mappedTable;
  const [negatives, positives] = partition(
    entries.filter(({ amount }) => amount !== ZERO_AMOUNT),
    ({ amount }) => isNegativeAmount(amount),
  );
  if (negatives.length > positives.length * MIN_PURCHASES_PER_REPAYMENT) {
    return { isInverted: false, isAssumed: false };
  }
  const agreement =
    sumBy(listSampleTexts(positives), getWordingSign) -
    sumBy(listSampleTexts(negatives), getWordingSign);
  const isMostlyPositive = positives.length > negatives.length;
  const isCard = hasCardHeader(mappedTable);
  const hasRepayment = listSampleTexts(negatives).some(isCardRepayment);
  if (negatives.length > positives.length && !hasRepayment) {
    return { isInverted: false, isAssumed: agreement < 0 };
  }
  const amountColumn = table.columns[mapping.amountIndex ?? -1];
  const isDebitColumn =
    amountColumn !== undefined &&
    hasRole(amountColumn, 'debit') &&
    !hasRole(amountColumn, 'credit');
  const chain = findEntryChain(entries.slice(0, SAMPLE_ROW_COUNT));
  const isConfirmedInverted =
    (agreement < 0 && (isCard || hasRepayment)) ||
    (agreement <= 0 && isMostlyPositive && (isCard || isDebitColumn || chain?.balanceSign === -1));
  if (isConfirmedInverted || agreement > 0) {
    return { isInverted: isConfirmedInverted, isAssumed: false };
  }
  const resemblesPurchases =
    !chain &&
    positives.length >= negatives.length * MIN_PURCHASES_PER_REPAYMENT &&
    new Set(positives.map(({ row }) => row[mapping.descriptionIndexes[0] ?? -1])).size >=
      MIN_PURCHASE_COUNT;
  return {
    isInverted: resemblesPurchases || agreement <= -MIN_CONTRADICTING_ROW_COUNT,
    isAssumed: agreement < 0 || (isMostlyPositive && !chain),
  };
}
