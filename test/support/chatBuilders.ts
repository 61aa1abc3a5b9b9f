import { computeAnswer, toAnswerFacts } from '@/domain/chat/computeAnswer';
import { buildFallbackText } from '@/domain/chat/reply/composeAnswerText';
import { buildStatement, buildTransaction, TODAY } from './builders';
import { buildNetWorthSnapshot } from './netWorthBuilders';

export const BRITISH_LOCALE = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  decimalSeparator: '.',
};

/** October and November: £3,000 of salary on each 25th, and £2,900 safe to spend until 25 December. */
export function buildChatSnapshot({ transactions = [], ...tables } = {}) {
  const pay = { merchant: 'Acme', amount: '3000.00', categoryId: 'salary' };
  return buildNetWorthSnapshot({
    transactions: [
      buildTransaction({ date: '2026-10-10', amount: '-40.00' }),
      buildTransaction({ date: '2026-10-25', ...pay }),
      buildTransaction({
        date: '2026-11-12',
        merchant: 'Pret A Manger',
        amount: '-7.45',
        categoryId: 'eating-out',
      }),
      buildTransaction({ date: '2026-11-25', ...pay }),
      buildTransaction({ date: '2026-11-28', amount: '-100.00' }),
      ...transactions,
    ],
    statements: [buildStatement({ periodStart: '2026-10-01' })],
    salary: {
      payer: 'Acme',
      accountId: 'current',
      currency: 'GBP',
      amount: '3000.00',
      cadence: 'monthly',
      lastDate: '2026-11-25',
      nextExpected: '2026-12-25',
    },
    ...tables,
  });
}

/** Returns the computed answer, with its headline as one string and its fallback text. */
export function answerQuestion(
  snapshot,
  question,
  { earlierQuestions = [], today = TODAY, locale = BRITISH_LOCALE } = {},
) {
  const answer = computeAnswer(question, earlierQuestions, { snapshot, today, locale });
  const { headline } = toAnswerFacts(answer, snapshot);
  return {
    ...answer,
    headlineText: headline ? `${headline.title} ${headline.detail}` : '',
    text: buildFallbackText(answer),
  };
}
