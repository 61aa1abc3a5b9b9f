import interestPhrases from '@/data/cash-flow/interestPhrases.json';
import type { AccountType, StatementFormat } from '@/types/accounts';
import type { ParsedAccount } from '@/types/parsedStatement';
import { isNegativeAmount } from '@/utils/money';
import { containsPhrase, normalizePhrase } from '../values/words';

const SAMPLE_ROW_COUNT = 50;
const MIN_INTEREST_ROW_COUNT = 2;

/** A current account that pays interest has far more other rows. */
const MIN_INTEREST_ROW_RATIO = 0.25;

function isInterestText(description: string): boolean {
  const text = normalizePhrase(description);
  return interestPhrases.some((phrase) => containsPhrase(text, phrase));
}

function hasFrequentInterest(rows: ParsedAccount['rows']): boolean {
  const sample = rows.slice(-SAMPLE_ROW_COUNT);
  const interestRowCount = sample.filter(
    ({ amount, description }) => !isNegativeAmount(amount) && isInterestText(description),
  ).length;
  return (
    interestRowCount >= Math.max(MIN_INTEREST_ROW_COUNT, sample.length * MIN_INTEREST_ROW_RATIO)
  );
}

/** A bank exports a savings account in the CSV layout of its current accounts, with no label. */
export function inferAccountType(
  { accountType, rows }: ParsedAccount,
  format: StatementFormat,
): AccountType | null {
  const canBeSavings = accountType === null || (accountType === 'current' && format === 'csv');
  return canBeSavings && hasFrequentInterest(rows) ? 'savings' : accountType;
}
