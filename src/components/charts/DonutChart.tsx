import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Text } from '@/components/ui';
import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Decimal } from '@/utils/money';

interface DonutChartProps {
  /** The shares add up to 1. */
  slices: readonly { share: Decimal; hexColor: string }[];
  label: string;
  amountText: string;
  /** The slices in words, for screen readers. */
  summary: string;
}

const OUTER_RADIUS = 82;
const INNER_RADIUS = 60;
const SLICE_GAP = 3;

/** A smaller slice would disappear under the gaps. */
const MIN_DRAWN_SHARE = 0.012;

/** The longest `amountText` that fits the hole at full size. */
const MAX_FULL_SIZE_LENGTH = 10;
const ANIMATION_DURATION_MS = 450;
const ENTRANCE_ROTATION_DEGREES = -60;

export function DonutChart({ slices, label, amountText, summary }: DonutChartProps): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ rotate: `${(1 - progress.get()) * ENTRANCE_ROTATION_DEGREES}deg` }],
  }));
  const fontScale = Math.min(1, MAX_FULL_SIZE_LENGTH / amountText.length);

  useEffect(() => {
    // Reanimated skips the animation when the system asks for reduced motion.
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${amountText}: ${summary}`}
      style={styles.chart}
    >
      <Animated.View style={[styles.ring, entranceStyle]}>
        <PieChart
          donut
          data={slices.map(({ share, hexColor }) => ({
            value: Math.max(MIN_DRAWN_SHARE, share.toNumber()),
            color: hexColor,
          }))}
          radius={OUTER_RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={SLICE_GAP}
        />
      </Animated.View>
      <View>
        <Text variant="caption" color="onSurfaceVariant" align="center" allowFontScaling={false}>
          {label}
        </Text>
        <Text
          variant="subheading"
          align="center"
          allowFontScaling={false}
          style={{ fontSize: TYPOGRAPHY.subheading.fontSize * fontScale }}
        >
          {amountText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: OUTER_RADIUS * 2, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', pointerEvents: 'none' },
});
