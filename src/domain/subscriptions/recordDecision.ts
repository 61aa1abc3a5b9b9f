import { getAccountCoverage } from '@/domain/cash-flow/coverage';
import type { Snapshot } from '@/types/store';
import type {
  Subscription,
  SubscriptionAnswers,
  SubscriptionCadence,
  SubscriptionDecision,
} from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import { getAbsoluteAmount } from '@/utils/money';
import { redetectMerchantSubscriptions } from './detectSubscriptions';
import { getOriginalMerchant } from './getOriginalMerchant';
import { findTransactionSubscription } from './subscriptionCharges';

type SubscriptionTables = Pick<Snapshot, 'subscriptions' | 'subscriptionDecisions'>;

type DecisionSubject = Pick<
  Subscription,
  'id' | 'decisionId' | 'transactionIds' | 'accountId' | 'merchant' | 'cadence' | 'typicalAmount'
>;

const NO_ANSWERS: SubscriptionAnswers = {
  isUsed: null,
  isDismissed: false,
  isMarkedRecurring: false,
  cancelledOn: null,
  activeAsOf: null,
};

function replaceDecision(
  snapshot: Snapshot,
  { decisionId, merchant }: Pick<Subscription, 'decisionId' | 'merchant'>,
  decision: SubscriptionDecision | null,
): SubscriptionTables {
  const otherDecisions = snapshot.subscriptionDecisions.filter(
    ({ id }) => id !== decisionId && id !== decision?.id,
  );
  const subscriptionDecisions = decision ? [...otherDecisions, decision] : otherDecisions;
  return {
    subscriptionDecisions,
    subscriptions: redetectMerchantSubscriptions({ ...snapshot, subscriptionDecisions }, [
      merchant,
    ]),
  };
}

/** Stores `answers` over the user's earlier answers about `subject`. */
export function recordAnswers(
  snapshot: Snapshot,
  subject: DecisionSubject,
  answers: Partial<SubscriptionAnswers>,
): SubscriptionTables {
  return replaceDecision(snapshot, subject, {
    ...NO_ANSWERS,
    ...snapshot.subscriptionDecisions.find(({ id }) => id === subject.decisionId),
    ...answers,
    id: subject.id,
    transactionIds: subject.transactionIds,
    accountId: subject.accountId,
    merchant: getOriginalMerchant(snapshot.merchantAliases, subject.merchant),
    cadence: subject.cadence,
    amount: subject.typicalAmount,
  });
}

/** Makes a dismissed, cancelled or lapsed subscription active. */
export function recordRestoration(
  snapshot: Snapshot,
  subscription: Subscription,
): SubscriptionTables {
  const activeAsOf = getAccountCoverage(snapshot, subscription.accountId).at(-1)?.end ?? null;
  return recordAnswers(snapshot, subscription, {
    isDismissed: false,
    cancelledOn: null,
    ...(subscription.hasLapsed && { activeAsOf }),
  });
}

/** Marks `transaction` as recurring. A null `cadence` removes the mark. */
export function recordRecurringMark(
  snapshot: Snapshot,
  transaction: Transaction,
  cadence: SubscriptionCadence | null,
): SubscriptionTables {
  const { id, accountId, merchant, amount } = transaction;
  const decisionId =
    findTransactionSubscription(snapshot.subscriptions, transaction)?.decisionId ?? null;
  if (cadence === null) {
    return replaceDecision(snapshot, { decisionId, merchant }, null);
  }
  const typicalAmount = getAbsoluteAmount(amount);
  return recordAnswers(
    snapshot,
    { id, decisionId, transactionIds: [id], accountId, merchant, cadence, typicalAmount },
    { isMarkedRecurring: true, isUsed: true },
  );
}
