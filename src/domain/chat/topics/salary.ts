import compact from 'lodash/compact';
import { CATEGORY_IDS } from '@/constants/categories';
import { getPayCycle } from '@/domain/cash-flow/payCycle';
import type { PayCadence, Salary } from '@/types/cashFlow';
import type { FigureLink, Headline } from '@/types/chat';
import type { IsoDate } from '@/types/primitives';
import { Decimal } from '@/utils/money';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildNotice } from '../facts/missingData';
import { findFrequency } from '../question/frequency';
import { hasConcept } from '../question/query';
import { quoteText } from '../text/quoting';

const PAY_CADENCES: Record<PayCadence, { phrase: string; countPerYear: number }> = {
  weekly: { phrase: 'a week', countPerYear: 52 },
  fortnightly: { phrase: 'a fortnight', countPerYear: 26 },
  semimonthly: { phrase: 'twice a month', countPerYear: 24 },
  four_weekly: { phrase: 'every four weeks', countPerYear: 13 },
  monthly: { phrase: 'a month', countPerYear: 12 },
};

const SALARY_LINK: FigureLink = {
  screen: 'transactions',
  filter: { categoryId: CATEGORY_IDS.salary },
};

/** Returns `up by £140.40`, or null when no raise is known. */
function describeRaise(
  { formatAmount }: FactContext,
  { amount, currency, lastRaise }: Salary,
): string | null {
  return lastRaise
    ? `up by ${formatAmount(new Decimal(amount).minus(lastRaise.previousAmount), currency)}`
    : null;
}

function buildHeadline(
  context: FactContext,
  salary: Salary,
  nextPayday: IsoDate,
): Omit<Headline, 'tone'> {
  const { query, today, formatAmount, formatDay } = context;
  const { phrase, countPerYear } = PAY_CADENCES[salary.cadence];
  const payText = `${formatAmount(salary.amount, salary.currency)} ${phrase}`;
  const frequency = findFrequency(query);
  if (hasConcept(query, 'raise', 'change', 'trend')) {
    const raiseText = describeRaise(context, salary);
    return {
      title: raiseText ? `Your pay went ${raiseText}` : 'No pay rise found',
      detail: `it is now ${payText}`,
    };
  }
  if (hasConcept(query, 'payday', 'when')) {
    return {
      title: `Payday ${nextPayday < today ? 'was due' : 'is'} on ${formatDay(nextPayday)}`,
      detail: `${payText}, last paid on ${formatDay(salary.lastDate)}`,
    };
  }
  if (frequency && frequency.countPerYear !== countPerYear) {
    const amount = new Decimal(salary.amount).times(countPerYear).dividedBy(frequency.countPerYear);
    return {
      title: `${formatAmount(amount, salary.currency)} ${frequency.phrase}`,
      detail: `from take-home pay of ${payText}`,
    };
  }
  return { title: payText, detail: `take-home pay from ${salary.payer}` };
}

export function buildSalaryAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, query, formatAmount, formatDay } = context;
  const { salary } = snapshot;
  if (!salary) {
    const message =
      'I spot a salary when the same payer appears in two months in a row. Import the account that you are paid into.';
    return {
      ...buildNotice('No salary found yet', 'in your statements', message),
      action: 'import',
    };
  }
  const { payer, amount, currency, cadence, lastDate, lastRaise } = salary;
  const { nextPayday } = getPayCycle(snapshot, lastDate);
  const raiseSentence =
    lastRaise && `Your pay went ${describeRaise(context, salary)} on ${formatDay(lastRaise.date)}.`;
  const sentences = [
    `Your salary from ${quoteText(payer)} is ${formatAmount(amount, currency)} ${PAY_CADENCES[cadence].phrase}.`,
    `It last arrived on ${formatDay(lastDate)}, and the next is expected on ${formatDay(nextPayday)}.`,
  ];
  return {
    headline: { ...buildHeadline(context, salary, nextPayday), tone: 'primary' },
    sentences: compact(
      hasConcept(query, 'raise', 'change', 'trend')
        ? [raiseSentence, ...sentences]
        : [...sentences, raiseSentence],
    ),
    figures: compact([
      { label: 'Salary', value: formatAmount(amount, currency), isTotal: true, link: SALARY_LINK },
      lastRaise && {
        label: `Before ${formatDay(lastRaise.date)}`,
        value: formatAmount(lastRaise.previousAmount, currency),
        link: SALARY_LINK,
      },
      { label: 'Next payday', value: formatDay(nextPayday), link: { screen: 'safe-to-spend' } },
    ]),
  };
}
