import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';
import { MAX_FONT_SCALES, RADIUS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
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
      maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      onPress={() => onPress()}
      icon={icon && (() => <Icon name={icon} size={16} color={contentColor} />)}
      closeIcon={
        trailingAction &&
        (() => (
          <View style={styles.trailingTarget}>
            <Icon name={trailingAction.icon} size={16} color={contentColor} />
          </View>
        ))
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
  // Paper sizes this touch target by its content, plus a right margin of `SPACING.sm`.
  trailingTarget: {
    width: SIZES.touchTarget - SPACING.sm,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xs,
  },
});
