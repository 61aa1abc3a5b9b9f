import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';
import { BrandGradient } from './BrandGradient';
import { Icon } from './Icon';

interface HeroIconProps {
  icon: IconName;
  /** The side of the gradient tile. */
  size?: number;
}

export function HeroIcon({ icon, size = 76 }: HeroIconProps): ReactNode {
  const { colors } = useTheme();
  const haloStyle = {
    padding: size / 7,
    borderRadius: size / 2,
    backgroundColor: colors.primaryContainer,
  };
  return (
    <View style={[styles.halo, haloStyle]}>
      <BrandGradient style={[styles.tile, { width: size, height: size, borderRadius: size / 3 }]}>
        <Icon name={icon} size={size * 0.46} color="onGradient" />
      </BrandGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center' },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
