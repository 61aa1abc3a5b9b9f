import sortBy from 'lodash/sortBy';
import type { SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import {
  calculateHomeYearlyCost,
  summarizeSubscriptions,
} from '@/domain/subscriptions/summarizeSubscriptions';
import type { Figure } from '@/types/chat';
import { formatCount } from '@/utils/text';
import { listRateCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildNotice } from '../facts/missingData';
import { quoteText } from '../text/quoting';
import { describeCycleEnd, listSafeToSpendCaveats } from './safeToSpend';
import {
  buildMonthlyCostChart,
  formatPrice,
  listSubscriptionFigures,
  MAX_FIGURE_COUNT,
} from './subscriptionLists';

export function buildBillsAnswer(context: FactContext): ComputedAnswer {
  const { snapshot, formatAmount } = context;
  const { bills, monthlyBillTotal, missingCurrencies } = summarizeSubscriptions(snapshot);
  const ranking = sortBy(bills, (bill) => -calculateHomeYearlyCost(snapshot, bill).toNumber());
  const [largest] = ranking;
  if (!largest) {
    return buildNotice(
      'No regular bills found',
      'in your statements',
      'I spot a bill after three monthly charges.',
    );
  }
  const totalText = formatAmount(monthlyBillTotal);
  const countText = formatCount(bills.length, 'regular bill');
  return {
    headline: { title: `${totalText} a month`, detail: `on ${countText}`, tone: 'primary' },
    sentences: [
      `You have ${countText}, at ${totalText} a month in all.`,
      `The largest is ${quoteText(largest.merchant)} at ${formatPrice(context, largest)}.`,
    ],
    chart: buildMonthlyCostChart(context, ranking),
    figures: [
      ...listSubscriptionFigures(context, ranking),
      {
        label: 'Bills a month',
        value: totalText,
        isTotal: true,
        link: { screen: 'subscriptions' },
      },
    ],
    caveats: listRateCaveats(missingCurrencies),
  };
}

export function buildUpcomingChargesAnswer(
  context: FactContext,
  safeToSpend: SafeToSpend,
): ComputedAnswer {
  const { formatAmount, formatDay } = context;
  const { upcomingCharges, upcomingTotal } = safeToSpend;
  const detail = describeCycleEnd(context, safeToSpend);
  const [next] = upcomingCharges;
  if (!next) {
    return buildNotice(
      'Nothing more is due',
      detail,
      'No bill or subscription is expected in the rest of this pay cycle.',
    );
  }
  const { merchant, typicalAmount, currency } = next.subscription;
  return {
    headline: { title: `${formatAmount(upcomingTotal)} is still due`, detail, tone: 'primary' },
    sentences: [
      `You have ${formatCount(upcomingCharges.length, 'payment')} to come, worth ${formatAmount(upcomingTotal)}.`,
      `The first is ${formatAmount(typicalAmount, currency)} to ${quoteText(merchant)} on ${formatDay(next.date)}.`,
    ],
    figures: [
      ...upcomingCharges.slice(0, MAX_FIGURE_COUNT).map(({ subscription, date }): Figure => ({
        label: `${subscription.merchant}, ${formatDay(date)}`,
        value: formatAmount(subscription.typicalAmount, subscription.currency),
        link: { screen: 'subscription', id: subscription.id },
      })),
      {
        label: 'Due before payday',
        value: formatAmount(upcomingTotal),
        isTotal: true,
        link: { screen: 'safe-to-spend' },
      },
    ],
    caveats: listSafeToSpendCaveats(context, safeToSpend),
  };
}
