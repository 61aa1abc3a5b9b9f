import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Divider({ color = 'outlineVariant' }: { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors[color] }} />;
}
