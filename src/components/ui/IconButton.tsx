import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, TONES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  neutral: { container: 'surfaceVariant', content: 'onSurface' },
  primary: { container: 'primary', content: 'onPrimary' },
  destructive: TONES.error,
} satisfies Record<string, { container: ColorName; content: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  disabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
