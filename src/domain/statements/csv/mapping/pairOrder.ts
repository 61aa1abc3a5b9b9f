import sumBy from 'lodash/sumBy';
import { findBalanceChain, traceChain, type BalanceChain } from '../../balanceChain';
import { getWordingSign, isRepaymentWording } from '../../values/wording';
import type { CsvTable } from '../readCsvTable';
import {
  DECISIVE_WORDING_SCORE,
  MIN_OUTFLOWS_PER_INFLOW,
  MIN_PURCHASE_COUNT,
} from '../signThresholds';
import { joinRows } from '../table/cells';
import { isMostly } from '../table/describeColumns';
import { inferRowOrder } from './dateColumns';

interface PairOrder {
  isDebitFirst: boolean;
  /** True when neither the wording nor a balance confirms the order. */
  isAssumed: boolean;
}

function isCardStatement(debitTexts: readonly string[], creditTexts: readonly string[]): boolean {
  return (
    debitTexts.length > creditTexts.length &&
    isMostly(creditTexts, isRepaymentWording) &&
    sumBy(debitTexts, getWordingSign) <= 0
  );
}

/** Equal credits fit the balance as equal debits in reverse do, so the dates must set the order. */
function findChainInDateOrder(
  table: CsvTable,
  amounts: readonly number[],
  balances: readonly (number | null)[],
): BalanceChain | null {
  const rowOrder = inferRowOrder(table);
  const isReversed = rowOrder === 'newest-first';
  const invertedChain = traceChain(amounts, balances, {
    isReversed,
    balanceSign: -1,
    isBeforeRow: false,
  });
  return rowOrder && invertedChain?.breakCount === 0
    ? invertedChain
    : findBalanceChain(amounts, balances, isReversed);
}

/**
 * Decides which of two unnamed columns holds the debits. `amounts` is negative for the rows of the
 * first column. The balance counts late, because that of a card rises with its debits.
 */
export function inferPairOrder(
  table: CsvTable,
  amounts: readonly number[],
  balances: readonly (number | null)[],
): PairOrder {
  const listTexts = (sign: number): string[] =>
    table.sampleRows
      .filter((_, index) => Math.sign(amounts[index] ?? 0) === sign)
      .map((row) => joinRows([row]));
  const firstTexts = listTexts(-1);
  const secondTexts = listTexts(1);
  if (isCardStatement(firstTexts, secondTexts)) {
    return { isDebitFirst: true, isAssumed: false };
  }
  if (isCardStatement(secondTexts, firstTexts)) {
    return { isDebitFirst: false, isAssumed: false };
  }
  const wordingScore = sumBy(secondTexts, getWordingSign) - sumBy(firstTexts, getWordingSign);
  if (Math.abs(wordingScore) >= DECISIVE_WORDING_SCORE) {
    return { isDebitFirst: wordingScore > 0, isAssumed: false };
  }
  const minPurchaseCount = Math.max(
    MIN_PURCHASE_COUNT,
    secondTexts.length * MIN_OUTFLOWS_PER_INFLOW,
  );
  // Equal amounts count once, because they are typical of deposits to a savings account.
  const firstAmounts = new Set(amounts.filter((amount) => amount < 0));
  if (firstAmounts.size >= minPurchaseCount && wordingScore >= 0) {
    return { isDebitFirst: true, isAssumed: wordingScore === 0 };
  }
  const chain = findChainInDateOrder(table, amounts, balances);
  if (chain) {
    return { isDebitFirst: chain.balanceSign === 1 && !chain.isBeforeRow, isAssumed: false };
  }
  if (wordingScore !== 0) {
    return { isDebitFirst: wordingScore > 0, isAssumed: false };
  }
  return { isDebitFirst: firstTexts.length >= secondTexts.length, isAssumed: true };
}
