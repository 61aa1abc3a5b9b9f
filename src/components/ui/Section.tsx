import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionProps {
  title: string;
  /** Secondary text opposite the title, such as a total. */
  detail?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="captionStrong" color="onSurfaceVariant">
            {detail}
          </Text>
        )}
        {action && <TextButton {...action} style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  action: { marginVertical: -SPACING.xs },
});
