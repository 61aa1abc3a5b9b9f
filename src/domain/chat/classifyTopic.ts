import type { FactContext } from './facts/factContext';
import { readSignals, type Signals } from './topicSignals';

function isAffordability({ has, hasAmount, hasPrice, hasPastPeriod }: Signals): boolean {
  const isBarePrice =
    (hasPrice || (hasAmount && !has('largest', 'smallest', 'latest'))) &&
    !hasPastPeriod &&
    !has('past', 'payment', 'income', 'savings', 'howMuch');
  return (
    has('afford') ||
    isBarePrice ||
    (hasAmount && has('hypothetical', 'safeToSpend', 'buy') && !has('largest'))
  );
}

function isSafeToSpend({ has, hasPastPeriod }: Signals): boolean {
  const looksToPayday = has('deadline') && has('salary', 'payday') && !has('raise', 'count');
  const asksPermission =
    has('hypothetical') &&
    has('spend') &&
    !has('past', 'leaks', 'change', 'breakdown', 'request', 'average', 'largest');
  return asksPermission || (!hasPastPeriod && (has('safeToSpend') || looksToPayday));
}

function isSubscriptionPrice(signals: Signals): boolean {
  const { has, hasPeriod, periodCount, hasPurpose, namesSubscription } = signals;
  if (
    periodCount > 1 ||
    (has('howMuch') && has('past') && has('spend') && !has('change', 'price'))
  ) {
    return false;
  }
  if (!namesSubscription) {
    return (
      has('subscriptions') && hasPurpose && !hasPeriod && !has('past', 'unused', 'change', 'trend')
    );
  }
  if (has('price', 'change', 'raise') && !has('than', 'compare', 'spend')) {
    return !hasPeriod || has('change', 'raise');
  }
  return (
    !hasPeriod &&
    (has('upcoming', 'cancelled', 'unused') ||
      !has('past', 'rate', 'total', 'count', 'average', 'largest', 'smallest', 'compare', 'than'))
  );
}

function isSalary({ has, hasPeriod, hasKnownPurpose, namesPayer }: Signals): boolean {
  return (
    has('raise') ||
    ((has('salary', 'payday') || (namesPayer && !has('past'))) &&
      !hasPeriod &&
      !has('total', 'savings', 'average', 'rate') &&
      !(hasKnownPurpose && has('spend')))
  );
}

/** `More than I earned` and `more than £500` compare no periods. */
function hasFixedBaseline({ has, hasAmount }: Signals): boolean {
  return hasAmount || (has('income', 'salary') && has('spend'));
}

function isComparison(signals: Signals): boolean {
  const { has, periodCount, hasAlternatives, hasShortPeriod } = signals;
  if (periodCount > 1 || hasAlternatives) {
    return (
      has('compare', 'than', 'change', 'most', 'choice', 'minus') ||
      (periodCount === 2 && !has('conjunction'))
    );
  }

  return (
    !hasFixedBaseline(signals) &&
    !has('trend', 'average') &&
    (has('compare', 'than') ||
      (has('change', 'why') && hasShortPeriod) ||
      (has('change') && has('category')))
  );
}

function isUnsupported({ has }: Signals): boolean {
  const ranksPeriodsByCount =
    has('whichMonth', 'whichWeek', 'whichDay') &&
    (has('frequent') || (has('most') && has('payment', 'count') && !has('spend')));
  return (
    ranksPeriodsByCount ||
    (has('unsupported') && !has('payday', 'salary', 'safeToSpend', 'subscriptions', 'bills'))
  );
}

function isPeriodRanking({ has }: Signals): boolean {
  return has('largest', 'smallest', 'best', 'worst');
}

function isRanking({ has, hasMerchant }: Signals): boolean {
  const ranksGroups =
    has('category', 'breakdown', 'whichAccount') ||
    (has('largest', 'smallest') && has('merchant', 'most') && !has('payment'));
  return ranksGroups && !hasMerchant && !has('income', 'salary', 'savings', 'trend', 'perMonth');
}

function isAverage({ has, hasPeriod, hasShortPeriod, hasFrequency }: Signals): boolean {
  return (
    has('average') ||
    (has('hypothetical') && has('cancelled', 'unused')) ||
    (hasFrequency && !(has('perMonth') && hasShortPeriod)) ||
    (has('habit') && !hasPeriod && !has('rate', 'count'))
  );
}

function isTotal({ has, hasPeriod, hasPurpose, hasKnownPurpose, hasAccount }: Signals): boolean {
  return (
    has('spend', 'income', 'salary', 'total', 'payment') ||
    hasPeriod ||
    hasKnownPurpose ||
    hasAccount ||
    (has('howMuch') && hasPurpose)
  );
}

/** The first rule that applies wins, so a specific topic precedes a general one. */
const TOPIC_RULES = {
  roast: ({ has }) => has('roast') && !has('afford'),
  advice: ({ has }) => has('advice') && !(has('spend') && has('past')),
  affordability: isAffordability,
  emergencyFund: ({ has }) => has('emergencyFund'),
  netWorth: ({ has }) => has('netWorth'),
  duplicates: ({ has }) => has('duplicate'),
  subscriptionPrice: isSubscriptionPrice,
  upcomingCharges: ({ has }) => has('upcoming'),
  overview: isUnsupported,
  safeToSpend: isSafeToSpend,
  unusedSubscriptions: ({ has }) => has('unused'),
  leaks: ({ has, hasKnownPurpose }) => has('leaks') && !has('than', 'compare') && !hasKnownPurpose,
  cancelledSubscriptions: ({ has, hasMerchant }) =>
    has('cancelled') && !has('hypothetical') && !(hasMerchant && has('howMuch')),
  priceIncreases: ({ has, periodCount }) =>
    has('subscriptions', 'price') &&
    has('change', 'trend', 'raise') &&
    !has('howMuch') &&
    periodCount < 2,
  subscriptions: ({ has, hasPeriod }) => has('subscriptions') && !hasPeriod,
  bills: ({ has, hasPeriod, namesBillsCategory, hasPurpose }) =>
    has('bills') && !hasPeriod && !has('past') && (namesBillsCategory || !hasPurpose),
  salary: isSalary,
  transfers: ({ has, hasPurpose, hasSavingsAccount, hasPeriod }) =>
    !hasPurpose &&
    (has('transfer') || (hasSavingsAccount && hasPeriod && !has('income', 'balance', 'spend'))),
  balance: ({ has, hasKnownPurpose, hasAccount, hasPeriod }) =>
    has('debt') ||
    (has('balance') && !has('income', 'salary', 'spend', 'payment') && !hasKnownPurpose) ||
    (hasAccount &&
      !hasKnownPurpose &&
      !hasPeriod &&
      !has('spend', 'income', 'payment', 'total', 'past', 'largest', 'compare')),
  frequentMerchant: ({ has }) => has('frequent'),
  comparison: isComparison,
  extremeDay: (signals) =>
    isPeriodRanking(signals) &&
    signals.has('whichDay', 'whichWeek', 'whichWeekday') &&
    signals.measure !== 'savings',
  extremeMonth: (signals) =>
    isPeriodRanking(signals) &&
    (signals.has('whichMonth') || (signals.has('when') && signals.has('most'))),
  ranking: isRanking,
  largestPayment: ({ has }) => has('largest', 'smallest'),
  refunds: ({ has }) => has('refund') && !has('spend'),
  trend: (signals) =>
    signals.has('trend') || (signals.has('change', 'than') && !hasFixedBaseline(signals)),
  paymentFrequency: ({ has, hasFrequency }) => has('count') && hasFrequency,
  average: isAverage,
  paymentDate: ({ has }) => has('latest', 'when') || (has('earliest') && has('payment')),
  periodSum: ({ periodCount }) => periodCount > 1,
  savings: ({ measure }) => measure === 'savings',
  total: (signals) => isTotal(signals) && !signals.has('overview'),
  greeting: ({ has, hasPurpose }) => has('greeting') && !has('overview') && !hasPurpose,
} satisfies Record<string, (signals: Signals) => boolean>;

export type Topic = keyof typeof TOPIC_RULES;

/** These describe the present, so one stray word must not select them for a past period. */
const PRESENT_TENSE_TOPICS: readonly Topic[] = [
  'emergencyFund',
  'upcomingCharges',
  'unusedSubscriptions',
  'cancelledSubscriptions',
  'leaks',
];

export function classifyTopic(context: FactContext): Topic {
  const signals = readSignals(context);
  const topics = Object.keys(TOPIC_RULES) as Topic[];
  const asksPastAmount = signals.hasPastPeriod && signals.has('howMuch', 'spend', 'total');
  const candidates = asksPastAmount
    ? topics.filter((topic) => !PRESENT_TENSE_TOPICS.includes(topic))
    : topics;
  return candidates.find((topic) => TOPIC_RULES[topic](signals)) ?? 'overview';
}
