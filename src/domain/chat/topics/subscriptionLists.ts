import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { CADENCE_WORDING } from '@/constants/cadenceWording';
import {
  calculateHomeYearlyCost,
  summarizeSubscriptions,
} from '@/domain/subscriptions/summarizeSubscriptions';
import type { AnswerChart, Figure } from '@/types/chat';
import type { Subscription } from '@/types/subscriptions';
import { MONTHS_PER_YEAR } from '@/utils/dates';
import { sumAmounts } from '@/utils/money';
import { formatCount, formatList } from '@/utils/text';
import { listRateCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildChart, DEFAULT_LIST_LENGTH } from '../facts/figures';
import { buildNotice } from '../facts/missingData';
import { describeRank, getRankIndex } from '../facts/rankings';
import { hasConcept } from '../question/query';
import { quoteText } from '../text/quoting';

export const MAX_FIGURE_COUNT = 20;
const SUBSCRIPTIONS_LINK = { screen: 'subscriptions' } as const;

/** Returns `£12.99 a month`. */
export function formatPrice(
  { formatAmount }: FactContext,
  { typicalAmount, currency, cadence }: Subscription,
): string {
  return `${formatAmount(typicalAmount, currency)} ${CADENCE_WORDING[cadence].period}`;
}

export function listSubscriptionFigures(
  context: FactContext,
  subscriptions: readonly Subscription[],
): Figure[] {
  return subscriptions.slice(0, MAX_FIGURE_COUNT).map((subscription) => ({
    label: subscription.merchant,
    value: formatPrice(context, subscription),
    link: { screen: 'subscription', id: subscription.id },
  }));
}

export function buildMonthlyCostChart(
  context: FactContext,
  subscriptions: readonly Subscription[],
): AnswerChart | null {
  const items = subscriptions.slice(0, DEFAULT_LIST_LENGTH).map((subscription) => ({
    label: subscription.merchant,
    amount: calculateHomeYearlyCost(context.snapshot, subscription).dividedBy(MONTHS_PER_YEAR),
  }));
  return buildChart(context, 'ranking', items);
}

function formatMerchants(subscriptions: readonly Subscription[]): string {
  const names = uniq(subscriptions.map(({ merchant }) => quoteText(merchant)));
  return formatList(
    names.length > DEFAULT_LIST_LENGTH
      ? [...names.slice(0, DEFAULT_LIST_LENGTH - 1), 'others']
      : names,
  );
}

function buildNoSubscriptionsAnswer(): ComputedAnswer {
  const message =
    'I spot a subscription after three regular charges, so it takes about three months of statements.';
  return buildNotice('No subscriptions found', 'in your statements', message);
}

export function buildSubscriptionsAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, query, formatAmount } = context;
  const { subscriptions, bills, monthlyTotal, yearlyTotal, monthlyBillTotal, missingCurrencies } =
    summarizeSubscriptions(snapshot);
  const isCheapestFirst = hasConcept(query, 'smallest');
  const ranking = sortBy(
    subscriptions,
    (item) => calculateHomeYearlyCost(snapshot, item).toNumber() * (isCheapestFirst ? 1 : -1),
  );
  const ranked = ranking[getRankIndex(query)];
  if (!ranked) {
    return ranking.length > 0
      ? buildNotice(
          `Only ${formatCount(ranking.length, 'subscription')}`,
          'in your statements',
          'The list is not that long.',
        )
      : buildNoSubscriptionsAnswer();
  }
  const rankText = describeRank(query, isCheapestFirst ? 'cheapest' : 'most expensive');
  const countText = formatCount(subscriptions.length, 'subscription');
  const monthlyText = `${formatAmount(monthlyTotal)} a month`;
  const yearlyText = `${formatAmount(yearlyTotal)} a year`;
  const isYearly = hasConcept(query, 'perYear');
  return {
    headline: hasConcept(query, 'largest', 'smallest')
      ? {
          title: `${ranked.merchant}: ${formatPrice(context, ranked)}`,
          detail: `your ${rankText} subscription`,
          tone: 'primary',
        }
      : {
          title: isYearly ? yearlyText : monthlyText,
          detail: `on ${countText}, or ${isYearly ? monthlyText : yearlyText}`,
          tone: 'primary',
        },
    sentences: compact([
      `You pay for ${countText}, at ${monthlyText} in all.`,
      `The ${rankText} is ${quoteText(ranked.merchant)} at ${formatPrice(context, ranked)}.`,
      `Your subscriptions come to ${yearlyText}.`,
      `They are ${formatMerchants(ranking)}.`,
      bills.length > 0 && `Your bills are separate, at ${formatAmount(monthlyBillTotal)} a month.`,
    ]),
    chart: buildMonthlyCostChart(context, ranking),
    figures: [
      ...listSubscriptionFigures(context, ranking),
      {
        label: 'Total a month',
        value: formatAmount(monthlyTotal),
        isTotal: true,
        link: SUBSCRIPTIONS_LINK,
      },
    ],
    caveats: listRateCaveats(missingCurrencies),
  };
}

/** Statements cannot show use, so this relies on the user's answers to "Still using this?". */
export function buildUnusedSubscriptionsAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, formatAmount } = context;
  const { subscriptions, unused, unanswered, missingCurrencies } = summarizeSubscriptions(snapshot);
  if (subscriptions.length === 0) {
    return buildNoSubscriptionsAnswer();
  }
  const hasUnused = unused.length > 0;
  const listed = hasUnused ? unused : unanswered;
  if (listed.length === 0) {
    const notice = buildNotice(
      'None is marked as unused',
      `of your ${formatCount(subscriptions.length, 'subscription')}`,
      'If you stop using one, mark it in Subscriptions and I will keep track of what it costs.',
    );
    return { ...notice, figures: listSubscriptionFigures(context, subscriptions) };
  }
  const yearlyText = formatAmount(
    sumAmounts(listed.map((item) => calculateHomeYearlyCost(snapshot, item))),
  );
  const checkSentence =
    unanswered.length > 0 &&
    `Statements don't show what you use, so take a look at ${formatMerchants(unanswered)}.`;
  return {
    headline: {
      title: hasUnused
        ? formatCount(listed.length, 'unused subscription')
        : `${formatCount(listed.length, 'subscription')} to check`,
      detail: `costing ${yearlyText} a year`,
      tone: 'warning',
    },
    sentences: compact(
      hasUnused
        ? [
            `You marked ${formatMerchants(unused)} as unused.`,
            `Cancelling would save ${yearlyText} a year.`,
            checkSentence,
          ]
        : [
            checkSentence,
            'Mark any that you no longer use in Subscriptions.',
            `Together they cost ${yearlyText} a year.`,
          ],
    ),
    chart: buildMonthlyCostChart(context, listed),
    figures: [
      ...listSubscriptionFigures(context, listed),
      { label: 'Total a year', value: yearlyText, isTotal: true, link: SUBSCRIPTIONS_LINK },
    ],
    caveats: listRateCaveats(missingCurrencies),
  };
}

export function buildCancelledSubscriptionsAnswer(context: FactContext): ComputedAnswer {
  const { cancelled } = summarizeSubscriptions(context.snapshot);
  const [latest] = cancelled;
  if (!latest) {
    return buildNotice(
      'Nothing cancelled',
      'in your statements',
      'No subscription has stopped, and you have marked none as cancelled.',
    );
  }
  return {
    headline: {
      title: `${formatCount(cancelled.length, 'subscription')} cancelled`,
      detail: `most recently ${latest.merchant}, at ${formatPrice(context, latest)}`,
      tone: 'primary',
    },
    sentences: [
      `You stopped paying for ${formatMerchants(cancelled)}.`,
      `${quoteText(latest.merchant)} last charged you on ${context.formatDay(latest.lastDate)}.`,
    ],
    figures: listSubscriptionFigures(context, cancelled),
  };
}
