import partition from 'lodash/partition';
import { CATEGORY_IDS } from '@/constants/categories';
import genericBankWords from '@/data/cash-flow/genericBankWords.json';
import { hasTransferWording } from '@/domain/categorization/descriptionWording';
import type { Account } from '@/types/accounts';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { memoizeByIdentity } from '@/utils/memoize';
import { getRecord } from '@/utils/records';
import { getBaseCategory, getBaseKind } from '../baseCategory';
import { hasPhrase, listWords } from '../descriptionPhrases';
import { hasSharedName } from './sharedName';

export interface TransferPair {
  outflow: Transaction;
  inflow: Transaction;
}

export interface TransferCandidate extends TransferPair {
  /** Ranks the candidates that compete for a row. Zero when neither description supports it. */
  score: number;
  /** How many of the two descriptions support it. */
  supportingRowCount: number;
  /** How many of the two rows are recognised as something else, such as a purchase or pay. */
  recognizedRowCount: number;
  /** The descriptions are enough to pair the rows without asking. */
  isSupported: boolean;
}

type EvidenceTables = Pick<Snapshot, 'accounts' | 'categories'>;

const EVIDENCE_SCORES = {
  none: 0,
  wording: 1,
  ownAccountWording: 2,
  holderName: 2,
  bankName: 3,
  accountNumber: 4,
};

/** A shorter name, such as the `us` of `US Bank`, needs its generic words to be distinctive. */
const MIN_BANK_NAME_LENGTH = 3;

/** Matches a number that is long enough to end an account number: `00005678`. */
const ACCOUNT_NUMBER_PATTERN = /\d{4,}/g;

/** Matches where a qualifier follows a bank's name: `Marcus| by Goldman Sachs`, `ING| (Spain)`. */
const BANK_QUALIFIER_PATTERN = / by | \(/;

const getBankPhrase = memoizeByIdentity(({ bankName }: Account): string => {
  const words = listWords(bankName?.split(BANK_QUALIFIER_PATTERN)[0] ?? '');
  const shortName = words.filter((word) => !genericBankWords.includes(word)).join(' ');
  return shortName.length >= MIN_BANK_NAME_LENGTH ? shortName : words.join(' ');
});

const readDescription = memoizeByIdentity(({ description }: Transaction) => ({
  hasWording: hasTransferWording(description),
  numbers: [...(description.match(ACCOUNT_NUMBER_PATTERN) ?? [])],
}));

function scoreRow(tables: EvidenceTables, row: Transaction, otherAccount: Account): number {
  const { hasWording, numbers } = readDescription(row);
  const { lastFourDigits, type } = otherAccount;
  if (lastFourDigits && numbers.some((number) => number.endsWith(lastFourDigits))) {
    return EVIDENCE_SCORES.accountNumber;
  }
  const bankPhrase = getBankPhrase(otherAccount);
  if (bankPhrase !== '' && hasPhrase(row, bankPhrase)) {
    return EVIDENCE_SCORES.bankName;
  }
  const isCardRepayment =
    type === 'credit_card' && getBaseCategory(row).categoryId === CATEGORY_IDS.debtRepayments;
  if (isCardRepayment || getBaseKind(tables, row) === 'transfer') {
    return EVIDENCE_SCORES.ownAccountWording;
  }
  return hasWording ? EVIDENCE_SCORES.wording : EVIDENCE_SCORES.none;
}

/** True when a keyword identified `row` as something other than a transfer or a repayment. */
export function isRecognized(tables: EvidenceTables, row: Transaction): boolean {
  const { categoryId, categorySource } = getBaseCategory(row);
  return (
    categorySource === 'keyword' &&
    categoryId !== CATEGORY_IDS.debtRepayments &&
    getBaseKind(tables, row) !== 'transfer'
  );
}

/**
 * "Transfer to" a person can coincide with a shop's refund, and a move to savings with a card
 * purchase or with pay, so a recognised row needs stronger evidence from the other description.
 */
function getRequiredScore(row: Transaction, { type }: Account): number {
  return type === 'credit_card' || getBaseCategory(row).categoryId === CATEGORY_IDS.salary
    ? EVIDENCE_SCORES.bankName
    : EVIDENCE_SCORES.ownAccountWording;
}

/** A purchase and its refund also share a name, so cards and refunds are ruled out. */
function namesAccountHolder(tables: EvidenceTables, { outflow, inflow }: TransferPair): boolean {
  return (
    getRecord(tables.accounts, outflow.accountId).type !== 'credit_card' &&
    getBaseKind(tables, inflow) !== 'expense' &&
    hasSharedName(outflow, inflow)
  );
}

function assessWording(
  tables: EvidenceTables,
  { outflow, inflow }: TransferPair,
): TransferCandidate {
  const source = getRecord(tables.accounts, outflow.accountId);
  const target = getRecord(tables.accounts, inflow.accountId);
  const outflowSide = { row: outflow, account: source, score: scoreRow(tables, outflow, target) };
  const inflowSide = { row: inflow, account: target, score: scoreRow(tables, inflow, source) };
  const score = outflowSide.score + inflowSide.score;
  const [supportingSides, otherSides] = partition(
    [outflowSide, inflowSide],
    (side) => side.score > 0,
  );
  const recognizedSides = otherSides.filter(({ row }) => isRecognized(tables, row));
  return {
    outflow,
    inflow,
    score,
    supportingRowCount: supportingSides.length,
    recognizedRowCount: recognizedSides.length,
    isSupported:
      score > 0 &&
      recognizedSides.every(({ row, account }) => score >= getRequiredScore(row, account)),
  };
}

export function assessTransfer(tables: EvidenceTables, pair: TransferPair): TransferCandidate {
  const candidate = assessWording(tables, pair);
  if (candidate.isSupported || !namesAccountHolder(tables, pair)) {
    return candidate;
  }
  return {
    ...pair,
    score: candidate.score + EVIDENCE_SCORES.holderName,
    supportingRowCount: 2,
    recognizedRowCount: 0,
    isSupported: true,
  };
}
