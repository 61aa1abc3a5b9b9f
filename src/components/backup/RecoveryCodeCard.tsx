import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function RecoveryCodeCard({ code }: { code: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        Your recovery code
      </Text>
      <View style={[styles.codeBox, { backgroundColor: colors.primaryContainer }]}>
        <Text
          selectable
          // Spaces make a screen reader spell the code out.
          aria-label={`Recovery code: ${[...code.replace(/ /g, ',')].join(' ')}`}
          variant="heading"
          color="primary"
          align="center"
          style={styles.code}
        >
          {code}
        </Text>
      </View>
      <Text color="onSurfaceVariant">
        Write it down, or press and hold to copy it. Keep it apart from the file.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  codeBox: { padding: SPACING.lg, borderRadius: RADIUS.button },
  code: { lineHeight: SPACING.xxxl, letterSpacing: SPACING.xxs, fontVariant: ['tabular-nums'] },
});
