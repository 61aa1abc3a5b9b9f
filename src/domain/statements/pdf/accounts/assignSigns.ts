import intersection from 'lodash/intersection';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { groupByKey } from '@/utils/groupByKey';
import type { Direction } from '../../values/amountText';
import { classifyWording, getWordingSign } from '../../values/wording';
import type { CandidateRow, Figure } from '../types';

export type Sign = 1 | -1;

export interface SignConvention {
  isCard: boolean;
  /** Whether a minus marks money in, as on most card statements. */
  isInverted: boolean;
  /** -1 where an unmarked balance is the amount owed. */
  balanceSign: Sign;
  usesSections: boolean;
}

/** `layout` is a column, a marker or a section. A `guess` starts from the wording. */
export type SignSource = 'layout' | 'printed-sign' | 'guess';

interface RowSign {
  sign: Sign;
  source: SignSource;
}

const MAX_WORDING_SAMPLE_SIZE = 200;

function hasMinus({ amount }: CandidateRow): boolean {
  return amount.sign === '-';
}

function getTitle({ table }: CandidateRow): string | undefined {
  return table.section?.title;
}

function toSign(isCredit: boolean): Sign {
  return isCredit ? 1 : -1;
}

function getSectionDirection({ table }: CandidateRow, isCard: boolean): Direction | null {
  const kind = table.section?.kind;
  if (kind === 'payments') {
    return isCard ? 'credit' : 'debit';
  }
  return kind === 'debit' || kind === 'credit' ? kind : null;
}

/** Whether a card's minus is on its repayments and refunds, or else on the minority of its rows. */
function printsCreditsAsNegative(rows: readonly CandidateRow[]): boolean {
  const minusRows = rows.filter(hasMinus);
  const descriptions = minusRows
    .slice(0, MAX_WORDING_SAMPLE_SIZE)
    .map(({ description }) => description);
  const inflowLead = sumBy(descriptions, getWordingSign);
  if (minusRows.length * 2 <= rows.length) {
    // A refund is worded like the purchase, so wording counts only against a running balance.
    return inflowLead >= 0 || rows.every(({ balance }) => !balance);
  }
  return inflowLead > 0 && descriptions.map(classifyWording).includes('cardRepayment');
}

export function detectSignConvention(
  rows: readonly CandidateRow[],
  figures: readonly Figure[],
  isCard: boolean,
): SignConvention {
  const isInverted = isCard && printsCreditsAsNegative(rows);
  const closing = figures.find(({ kind }) => kind === 'closing');
  const printsAmountOwed = isInverted || (isCard && closing?.amount.sign === null);
  return { isCard, isInverted, balanceSign: printsAmountOwed ? -1 : 1, usesSections: true };
}

/** An unmarked amount has the opposite direction to the only one that the file marks. */
function findUnmarkedSign(rows: readonly CandidateRow[], isInverted: boolean): Sign | null {
  const markers = new Set(rows.flatMap(({ amount }) => amount.marker ?? []));
  if (markers.size === 1) {
    return toSign(markers.has('debit'));
  }
  if (rows.some(hasMinus)) {
    return toSign(!isInverted);
  }
  return rows.some(({ amount }) => amount.sign === '+') ? -1 : null;
}

/**
 * Signs each row by its column, else its marker, its section, its printed sign, its wording. In a
 * column or a section, a row whose minus differs from most others is a reversal.
 */
export function assignSigns(
  rows: readonly CandidateRow[],
  { isCard, isInverted, usesSections }: SignConvention,
): RowSign[] {
  const getGroupDirection = (row: CandidateRow): Direction | null =>
    row.columnDirection ??
    (usesSections && !row.amount.marker ? getSectionDirection(row, isCard) : null);
  const groups = groupByKey(rows, getGroupDirection);
  const isMinusUsual = (direction: Direction): boolean => {
    const group = groups.get(direction) ?? [];
    return group.filter(hasMinus).length * 2 > group.length;
  };
  const usualMinus = { debit: isMinusUsual('debit'), credit: isMinusUsual('credit') };
  const unmarkedSign = findUnmarkedSign(rows, isInverted);
  const usesMinus = rows.some(hasMinus);
  const mixedTitles = new Set(
    intersection(...partition(rows, hasMinus).map((group) => group.map(getTitle))),
  );

  return rows.map((row) => {
    const { marker, sign } = row.amount;
    const direction = getGroupDirection(row);
    if (direction) {
      // An account can print its withdrawals with a minus and its cheques without one.
      const isUniformSection =
        !isCard && !row.columnDirection && direction === 'debit' && !mixedTitles.has(getTitle(row));
      const isReversal = !isUniformSection && hasMinus(row) !== usualMinus[direction];
      return { sign: toSign((direction === 'credit') !== isReversal), source: 'layout' };
    }
    if (marker) {
      return { sign: toSign(marker === 'credit'), source: 'layout' };
    }
    const printedSign = sign
      ? toSign(sign === '-' ? isInverted : !(isInverted && usesMinus))
      : unmarkedSign;
    return printedSign
      ? { sign: printedSign, source: 'printed-sign' }
      : { sign: toSign(getWordingSign(row.description) > 0), source: 'guess' };
  });
}
