import { CADENCE_WORDING } from '@/constants/cadenceWording';
import { isActive } from '@/domain/subscriptions/status';
import { calculateYearlyCost } from '@/domain/subscriptions/summarizeSubscriptions';
import type { Insight } from '@/types/insights';
import { Decimal } from '@/utils/money';
import { createTransactionsLink, type InsightContext } from '../insightContext';

export function detectPriceIncreases(context: InsightContext): Insight[] {
  const { snapshot, range, formatAmount, formatDay } = context;
  return snapshot.subscriptions.filter(isActive).flatMap((subscription): Insight[] => {
    const { merchant, accountId, cadence, currency, typicalAmount, priceIncrease } = subscription;
    if (!priceIncrease || priceIncrease.date < range.start) {
      return [];
    }
    const { date, previousAmount } = priceIncrease;
    const increase = new Decimal(typicalAmount).minus(previousAmount);
    const yearlyIncrease = calculateYearlyCost({ typicalAmount: increase, cadence });
    const summary = `Now ${formatAmount(typicalAmount, currency)} ${CADENCE_WORDING[cadence].period}`;
    return [
      {
        id: `price_increase:${context.getMerchantKey(merchant)}:${accountId}:${previousAmount}`,
        kind: 'price_increase',
        merchant,
        amountAtStake: context.toHomeAmount(yearlyIncrease, currency),
        title: `${merchant} went up ${formatAmount(increase, currency)}`,
        message:
          `${summary}, since ${formatDay(date)}. ` +
          `That is ${formatAmount(yearlyIncrease, currency)} more a year.`,
        link: createTransactionsLink(merchant, subscription.transactionIds),
        alert: { subscriptionIds: [subscription.id], summary },
      },
    ];
  });
}
