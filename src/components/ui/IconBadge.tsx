import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  /** A category's colour, which replaces `tone`. */
  hexColor?: string;
  /** A circle marks data; a square marks a setting or a link. */
  shape?: 'circle' | 'square';
  size?: number;
}

/** 14% opacity, as the alpha byte of a hex colour. */
const TINT_ALPHA = '24';

export function IconBadge({
  icon,
  tone = 'primary',
  hexColor,
  shape = 'circle',
  size = shape === 'circle' ? 40 : 36,
}: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = hexColor ? hexColor + TINT_ALPHA : colors[TONES[tone].container];
  const borderRadius = shape === 'circle' ? RADIUS.pill : RADIUS.badge;
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={TONES[tone].content} hexColor={hexColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
