import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import {
  MAX_FONT_SCALES,
  RADIUS,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  type ColorName,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';
import { useIsLargeText } from './useIsLargeText';

const VARIANTS = {
  primary: { container: 'primary', content: 'onPrimary' },
  secondary: { container: 'surfaceVariant', content: 'onSurface' },
  destructive: { container: 'error', content: 'onPrimary' },
} satisfies Record<string, { container: ColorName; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** For a button inside a card. */
  isCompact?: boolean;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isLoading,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  // Paper truncates a label that does not fit on one line.
  const visibleIcon = useIsLargeText() ? undefined : icon;
  return (
    <PaperButton
      mode="contained"
      accessibilityLabel={label}
      buttonColor={colors[VARIANTS[variant].container]}
      textColor={colors[VARIANTS[variant].content]}
      icon={visibleIcon && (({ color }) => <Icon name={visibleIcon} size={18} hexColor={color} />)}
      loading={isLoading}
      disabled={disabled}
      maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      onPress={() => !isLoading && onPress()}
      style={[isCompact ? styles.compactButton : styles.button, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={[
        isCompact ? TYPOGRAPHY.captionStrong : TYPOGRAPHY.button,
        !visibleIcon && !isLoading && styles.plainLabel,
      ]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.button },
  compactButton: { borderRadius: RADIUS.badge },
  content: { minHeight: SIZES.button },
  compactContent: { minHeight: SIZES.touchTarget },
  plainLabel: { marginHorizontal: SPACING.md },
});
