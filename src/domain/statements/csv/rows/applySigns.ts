import type { DecimalString } from '@/types/primitives';
import { isNegativeAmount, negateAmount } from '@/utils/money';
import { isNewestFirst, toThousandths } from '../../balanceChain';
import type { Direction } from '../../values/amountText';
import { findExactIndicator, getWordingSign } from '../../values/wording';
import type { MappedTable } from '../mapping/chooseMapping';
import { getCell, joinRows } from '../table/cells';
import { SAMPLE_ROW_COUNT } from '../table/describeColumns';
import { listSampleTexts, type CsvEntry } from './readEntries';
import { CONFIRMED_AS_PRINTED, inferSignConvention, type SignConvention } from './signConvention';

/** The share of rows that must agree for their indicators or balances to decide the signs. */
const MIN_AGREEMENT_RATIO = 0.9;

function negateEntries(entries: readonly CsvEntry[]): void {
  entries.forEach((entry) => {
    entry.amount = negateAmount(entry.amount);
  });
}

function inferDirectionFromWording({ row }: CsvEntry): Direction {
  return getWordingSign(joinRows([row])) > 0 ? 'credit' : 'debit';
}

/** Sets each direction from the change in the balance, if that explains the unsigned amounts. */
function setDirectionsFromBalances(
  entries: readonly CsvEntry[],
  openingBalance: DecimalString | null,
): void {
  const oldestFirst = isNewestFirst(entries) ? [...entries].reverse() : entries;
  const directions = oldestFirst.map(({ amount, balance }, index): Direction | null => {
    const previousBalance = index === 0 ? openingBalance : oldestFirst[index - 1]?.balance;
    const change =
      balance && previousBalance ? toThousandths(balance) - toThousandths(previousBalance) : NaN;
    if (Math.abs(change) !== toThousandths(amount)) {
      return null;
    }
    return change < 0 ? 'debit' : 'credit';
  });
  const explainedCount = directions.filter(Boolean).length;
  if (
    directions.includes('debit') &&
    explainedCount >= (entries.length - 1) * MIN_AGREEMENT_RATIO
  ) {
    oldestFirst.forEach((entry, index) => {
      entry.direction = directions[index] ?? null;
    });
  }
}

/** Negates the debits. Returns whether any row's direction is inferred from its wording. */
function applyDirections(
  entries: readonly CsvEntry[],
  defaultDirection: Direction | null,
): boolean {
  negateEntries(
    entries.filter(
      (entry) =>
        (entry.direction ?? defaultDirection ?? inferDirectionFromWording(entry)) === 'debit',
    ),
  );
  return defaultDirection === null && entries.some(({ direction }) => direction === null);
}

/** Some files mark one direction only, such as `CR` on a card, and leave the other blank. */
function findUnmarkedDirection(
  entries: readonly CsvEntry[],
  indicatorIndex = -1,
): Direction | null {
  const directions = new Set(entries.map(({ direction }) => direction));
  const hasUnknownIndicator = entries.some(
    ({ direction, row }) => !direction && row[indicatorIndex],
  );
  if (hasUnknownIndicator || (directions.has('debit') && directions.has('credit'))) {
    return null;
  }
  return directions.has('credit') ? 'debit' : 'credit';
}

/** Returns the convention that the indicators of `markedEntries` agree on, else null. */
function findMarkedConvention(markedEntries: readonly CsvEntry[]): SignConvention | null {
  const opposedCount = markedEntries.filter(
    ({ amount, direction }) => isNegativeAmount(amount) !== (direction === 'debit'),
  ).length;
  const isUnanimous =
    markedEntries.some(({ direction }) => direction === 'debit') &&
    Math.max(opposedCount, markedEntries.length - opposedCount) >=
      markedEntries.length * MIN_AGREEMENT_RATIO;
  return isUnanimous
    ? { isInverted: opposedCount * 2 > markedEntries.length, isAssumed: false }
    : null;
}

function chooseConvention(entries: readonly CsvEntry[], mappedTable: MappedTable): SignConvention {
  const { layout, mapping } = mappedTable;
  // A type that only contains a direction, such as `Top-up by debit card`, cannot overrule a sign.
  const markedEntries = entries
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(
      ({ row, direction }) => direction && findExactIndicator(getCell(row, mapping.indicatorIndex)),
    );
  const markedConvention = findMarkedConvention(markedEntries);
  if (!layout) {
    return markedConvention ?? inferSignConvention(entries, mappedTable);
  }
  // Indicators of one direction can all be on reversals, so they do not overrule a layout.
  const hasMarkedCredit = markedEntries.some(({ direction }) => direction === 'credit');
  return markedConvention && hasMarkedCredit
    ? markedConvention
    : { isInverted: layout.hasPositivePurchases ?? false, isAssumed: false };
}

/** Whether all-positive rows include both income and spending, so that no one sign is right. */
function hasMixedWording(entries: readonly CsvEntry[]): boolean {
  const signs = listSampleTexts(entries).map(getWordingSign);
  return signs.includes(1) && signs.includes(-1);
}

/** Updates each entry's amount so that money leaving the user is negative. */
export function applySigns(
  entries: readonly CsvEntry[],
  mappedTable: MappedTable,
  openingBalance: DecimalString | null,
): SignConvention {
  const { amountIndex, indicatorIndex } = mappedTable.mapping;
  if (amountIndex === undefined) {
    return CONFIRMED_AS_PRINTED;
  }
  const negativeCount = entries.filter(({ amount }) => isNegativeAmount(amount)).length;
  const listPositive = (direction: Direction): CsvEntry[] =>
    entries.filter((entry) => entry.direction === direction && !isNegativeAmount(entry.amount));
  const [debitCount, creditCount] = [listPositive('debit').length, listPositive('credit').length];
  // A few negative amounts among unsigned debits and credits are reversals.
  const isUnsigned =
    negativeCount === 0
      ? debitCount + creditCount > 0
      : Math.min(debitCount, creditCount) > negativeCount;
  if (isUnsigned) {
    const isInferred = applyDirections(entries, findUnmarkedDirection(entries, indicatorIndex));
    return { isInverted: false, isAssumed: isInferred || negativeCount > 0 };
  }
  const mayBeUnsigned = negativeCount === 0 && !mappedTable.layout;
  if (mayBeUnsigned) {
    setDirectionsFromBalances(entries, openingBalance);
    if (entries.some(({ direction }) => direction)) {
      return { isInverted: false, isAssumed: applyDirections(entries, null) };
    }
  }
  const { isInverted, isAssumed } = chooseConvention(entries, mappedTable);
  if (isInverted) {
    negateEntries(entries);
  } else if (indicatorIndex === undefined && debitCount > 0) {
    // Among signed amounts, a `DR` marker replaces the minus sign.
    negateEntries(listPositive('debit'));
  }
  return { isInverted, isAssumed: isAssumed || (mayBeUnsigned && hasMixedWording(entries)) };
}
