import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Divider } from './Divider';

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  /** Lets a swipeable row reach the card's edges. The row then adds its own padding. */
  isFullBleed?: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive segments look like a `ListCard`. */
export function ListCardSegment({
  isFirst,
  isLast,
  isFullBleed,
  children,
}: ListCardSegmentProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && (
        <View style={styles.inset}>
          <Divider />
        </View>
      )}
      <View style={!isFullBleed && styles.inset}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  inset: { paddingHorizontal: SPACING.lg },
});
