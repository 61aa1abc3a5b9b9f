import type { ReactNode } from 'react';
import { openSubscription } from '@/components/subscriptions/openSubscription';
import { IconBadge, ListCard, ListRow, Section, Text } from '@/components/ui';
import type { ExpectedCharge, SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import { useTable } from '@/hooks/useStore';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { getRecord } from '@/utils/records';

function ChargeRow({ charge: { subscription, date } }: { charge: ExpectedCharge }): ReactNode {
  const { id, merchant, typicalAmount, currency } = subscription;
  const { homeCurrency } = useTable('settings');
  const category = getRecord(useTable('categories'), subscription.categoryId);
  const account = getRecord(useTable('accounts'), subscription.accountId);
  return (
    <ListRow
      title={merchant}
      subtitle={`${formatDate(date)} · ${account.name}`}
      leading={<IconBadge icon={category.icon} hexColor={category.color} />}
      trailing={
        <Text variant="amount">{formatMoney(typicalAmount, currency, { homeCurrency })}</Text>
      }
      hasChevron={false}
      onPress={() => openSubscription(id)}
    />
  );
}

export function UpcomingCharges({ safeToSpend }: { safeToSpend: SafeToSpend }): ReactNode {
  const { homeCurrency } = useTable('settings');
  const { upcomingCharges, upcomingTotal } = safeToSpend;
  return (
    <Section title="Bills to come" detail={formatMoney(upcomingTotal, homeCurrency)}>
      <ListCard>
        {upcomingCharges.map((charge) => (
          <ChargeRow key={charge.subscription.id + charge.date} charge={charge} />
        ))}
        {upcomingCharges.length === 0 && (
          <ListRow
            title="Nothing more is expected"
            subtitle="Bills and subscriptions show here after their third charge"
            leading={<IconBadge icon="checkmark" tone="neutral" />}
          />
        )}
      </ListCard>
    </Section>
  );
}
