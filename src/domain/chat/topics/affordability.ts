import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import { convertToHome } from '@/domain/currency/convertToHome';
import { calculateEmergencyFund } from '@/domain/net-worth/calculateEmergencyFund';
import type { Headline } from '@/types/chat';
import { MONTHS_PER_YEAR } from '@/utils/dates';
import { Decimal } from '@/utils/money';
import type { ComputedAnswer } from '../facts/computedAnswer';
import { listUsableMonths, type FactContext } from '../facts/factContext';
import { buildMissingRateAnswer } from '../facts/missingData';
import {
  calculateMonthlySeries,
  calculateSeriesAverage,
  RECENT_MONTH_COUNT,
} from '../facts/monthlySeries';
import { selectAll } from '../facts/selection';
import { findFrequency } from '../question/frequency';
import { quoteText } from '../text/quoting';
import { formatFundMonths } from './emergencyFund';
import {
  buildSafeToSpendAnswer,
  describeCycleEnd,
  describeSafeAmount,
  listSafeToSpendCaveats,
  listSafeToSpendFigures,
} from './safeToSpend';

type VerdictAnswer = ComputedAnswer & { headline: Headline };

/** Adds what taking `withdrawal` from cash savings would do to the emergency fund. */
function addSavingsEffect(
  context: FactContext,
  answer: VerdictAnswer,
  withdrawal: Decimal,
  shortfallText: string,
): VerdictAnswer {
  const { snapshot, formatAmount } = context;
  const { liquidCash, fundMonths } = calculateEmergencyFund(snapshot);
  if (!liquidCash) {
    return {
      ...answer,
      caveats: [
        ...(answer.caveats ?? []),
        'Add your savings in Net Worth and I can count them too.',
      ],
    };
  }
  const cashText = formatAmount(liquidCash);
  const link = { screen: 'net-worth' } as const;
  const figures = [...answer.figures, { label: 'Cash savings', value: cashText, link }];
  const [positionSentence = '', ...otherSentences] = answer.sentences;
  if (liquidCash.lessThan(withdrawal)) {
    return {
      ...answer,
      figures,
      sentences: [
        positionSentence,
        `Your ${cashText} in cash would not cover the gap either.`,
        ...otherSentences,
      ],
    };
  }
  const monthsAfter = fundMonths?.times(liquidCash.minus(withdrawal)).dividedBy(liquidCash);
  const fundText =
    fundMonths && monthsAfter
      ? `, which would take your emergency fund from ${formatFundMonths(fundMonths)} to ${formatFundMonths(monthsAfter)}`
      : '';
  return {
    ...answer,
    headline: {
      ...answer.headline,
      title: `Only from savings: ${shortfallText} short`,
      tone: 'warning',
    },
    sentences: [
      positionSentence,
      `The gap could come from your ${cashText} in cash${fundText}.`,
      ...otherSentences,
    ],
    figures: compact([
      ...figures,
      monthsAfter && { label: 'Emergency fund after', value: formatFundMonths(monthsAfter), link },
    ]),
  };
}

function buildOneOffAnswer(
  context: FactContext,
  safeToSpend: SafeToSpend,
  cost: Decimal,
): VerdictAnswer {
  const { query, formatAmount } = context;
  const remainder = safeToSpend.amount.minus(cost);
  const [costText, remainderText] = [formatAmount(cost), formatAmount(remainder.abs())];
  const detail = describeCycleEnd(context, safeToSpend);
  const itemName = query.subjects.find(({ kind }) => kind === 'text')?.name;
  const openingText = `After spending ${costText} on ${itemName ? `the ${quoteText(itemName)}` : 'this'}`;
  const evidence = {
    figures: [
      ...listSafeToSpendFigures(context, safeToSpend),
      { label: upperFirst(itemName ?? 'This purchase'), value: formatAmount(cost.negated()) },
      {
        label: remainder.lessThan(0) ? 'Short by' : 'Left after',
        value: remainderText,
        isTotal: true,
      },
    ],
    caveats: listSafeToSpendCaveats(context, safeToSpend),
  };
  if (remainder.greaterThanOrEqualTo(0)) {
    return {
      ...evidence,
      headline: { title: `Yes, with ${remainderText} to spare`, detail, tone: 'success' },
      sentences: [
        describeSafeAmount(context, safeToSpend),
        `${openingText}, you would have ${remainderText} to spare.`,
      ],
      verdict: 'yes',
    };
  }
  const answer: VerdictAnswer = {
    ...evidence,
    headline: { title: `Not right now: ${remainderText} short`, detail, tone: 'error' },
    sentences: [
      `${openingText}, you would be ${remainderText} short.`,
      describeSafeAmount(context, safeToSpend),
    ],
    verdict: 'no',
  };
  return addSavingsEffect(context, answer, remainder.abs(), remainderText);
}

/** A recurring cost must fit a typical month's savings, as well as this pay cycle. */
function addRecurringCost(
  context: FactContext,
  firstPayment: VerdictAnswer,
  monthlyCost: Decimal,
): ComputedAnswer {
  const { formatAmount, dataRange, snapshot } = context;
  const months = listUsableMonths(context).slice(-RECENT_MONTH_COUNT);
  const savings = calculateSeriesAverage(
    calculateMonthlySeries(context, selectAll('savings', dataRange), months),
  );
  const remainder = savings.minus(monthlyCost);
  const fitsTypicalMonth = remainder.greaterThanOrEqualTo(0);
  const remainderText = `${formatAmount(remainder.abs())} a month ${fitsTypicalMonth ? 'to spare' : 'short'}`;
  const savingsText = savings.lessThan(0)
    ? `overspend by ${formatAmount(savings.abs())}`
    : `save ${formatAmount(savings)}`;
  const monthSentence = `You typically ${savingsText} a month, so after ${formatAmount(monthlyCost)} a month for this, you would ${fitsTypicalMonth ? 'have' : 'be'} ${remainderText}.`;
  const { liquidCash, averageSpend, fundMonths } = calculateEmergencyFund(snapshot);
  const monthsAfter =
    fundMonths &&
    liquidCash &&
    averageSpend &&
    Decimal.max(liquidCash, 0).dividedBy(averageSpend.amount.plus(monthlyCost));
  const fundSentence =
    monthsAfter &&
    `Your emergency fund would go from ${formatFundMonths(fundMonths)} to ${formatFundMonths(monthsAfter)}.`;
  const figures = compact([
    ...firstPayment.figures,
    { label: 'Typically saved a month', value: formatAmount(savings) },
    { label: 'Saved a month after this', value: formatAmount(remainder), isTotal: true },
    monthsAfter && { label: 'Emergency fund with this cost', value: formatFundMonths(monthsAfter) },
  ]);
  if (!fitsTypicalMonth) {
    const headline: Headline = {
      title: `No, you'd be ${remainderText}`,
      detail: 'in a typical month',
      tone: 'error',
    };
    return {
      ...firstPayment,
      headline,
      sentences: compact([monthSentence, fundSentence]),
      figures,
      verdict: 'no',
    };
  }
  const [positionSentence, ...otherSentences] = firstPayment.sentences;
  return {
    ...firstPayment,
    headline: {
      ...firstPayment.headline,
      detail: `${firstPayment.headline.detail}, then ${remainderText}`,
    },
    sentences: compact([positionSentence, monthSentence, fundSentence, ...otherSentences]),
    figures,
  };
}

export function buildAffordabilityAnswer(
  context: FactContext,
  safeToSpend: SafeToSpend,
): ComputedAnswer {
  const { query, snapshot } = context;
  if (!query.amount) {
    return buildSafeToSpendAnswer(context, safeToSpend);
  }
  const cost = convertToHome(snapshot, query.amount.value, query.amount.currency);
  if (!cost) {
    return buildMissingRateAnswer([query.amount.currency]);
  }
  const answer = buildOneOffAnswer(context, safeToSpend, cost);
  const frequency = findFrequency(query);
  return frequency
    ? addRecurringCost(
        context,
        answer,
        cost.times(frequency.countPerYear).dividedBy(MONTHS_PER_YEAR),
      )
    : answer;
}
