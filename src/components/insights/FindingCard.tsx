import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconBadge, Text } from '@/components/ui';
import { SPACING, type Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';

interface FindingCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Text buttons, spread along the bottom of the card. */
  actions: ReactNode;
  children?: ReactNode;
}

export function FindingCard({
  icon,
  tone,
  title,
  message,
  actions,
  children,
}: FindingCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.content}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {message}
        </Text>
        {children}
        <View style={styles.actions}>{actions}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.xs },
  content: { flex: 1, gap: SPACING.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -SPACING.xs,
  },
});
