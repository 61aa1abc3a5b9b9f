import { calculateYearlyCost } from '@/domain/subscriptions/summarizeSubscriptions';
import type { Insight } from '@/types/insights';
import type { IsoDate } from '@/types/primitives';
import type { Subscription } from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import { negateAmount, sumByAmount } from '@/utils/money';
import { createTransactionsLink, type InsightContext } from '../insightContext';
import { isRefunded } from '../isRefunded';

/** A charge at the subscription's price counts even when it is off schedule. */
function listLaterCharges(
  { spendRowsByMerchant, recurringIds }: InsightContext,
  { merchant, accountId, transactionIds, typicalAmount }: Subscription,
  cancelledOn: IsoDate,
): Transaction[] {
  const laterRows = (spendRowsByMerchant.get(merchant) ?? []).filter(
    (row) => row.accountId === accountId && row.date > cancelledOn,
  );
  return laterRows
    .filter(({ id, amount }) =>
      recurringIds.has(id) ? transactionIds.includes(id) : amount === negateAmount(typicalAmount),
    )
    .filter((charge) => !isRefunded(charge, laterRows));
}

export function detectChargesAfterCancellation(context: InsightContext): Insight[] {
  const { snapshot, formatAmount, formatDay } = context;
  return snapshot.subscriptions.flatMap((subscription): Insight[] => {
    const { merchant, accountId, currency, status, cancelledOn } = subscription;
    if (status !== 'cancelled' || cancelledOn === null) {
      return [];
    }
    const charges = listLaterCharges(context, subscription, cancelledOn);
    const latest = charges.at(-1);
    if (!latest) {
      return [];
    }
    const total = sumByAmount(charges).negated();
    const yearlyCost = context.toHomeAmount(calculateYearlyCost(subscription), currency);
    const timing =
      charges.length === 1 ? `on ${formatDay(latest.date)}` : `in ${charges.length} charges`;
    const summary = `${formatAmount(total, currency)} ${timing}`;
    return [
      {
        id: `charge_after_cancellation:${accountId}:${latest.date}:${latest.amount}`,
        kind: 'charge_after_cancellation',
        merchant,
        amountAtStake: subscription.hasLapsed ? context.toHomeAmount(total, currency) : yearlyCost,
        title: `${merchant} charged after you cancelled`,
        message: `It took ${summary}. You marked it cancelled on ${formatDay(cancelledOn)}.`,
        link: createTransactionsLink(
          merchant,
          charges.map(({ id }) => id),
        ),
        leak: subscription.hasLapsed ? undefined : { label: 'a failed cancellation', yearlyCost },
        alert: { subscriptionIds: [subscription.id], summary },
      },
    ];
  });
}
