import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { MAX_FONT_SCALES, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  /** Follows the title, such as a `Badge`. */
  titleAccessory?: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A string is shown as secondary text. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

/** A trailing amount that would leave the text less than this moves under it. */
const MIN_TEXT_WIDTH = 96;

export function ListRow({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.text);
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" color={titleColor} numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
          </View>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="onSurfaceVariant">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {typeof trailing === 'string' ? <Text color="onSurfaceVariant">{trailing}</Text> : trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  // With `flexShrink` too, Yoga would ignore `flexBasis`, and the row would never wrap.
  text: { flexGrow: 1, gap: SPACING.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
