import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { INSIGHT_APPEARANCES } from '@/components/insights/insightAppearances';
import { IconBadge, ListCard, ListRow, Section } from '@/components/ui';
import { useSubscriptionAlerts } from '@/hooks/useInsights';

function openSubscriptions(): void {
  router.navigate('/subscriptions');
}

export function SubscriptionAlerts(): ReactNode {
  const alerts = useSubscriptionAlerts();
  if (alerts.length === 0) {
    return null;
  }
  return (
    <Section title="Subscription alerts" action={{ label: 'See all', onPress: openSubscriptions }}>
      <ListCard>
        {alerts.map(({ id, kind, title, summary }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={summary}
            leading={<IconBadge {...INSIGHT_APPEARANCES[kind]} />}
            onPress={openSubscriptions}
          />
        ))}
      </ListCard>
    </Section>
  );
}
