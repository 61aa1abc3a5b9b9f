import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui';
import { useTopInsight } from '@/hooks/useInsights';
import { InsightCard } from './InsightCard';
import { useUndoableDismissal } from './useUndoableDismissal';

export function TopInsight(): ReactNode {
  const insight = useTopInsight();
  const dismissInsight = useUndoableDismissal();
  if (!insight) {
    return null;
  }
  return (
    <Section
      title="Top insight"
      action={{ label: 'All insights', onPress: () => router.navigate('/insights') }}
    >
      <InsightCard insight={insight} onDismiss={dismissInsight} />
    </Section>
  );
}
