import type { ReactNode } from 'react';
import { INSIGHT_APPEARANCES } from '@/components/insights/insightAppearances';
import { Banner } from '@/components/ui';
import { useSubscriptionInsights } from '@/hooks/useInsights';

export function SubscriptionFindings({ subscriptionId }: { subscriptionId: string }): ReactNode {
  return useSubscriptionInsights(subscriptionId).map(({ id, kind, title, message }) => (
    <Banner key={id} {...INSIGHT_APPEARANCES[kind]} title={title} message={message} />
  ));
}
