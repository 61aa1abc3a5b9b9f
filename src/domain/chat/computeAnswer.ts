import { calculateSafeToSpend, type SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import type { AnswerFacts } from '@/types/chat';
import type { Snapshot } from '@/types/store';
import { classifyTopic, type Topic } from './classifyTopic';
import type { ComputedAnswer } from './facts/computedAnswer';
import { createFactContext, type FactContext } from './facts/factContext';
import { findMissingDataAnswer } from './facts/missingData';
import { resolveSelection } from './facts/resolveSelection';
import type { Selection } from './facts/selection';
import { getDataRange } from './periods';
import { parseQuestion } from './question/parseQuestion';
import type { ChatInputs } from './question/query';
import { removeQuotes } from './text/quoting';
import { buildAffordabilityAnswer } from './topics/affordability';
import { buildAverageAnswer } from './topics/average';
import { buildBalanceAnswer } from './topics/balances';
import { buildComparisonAnswer } from './topics/comparison';
import { buildEmergencyFundAnswer } from './topics/emergencyFund';
import { buildExtremeDayAnswer } from './topics/extremeDay';
import { ADVICE_ANSWER, GREETING_ANSWER, NO_DATA_ANSWER } from './topics/fixedAnswers';
import { buildFrequentMerchantAnswer } from './topics/frequentMerchant';
import { buildDuplicatesAnswer, buildLeaksAnswer, buildPriceIncreasesAnswer } from './topics/leaks';
import { buildNetWorthAnswer } from './topics/netWorth';
import { buildOverviewAnswer } from './topics/overview';
import { buildPaymentFrequencyAnswer } from './topics/paymentFrequency';
import {
  buildLargestPaymentAnswer,
  buildPaymentDateAnswer,
  buildRefundAnswer,
} from './topics/payments';
import { buildPeriodSumAnswer } from './topics/periodSum';
import { buildRankingAnswer } from './topics/ranking';
import { buildRoastAnswer } from './topics/roast';
import { buildOutOfDateAnswer, buildSafeToSpendAnswer } from './topics/safeToSpend';
import { buildSalaryAnswer } from './topics/salary';
import { buildSavingsAnswer } from './topics/savings';
import { buildBillsAnswer, buildUpcomingChargesAnswer } from './topics/bills';
import {
  buildCancelledSubscriptionsAnswer,
  buildSubscriptionsAnswer,
  buildUnusedSubscriptionsAnswer,
} from './topics/subscriptionLists';
import { buildSubscriptionPriceAnswer } from './topics/subscriptionPrice';
import { buildTotalAnswer } from './topics/total';
import { buildTransferAnswer } from './topics/transfers';
import { buildExtremeMonthAnswer, buildTrendAnswer } from './topics/trend';

type AnswerBuilder = (context: FactContext) => ComputedAnswer;

const TOPICS_WITHOUT_TRANSACTIONS: readonly Topic[] = [
  'advice',
  'netWorth',
  'emergencyFund',
  'balance',
];

/** Calls `build` only when the question's selection has data. */
function createSelectionBuilder(
  build: (context: FactContext, selection: Selection) => ComputedAnswer,
  { defaultsToAllData = false } = {},
): AnswerBuilder {
  return (context) => {
    const selection = resolveSelection(context, defaultsToAllData ? context.dataRange : undefined);
    return findMissingDataAnswer(context, selection) ?? build(context, selection);
  };
}

/** Calls `build` only when safe to spend is current. */
function createSafeToSpendBuilder(
  build: (context: FactContext, safeToSpend: SafeToSpend) => ComputedAnswer,
): AnswerBuilder {
  return (context) => {
    const safeToSpend = calculateSafeToSpend(context.snapshot, context.today);
    if (!safeToSpend) {
      return NO_DATA_ANSWER;
    }
    return safeToSpend.isOutOfDate
      ? buildOutOfDateAnswer(context, safeToSpend)
      : build(context, safeToSpend);
  };
}

const ANSWER_BUILDERS: Record<Topic, AnswerBuilder> = {
  advice: () => ADVICE_ANSWER,
  affordability: createSafeToSpendBuilder(buildAffordabilityAnswer),
  average: createSelectionBuilder(buildAverageAnswer, { defaultsToAllData: true }),
  balance: buildBalanceAnswer,
  bills: buildBillsAnswer,
  cancelledSubscriptions: buildCancelledSubscriptionsAnswer,
  comparison: buildComparisonAnswer,
  duplicates: buildDuplicatesAnswer,
  emergencyFund: buildEmergencyFundAnswer,
  extremeDay: createSelectionBuilder(buildExtremeDayAnswer, { defaultsToAllData: true }),
  extremeMonth: createSelectionBuilder(buildExtremeMonthAnswer, { defaultsToAllData: true }),
  frequentMerchant: createSelectionBuilder(buildFrequentMerchantAnswer),
  greeting: () => GREETING_ANSWER,
  largestPayment: createSelectionBuilder(buildLargestPaymentAnswer, { defaultsToAllData: true }),
  leaks: buildLeaksAnswer,
  netWorth: buildNetWorthAnswer,
  overview: buildOverviewAnswer,
  paymentDate: createSelectionBuilder(buildPaymentDateAnswer, { defaultsToAllData: true }),
  paymentFrequency: createSelectionBuilder(buildPaymentFrequencyAnswer, {
    defaultsToAllData: true,
  }),
  periodSum: buildPeriodSumAnswer,
  priceIncreases: buildPriceIncreasesAnswer,
  ranking: createSelectionBuilder(buildRankingAnswer),
  refunds: createSelectionBuilder(buildRefundAnswer, { defaultsToAllData: true }),
  roast: buildRoastAnswer,
  safeToSpend: createSafeToSpendBuilder(buildSafeToSpendAnswer),
  salary: buildSalaryAnswer,
  savings: createSelectionBuilder(buildSavingsAnswer),
  subscriptionPrice: buildSubscriptionPriceAnswer,
  subscriptions: buildSubscriptionsAnswer,
  total: createSelectionBuilder(buildTotalAnswer),
  transfers: buildTransferAnswer,
  trend: createSelectionBuilder(buildTrendAnswer, { defaultsToAllData: true }),
  unusedSubscriptions: buildUnusedSubscriptionsAnswer,
  upcomingCharges: createSafeToSpendBuilder(buildUpcomingChargesAnswer),
};

/** `earlierQuestions` are those of the same thread, oldest first. */
export function computeAnswer(
  question: string,
  earlierQuestions: readonly string[],
  inputs: ChatInputs,
): ComputedAnswer {
  const context = createFactContext(parseQuestion(question, earlierQuestions, inputs), inputs);
  const topic = classifyTopic(context);
  const canAnswer =
    getDataRange(inputs.snapshot) !== null || TOPICS_WITHOUT_TRANSACTIONS.includes(topic);
  return canAnswer ? ANSWER_BUILDERS[topic](context) : NO_DATA_ANSWER;
}

/** Returns the part of `answer` that is stored with its message. */
export function toAnswerFacts(answer: ComputedAnswer, snapshot: Snapshot): AnswerFacts {
  const { headline, figures, chart = null, caveats = [], action = null } = answer;
  return {
    headline: headline && {
      ...headline,
      title: removeQuotes(headline.title),
      detail: removeQuotes(headline.detail),
    },
    chart,
    figures,
    caveats,
    action,
    asOfDate: getDataRange(snapshot)?.end ?? null,
  };
}
