import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ValueRowProps {
  label: string;
  value: string;
  /** Shown when `value` is empty. */
  placeholder?: string;
  /** A second line under `value`. */
  detail?: string;
  valueColor?: ColorName;
  isTotal?: boolean;
  onPress?: () => void;
}

/** In large text, a longer value moves under its label, so that an amount stays on one line. */
const MAX_INLINE_VALUE_LENGTH = 13;

export function ValueRow({
  label,
  value,
  placeholder = '',
  detail,
  valueColor,
  isTotal,
  onPress,
}: ValueRowProps): ReactNode {
  const isStacked = useIsLargeText() && value.length > MAX_INLINE_VALUE_LENGTH;
  const content = (
    <View style={[styles.fill, !isStacked && styles.columns]}>
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'onSurface' : 'onSurfaceVariant'}
        style={!isStacked && !detail && styles.fill}
      >
        {label}
      </Text>
      <View style={!isStacked && (detail ? styles.fill : styles.value)}>
        <Text
          variant={value ? 'bodyStrong' : 'body'}
          color={value ? valueColor : 'onSurfaceVariant'}
          align="right"
          numberOfLines={3}
        >
          {value || placeholder}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="onSurfaceVariant" align="right" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[label, value || placeholder, detail].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  value: { maxWidth: '66%' },
});
