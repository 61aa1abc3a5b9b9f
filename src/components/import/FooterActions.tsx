import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { SPACING } from '@/constants/theme';

type FooterActionsProps = Record<'primary' | 'secondary', ComponentProps<typeof Button>>;

export function FooterActions({ primary, secondary }: FooterActionsProps): ReactNode {
  return (
    <View style={styles.actions}>
      <Button {...secondary} variant="secondary" style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 5 },
});
