import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const RANGES = [
  { monthCount: 1, shortLabel: '1M', label: '1 month' },
  { monthCount: 3, shortLabel: '3M', label: '3 months' },
  { monthCount: 6, shortLabel: '6M', label: '6 months' },
  { monthCount: 12, shortLabel: '1Y', label: '1 year' },
  { monthCount: null, shortLabel: 'All', label: 'All time' },
];

interface RangeSelectorProps {
  /** A number of months, or null for the whole history. */
  value: number | null;
  onChange: (monthCount: number | null) => void;
}

/** Drawn on the summary gradient. */
export function RangeSelector({ value, onChange }: RangeSelectorProps): ReactNode {
  const { colors, gradients } = useTheme();
  return (
    <View role="radiogroup" aria-label="Range" style={styles.group}>
      {RANGES.map(({ monthCount, shortLabel, label }) => {
        const isSelected = monthCount === value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(monthCount)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.onGradient }]}>
              <Text
                variant="captionStrong"
                color="onGradientVariant"
                style={isSelected && { color: gradients.summary[0] }}
              >
                {shortLabel}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  option: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
