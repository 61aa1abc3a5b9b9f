import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, navigateBack } from '@/components/ui';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const STEP_NUMBERS = [1, 2, 3];

export function StepHeader({ stepNumber }: { stepNumber: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      {stepNumber > 1 && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        style={styles.track}
      >
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            style={[
              styles.segment,
              { backgroundColor: number <= stepNumber ? colors.primary : colors.outlineVariant },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  track: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    height: SIZES.touchTarget,
  },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.pill },
});
