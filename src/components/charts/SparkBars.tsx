import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import type { Decimal } from '@/utils/money';

interface SparkBarsProps {
  amounts: readonly Decimal[];
  selectedIndex: number;
  hexColor: string;
}

const MAX_BAR_HEIGHT = 24;
const MIN_BAR_HEIGHT = 2;
const BAR_WIDTH = 7;
const UNSELECTED_OPACITY = 0.4;

/** Decorative: the row around it opens the same trend with labels. */
export function SparkBars({ amounts, selectedIndex, hexColor }: SparkBarsProps): ReactNode {
  const values = amounts.map((amount) => amount.toNumber());
  const maxValue = Math.max(1, ...values);
  return (
    <View aria-hidden style={styles.bars}>
      {values.map((value, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
        const opacity = index === selectedIndex ? 1 : UNSELECTED_OPACITY;
        return (
          <View key={index} style={[styles.bar, { height, opacity, backgroundColor: hexColor }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xxs },
  bar: { width: BAR_WIDTH, borderRadius: MIN_BAR_HEIGHT },
});
