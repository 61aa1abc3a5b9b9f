import partition from 'lodash/partition';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { isNegativeAmount } from '@/utils/money';
import { toThousandths } from '../../balanceChain';
import { findAccountType } from '../../values/accountDetails';
import {
  classifyWording,
  getWordingSign,
  hasNonPurchaseWord,
  hasPaymentWord,
} from '../../values/wording';
import { findEntryChain } from '../accounts/entryChain';
import { hasCardHeader } from '../accounts/identifyAccount';
import type { MappedTable } from '../mapping/chooseMapping';
import { hasIbanColumn } from '../mapping/optionalColumns';
import {
  DECISIVE_WORDING_SCORE,
  MIN_OUTFLOWS_PER_INFLOW,
  MIN_PURCHASE_COUNT,
} from '../signThresholds';
import { getCell } from '../table/cells';
import { isMostly, SAMPLE_ROW_COUNT } from '../table/describeColumns';
import { hasRole } from '../table/headerRoles';
import { ZERO_AMOUNT } from './createMoneyReader';
import { listSampleTexts, type CsvEntry } from './readEntries';

export interface SignConvention {
  /** True when the file prints money leaving the user as positive. */
  isInverted: boolean;
  /** True when nothing in the file confirms the signs. */
  isAssumed: boolean;
}

interface SignEvidence {
  positiveCount: number;
  negativeCount: number;
  /** The positive rows worded as inflows, minus those worded as outflows. */
  positiveWordingScore: number;
  /** The rows whose wording agrees with their printed sign, minus those where it disagrees. */
  wordingScore: number;
  hasNegativeRepayment: boolean;
  /** True when every negative row mentions a payment, as the repayments of a card do. */
  hasOnlyNegativePayments: boolean;
  /** True when every negative row is worded as an inflow, such as a refund. */
  hasOnlyNegativeInflows: boolean;
  /** Null unless a running balance follows the amounts. -1 when it moves against them. */
  balanceSign: 1 | -1 | null;
  /** True when the header is that of a card, or names the amount column as a debit. */
  hasOutflowHeader: boolean;
  hasManyPositiveMerchants: boolean;
  hasOnlyPositivePurchases: boolean;
  /** An IBAN column belongs to a bank account, not to a card. */
  hasIban: boolean;
}

export const CONFIRMED_AS_PRINTED: SignConvention = { isInverted: false, isAssumed: false };

/** Deposits are often multiples of 5, and prices seldom are. */
const ROUND_AMOUNT_THOUSANDTHS = 5000;

function hasDebitHeader({ table, mapping }: MappedTable): boolean {
  const column = table.columns[mapping.amountIndex ?? -1];
  return column !== undefined && hasRole(column, 'debit') && !hasRole(column, 'credit');
}

function findBalanceSign(entries: readonly CsvEntry[]): SignEvidence['balanceSign'] {
  const chain = findEntryChain(entries.slice(0, SAMPLE_ROW_COUNT));
  return chain && chain.breakCount * 2 <= chain.stepCount ? chain.balanceSign : null;
}

function countDescriptions(entries: readonly CsvEntry[], { mapping }: MappedTable): number {
  return new Set(entries.map(({ row }) => getCell(row, mapping.descriptionIndexes[0]))).size;
}

/** Whether nothing in the preamble, the wording or the amounts suggests deposits. */
function resemblePurchases(entries: readonly CsvEntry[], { table }: MappedTable): boolean {
  return (
    findAccountType(table.preambleText) === null &&
    listSampleTexts(entries).every(
      (text) => getWordingSign(text) <= 0 && !hasNonPurchaseWord(text),
    ) &&
    isMostly(
      entries.slice(0, SAMPLE_ROW_COUNT),
      ({ amount }) => toThousandths(amount) % ROUND_AMOUNT_THOUSANDTHS !== 0,
    )
  );
}

/** Whether the positive rows are worded as purchases, and the negative ones as received payments. */
function hasCardWordingOnBothSides(evidence: SignEvidence): boolean {
  const { wordingScore, positiveWordingScore, hasOnlyNegativePayments } = evidence;
  return hasOnlyNegativePayments && positiveWordingScore < 0 && wordingScore < positiveWordingScore;
}

function confirmsInvertedSigns(evidence: SignEvidence): boolean {
  const { wordingScore, hasOutflowHeader } = evidence;
  if (wordingScore < 0 && (hasOutflowHeader || evidence.hasNegativeRepayment)) {
    return true;
  }
  const isMostlyPositive = evidence.positiveCount > evidence.negativeCount;
  return (
    wordingScore <= 0 &&
    isMostlyPositive &&
    (hasOutflowHeader || evidence.balanceSign === -1 || hasCardWordingOnBothSides(evidence))
  );
}

function resemblesCardStatement(evidence: SignEvidence): boolean {
  const { positiveCount, negativeCount } = evidence;
  const hasManyPurchases =
    evidence.hasManyPositiveMerchants &&
    evidence.positiveWordingScore <= 0 &&
    positiveCount >= negativeCount * MIN_OUTFLOWS_PER_INFLOW;
  const hasNegativeRefunds = evidence.hasOnlyNegativeInflows && positiveCount > negativeCount;
  const hasCardWording =
    evidence.wordingScore < 0 && (evidence.hasOnlyNegativePayments || hasNegativeRefunds);
  const hasOnlyPurchases = evidence.hasOnlyPositivePurchases && !evidence.hasIban;
  return evidence.balanceSign === null && (hasManyPurchases || hasOnlyPurchases || hasCardWording);
}

function confirmsPrintedSigns(evidence: SignEvidence): boolean {
  const { wordingScore, positiveWordingScore } = evidence;
  const isSignedBankAccount = evidence.hasIban && !evidence.hasOnlyNegativePayments;
  if (evidence.balanceSign !== null || isSignedBankAccount) {
    return wordingScore >= 0;
  }
  const score = evidence.hasOnlyNegativePayments
    ? Math.min(positiveWordingScore, wordingScore)
    : wordingScore;
  return score >= DECISIVE_WORDING_SCORE || (score > 0 && score * 2 >= evidence.positiveCount);
}

function chooseFromEvidence(evidence: SignEvidence): SignConvention {
  const { wordingScore } = evidence;
  if (evidence.negativeCount > evidence.positiveCount && !evidence.hasNegativeRepayment) {
    const mayBeCard = evidence.hasOnlyNegativePayments && evidence.balanceSign === null;
    return { isInverted: false, isAssumed: wordingScore < 0 || (wordingScore === 0 && mayBeCard) };
  }
  if (confirmsInvertedSigns(evidence)) {
    return { isInverted: true, isAssumed: false };
  }
  if (wordingScore <= -DECISIVE_WORDING_SCORE || resemblesCardStatement(evidence)) {
    return { isInverted: true, isAssumed: true };
  }
  return { isInverted: false, isAssumed: !confirmsPrintedSigns(evidence) };
}

/** Decides what the signs of a single amount column mean when no indicator or layout says. */
export function inferSignConvention(
  entries: readonly CsvEntry[],
  mappedTable: MappedTable,
): SignConvention {
  const [negatives, positives] = partition(
    entries.filter(({ amount }) => amount !== ZERO_AMOUNT),
    ({ amount }) => isNegativeAmount(amount),
  );
  const negativeTexts = listSampleTexts(negatives);
  const hasOnlyNegativePayments = negativeTexts.every(hasPaymentWord);
  if (negatives.length > positives.length * MIN_OUTFLOWS_PER_INFLOW && !hasOnlyNegativePayments) {
    return CONFIRMED_AS_PRINTED;
  }
  const negativeSigns = negativeTexts.map(getWordingSign);
  const negativeInflowTexts = negativeTexts.filter((_text, index) => negativeSigns[index] === 1);
  const positiveWordingScore = sumBy(listSampleTexts(positives), getWordingSign);
  return chooseFromEvidence({
    positiveCount: positives.length,
    negativeCount: negatives.length,
    positiveWordingScore,
    wordingScore: positiveWordingScore - sum(negativeSigns),
    hasNegativeRepayment: negativeInflowTexts.some(
      (text) => classifyWording(text) === 'cardRepayment',
    ),
    hasOnlyNegativePayments,
    hasOnlyNegativeInflows: negativeInflowTexts.length === negativeTexts.length,
    balanceSign: findBalanceSign(entries),
    hasOutflowHeader: hasCardHeader(mappedTable) || hasDebitHeader(mappedTable),
    hasManyPositiveMerchants: countDescriptions(positives, mappedTable) >= MIN_PURCHASE_COUNT,
    hasOnlyPositivePurchases: negatives.length === 0 && resemblePurchases(positives, mappedTable),
    hasIban: hasIbanColumn(mappedTable.table),
  });
}
