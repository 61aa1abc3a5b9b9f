import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

interface BrandGradientProps {
  isNegative?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function BrandGradient({ isNegative, style, children }: BrandGradientProps): ReactNode {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={isNegative ? gradients.negative : gradients.summary}
      locations={[0, 0.7, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
