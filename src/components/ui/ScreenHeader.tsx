import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES, SPACING } from '@/constants/theme';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { Text } from './Text';

interface ScreenHeaderProps {
  /** The small uppercase label above the title. */
  overline: string;
  title: string;
  /** Omitted on a tab's root screen. */
  navigation?: 'back' | 'close';
  onNavigate?: () => void;
  /** Actions opposite the title. */
  children?: ReactNode;
}

const NAVIGATION_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export function ScreenHeader({
  overline,
  title,
  navigation,
  onNavigate = navigateBack,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {navigation && <IconButton {...NAVIGATION_BUTTONS[navigation]} onPress={onNavigate} />}
      <View style={styles.titles}>
        <Text
          variant="label"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {overline}
        </Text>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
        >
          {title}
        </Text>
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
