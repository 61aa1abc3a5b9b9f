import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { CurrencyCode } from '@/types/primitives';
import { getCurrency } from '@/utils/currencies';

const MAX_SYMBOL_LENGTH = 2;

export function CurrencySymbol({ code }: { code: CurrencyCode }): ReactNode {
  const { colors } = useTheme();
  const { symbol } = getCurrency(code);
  const fitsCircle = symbol.length <= MAX_SYMBOL_LENGTH;
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant={fitsCircle ? 'bodyStrong' : 'badge'} allowFontScaling={false}>
        {fitsCircle ? symbol : code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
