import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface SparkBarsProps {
  /** In any unit. The largest value fills `height`. */
  values: readonly number[];
  selectedIndex: number;
  hexColor: string;
  height: number;
  /** Defaults to the width of the parent. */
  width?: number;
}

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 28;
const RADIUS_TO_HEIGHT_RATIO = 1 / 14;
const UNSELECTED_OPACITY = 0.4;

/** Bars without axes. Decorative: the caller supplies the labels and the text summary. */
export function SparkBars({
  values,
  selectedIndex,
  hexColor,
  height,
  width,
}: SparkBarsProps): ReactNode {
  const maxValue = Math.max(...values);
  const heightPerUnit = maxValue > 0 ? height / maxValue : 0;
  return (
    <View aria-hidden style={[styles.bars, { width, height }]}>
      {values.map((value, index) => {
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, value * heightPerUnit),
          borderRadius: height * RADIUS_TO_HEIGHT_RATIO,
          opacity: index === selectedIndex ? 1 : UNSELECTED_OPACITY,
          backgroundColor: hexColor,
        };
        return (
          <View key={index} style={styles.slot}>
            <View style={[styles.bar, barStyle]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  slot: { flex: 1, alignItems: 'center' },
  bar: { width: '72%', maxWidth: MAX_BAR_WIDTH },
});
