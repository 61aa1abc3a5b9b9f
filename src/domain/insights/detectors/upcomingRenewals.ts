import { isActive } from '@/domain/subscriptions/status';
import type { Insight } from '@/types/insights';
import { countDaysBetween } from '@/utils/dates';
import { createTransactionsLink, type InsightContext } from '../insightContext';

const RENEWAL_NOTICE_DAYS = 31;

function formatCountdown(dayCount: number): string {
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

/** Only yearly charges are reported: a weekly or monthly one is always about to renew. */
export function detectUpcomingRenewals(context: InsightContext): Insight[] {
  const { snapshot, today, formatAmount, formatDay } = context;
  return snapshot.subscriptions.filter(isActive).flatMap((subscription): Insight[] => {
    const { merchant, accountId, currency, typicalAmount, nextExpected } = subscription;
    const dayCount = countDaysBetween(today, nextExpected);
    if (subscription.cadence !== 'yearly' || dayCount < 0 || dayCount > RENEWAL_NOTICE_DAYS) {
      return [];
    }
    const priceText = formatAmount(typicalAmount, currency);
    return [
      {
        id: `upcoming_renewal:${accountId}:${nextExpected}:${typicalAmount}`,
        kind: 'upcoming_renewal',
        merchant,
        amountAtStake: context.toHomeAmount(typicalAmount, currency),
        title: `${merchant} renews ${formatCountdown(dayCount)}`,
        message:
          `It cost ${priceText} last time. ` +
          `If you no longer need it, cancel before ${formatDay(nextExpected)}.`,
        link: createTransactionsLink(merchant, subscription.transactionIds),
        alert: {
          subscriptionIds: [subscription.id],
          summary: `${priceText} expected on ${formatDay(nextExpected)}`,
        },
      },
    ];
  });
}
