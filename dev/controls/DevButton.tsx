import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { LIGHT_THEME, RADIUS, SPACING } from '@/constants/theme';

interface DevButtonProps {
  label: string;
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Dev controls sit outside the app's providers, so they cannot use its Paper components. */
export function DevButton({ label, isSelected, disabled, onPress }: DevButtonProps): ReactNode {
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'onSurface'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    padding: SPACING.md,
    borderRadius: RADIUS.badge,
    backgroundColor: LIGHT_THEME.colors.surfaceVariant,
  },
  selected: { backgroundColor: LIGHT_THEME.colors.primary },
});
