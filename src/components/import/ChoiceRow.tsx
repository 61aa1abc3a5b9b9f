import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';

interface ChoiceRowProps {
  label: string;
  value: string;
  /** A second line under `value`. */
  detail?: string;
  /** Draws `value` as a prompt to choose. */
  isPrompt?: boolean;
  onPress: () => void;
}

/** Like `ValueRow`, for a value that has a second line. */
export function ChoiceRow({ label, value, detail, isPrompt, onPress }: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Text color="onSurfaceVariant">{label}</Text>
      <View style={styles.value}>
        <Text
          variant="bodyStrong"
          color={isPrompt ? 'primary' : 'onSurface'}
          align="right"
          numberOfLines={2}
        >
          {value}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="onSurfaceVariant" align="right" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  value: { flex: 1 },
});
