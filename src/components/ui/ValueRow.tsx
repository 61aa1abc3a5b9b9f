import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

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

export function ValueRow({
  label,
  value,
  placeholder = '',
  detail,
  valueColor,
  isTotal,
  onPress,
}: ValueRowProps): ReactNode {
  const content = (
    <>
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'onSurface' : 'onSurfaceVariant'}
        style={!detail && styles.fill}
      >
        {label}
      </Text>
      <View style={detail ? styles.fill : styles.value}>
        <Text
          variant={value ? 'bodyStrong' : 'body'}
          color={value ? valueColor : 'onSurfaceVariant'}
          align="right"
          numberOfLines={3}
        >
          {value || placeholder}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="onSurfaceVariant" align="right" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
    </>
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
  fill: { flex: 1 },
  value: { maxWidth: '62%' },
});
