import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import { isActive } from '@/domain/subscriptions/status';
import { calculateHomeYearlyCost } from '@/domain/subscriptions/summarizeSubscriptions';
import type { Subscription } from '@/types/subscriptions';
import { Decimal, sumAmounts, toDecimalString } from '@/utils/money';
import { getRecord } from '@/utils/records';
import { formatList } from '@/utils/text';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildNotice } from '../facts/missingData';
import { hasConcept } from '../question/query';
import { quoteText } from '../text/quoting';
import { formatPrice, listSubscriptionFigures } from './subscriptionLists';

/** Lists the active subscriptions and bills of the question's merchants, or else the cancelled ones. */
export function listNamedSubscriptions({ query, snapshot }: FactContext): Subscription[] {
  const merchants = new Set(
    query.subjects.flatMap((subject) => ('merchants' in subject ? subject.merchants : [])),
  );
  const named = snapshot.subscriptions.filter(
    ({ merchant, status }) => merchants.has(merchant) && status !== 'dismissed',
  );
  return named.some(isActive) ? named.filter(isActive) : named;
}

/** Returns `up by £2.00 from £10.99`, or null when the price has not risen. */
function describeIncrease(
  { formatAmount }: FactContext,
  { priceIncrease, typicalAmount, currency }: Subscription,
): string | null {
  if (!priceIncrease) {
    return null;
  }
  const { previousAmount } = priceIncrease;
  return `up by ${formatAmount(new Decimal(typicalAmount).minus(previousAmount), currency)} from ${formatAmount(previousAmount, currency)}`;
}

function describeSchedule({ formatDay }: FactContext, subscription: Subscription): string {
  return isActive(subscription)
    ? `next due on ${formatDay(subscription.nextExpected)}`
    : `last charged on ${formatDay(subscription.lastDate)}`;
}

function describePlan(context: FactContext, subscription: Subscription): string {
  const accountName = quoteText(getRecord(context.snapshot.accounts, subscription.accountId).name);
  const verb = isActive(subscription) ? 'costs' : 'used to cost';
  return `${quoteText(subscription.merchant)} ${verb} ${formatPrice(context, subscription)} on ${accountName}.`;
}

/** Returns `£11.98 a month in all` for plans that can be added up. */
function describePlanTotal(
  context: FactContext,
  first: Subscription,
  plans: readonly Subscription[],
): string {
  const areAlike = plans.every(
    ({ cadence, currency }) => cadence === first.cadence && currency === first.currency,
  );
  const typicalAmount = toDecimalString(sumAmounts(plans.map((plan) => plan.typicalAmount)));
  return `on ${plans.length} plans${areAlike ? `, ${formatPrice(context, { ...first, typicalAmount })} in all` : ''}`;
}

export function buildSubscriptionPriceAnswer(context: FactContext): ComputedAnswer {
  const { query, snapshot, formatAmount, formatDay } = context;
  const plans = listNamedSubscriptions(context);
  const [first] = plans;
  if (!first) {
    const names = formatList(query.subjects.map(({ name }) => name));
    return buildNotice(
      'No subscription found',
      `for ${names}`,
      'I spot a subscription after three regular charges. You can also mark any transaction as recurring.',
    );
  }
  const increaseText = describeIncrease(context, first);
  const yearlyCost = sumAmounts(plans.map((plan) => calculateHomeYearlyCost(snapshot, plan)));
  const yearlyText =
    isActive(first) && !yearlyCost.isZero() && `${formatAmount(yearlyCost)} a year`;
  const merchantText = formatList(uniq(plans.map(({ merchant }) => merchant)));
  const planText = plans.length > 1 ? quoteText(first.merchant) : 'It';
  const details =
    plans.length > 1
      ? [
          describePlanTotal(context, first, plans),
          hasConcept(query, 'when', 'upcoming') &&
            describeSchedule(context, minBy(plans, 'nextExpected') ?? first),
        ]
      : [increaseText, describeSchedule(context, first)];
  return {
    headline: {
      title: `${merchantText}: ${formatList(uniq(plans.map((plan) => formatPrice(context, plan))))}`,
      detail: compact([
        !isActive(first) && 'cancelled',
        hasConcept(query, 'perYear') && yearlyText,
        ...details,
      ]).join(', '),
      tone: 'primary',
    },
    sentences: compact([
      ...plans.map((plan) => describePlan(context, plan)),
      first.priceIncrease &&
        `${planText} went ${increaseText} on ${formatDay(first.priceIncrease.date)}.`,
      yearlyText && `That comes to ${yearlyText}.`,
      `${planText} ${isActive(first) ? 'is' : 'was'} ${describeSchedule(context, first)}.`,
    ]),
    figures: listSubscriptionFigures(context, plans),
  };
}
