import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Draws a header action in the primary colour, without the selected state. */
  isPrimary?: boolean;
  icon?: IconName;
  /** A second control after the label, such as a filter's clear button. */
  trailingAction?: { icon: IconName; label: string; onPress: () => void };
}

const MAX_FONT_SCALE = 1.3;

export function Chip({
  label,
  onPress,
  isSelected = false,
  isPrimary = isSelected,
  icon,
  trailingAction,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isPrimary ? 'onPrimary' : 'onSurface';
  const containerStyle = isPrimary
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <PaperChip
      mode="outlined"
      accessibilityLabel={label}
      selected={isSelected}
      showSelectedCheck={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={() => onPress()}
      icon={icon && (() => <Icon name={icon} size={16} color={contentColor} />)}
      closeIcon={
        trailingAction && (() => <Icon name={trailingAction.icon} size={16} color={contentColor} />)
      }
      closeIconAccessibilityLabel={trailingAction?.label}
      onClose={trailingAction?.onPress}
      style={[styles.chip, containerStyle]}
      textStyle={[styles.label, { color: colors[contentColor] }]}
    >
      {label}
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.pill, maxWidth: '100%' },
  label: { ...TYPOGRAPHY.captionStrong, marginVertical: SPACING.md },
});
