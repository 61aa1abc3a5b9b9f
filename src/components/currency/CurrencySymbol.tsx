import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { CurrencyCode } from '@/types/primitives';
import { getCurrency } from '@/utils/currencies';

/** Matches one or two Latin letters or currency signs, the scripts that match Inter: `zł`, `€`. */
const SHORT_SYMBOL_PATTERN = /^[\u0020-\u024f\u20a0-\u20bf]{1,2}$/;

export function CurrencySymbol({ code }: { code: CurrencyCode }): ReactNode {
  const { colors } = useTheme();
  const { symbol } = getCurrency(code);
  const fitsCircle = SHORT_SYMBOL_PATTERN.test(symbol);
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
