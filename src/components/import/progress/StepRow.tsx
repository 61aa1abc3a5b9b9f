import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconBadge, ListRow } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import type { StepDescription } from './describeSteps';

const STATES = {
  done: { tone: 'success', label: 'done' },
  active: { tone: 'primary', label: 'in progress' },
  waiting: { tone: 'neutral', label: 'waiting' },
} as const;

export function StepRow({ title, icon, state, detail }: StepDescription): ReactNode {
  const { colors } = useTheme();
  const { tone, label } = STATES[state];
  return (
    <ListRow
      accessible
      aria-label={[title, label, detail].filter(Boolean).join(', ')}
      title={title}
      titleColor={state === 'waiting' ? 'onSurfaceVariant' : 'onSurface'}
      subtitle={detail}
      leading={<IconBadge icon={state === 'done' ? 'checkmark' : icon} tone={tone} />}
      trailing={state === 'active' && <ActivityIndicator aria-hidden color={colors.primary} />}
    />
  );
}
