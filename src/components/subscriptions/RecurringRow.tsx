import { useState, type ReactNode } from 'react';
import { OptionSheet, showSuccessToast, ValueRow, type Option } from '@/components/ui';
import { CADENCE_WORDING } from '@/constants/cadenceWording';
import { findTransactionSubscription } from '@/domain/subscriptions/subscriptionCharges';
import { useTable } from '@/hooks/useStore';
import { useMarkRecurring } from '@/hooks/useSubscriptions';
import type { Subscription, SubscriptionCadence } from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import { openSubscription } from './openSubscription';

const CADENCE_OPTIONS: readonly Option<SubscriptionCadence | null>[] = [
  { value: null, label: "It doesn't repeat" },
  ...(['weekly', 'monthly', 'yearly'] as const).map((value) => ({
    value,
    label: CADENCE_WORDING[value].label,
  })),
];

function describeRecurrence(subscription: Subscription | undefined): string {
  if (!subscription || subscription.status === 'dismissed') {
    return 'No';
  }
  return subscription.status === 'cancelled'
    ? 'Cancelled'
    : CADENCE_WORDING[subscription.cadence].label;
}

function hasEditableCadence({ isDetected, status, cancelledOn }: Subscription): boolean {
  return !isDetected && status !== 'dismissed' && cancelledOn === null;
}

/** Opens the detected subscription of `transaction`, or lets the user say how often it repeats. */
export function RecurringRow({ transaction }: { transaction: Transaction }): ReactNode {
  const subscription = findTransactionSubscription(useTable('subscriptions'), transaction);
  const marking = useMarkRecurring();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isEditable = !subscription || hasEditableCadence(subscription);

  function selectCadence(cadence: SubscriptionCadence | null): void {
    if (cadence !== (subscription?.cadence ?? null)) {
      marking.submit({ transactionKey: transaction, cadence }, () =>
        showSuccessToast(cadence ? 'Saved to Subscriptions' : 'Removed from Subscriptions'),
      );
    }
  }

  return (
    <>
      <ValueRow
        label="Repeats"
        value={describeRecurrence(subscription)}
        onPress={() => (isEditable ? setIsSheetVisible(true) : openSubscription(subscription.id))}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="How often does this repeat?"
        message="A repeating payment is listed in Subscriptions and set aside in Safe to spend."
        options={CADENCE_OPTIONS}
        value={subscription?.cadence ?? null}
        onSelect={selectCadence}
      />
    </>
  );
}
