import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A category's colour, which replaces `color`. */
  hexColor?: string;
}

/** Decorative: the control or row around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'onSurface', hexColor }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={hexColor ?? colors[color]} />;
}
