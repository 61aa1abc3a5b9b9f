import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';
import { Card } from './Card';
import { HeroIcon } from './HeroIcon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** Marks a problem or a result. Without it, the icon is the brand tile. */
  tone?: Tone;
  title: string;
  message: string;
  /** The next step, such as a `Button`. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        {tone ? <IconBadge icon={icon} tone={tone} size={76} /> : <HeroIcon icon={icon} />}
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl, paddingTop: SPACING.xxxl },
  icon: { alignItems: 'center' },
  text: { gap: SPACING.sm, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
