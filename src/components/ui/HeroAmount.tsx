import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TYPOGRAPHY, type ColorName } from '@/constants/theme';
import { Text } from './Text';
import { useLayoutWidth } from './useLayoutWidth';

interface HeroAmountProps {
  /** The result of `formatMoney`. */
  text: string;
  /** Follows the minor units, in their size: `a month`. */
  suffix?: string;
  color?: ColorName;
  align?: 'left' | 'center';
}

/** Matches the position before the minor units: `£912|.40`. */
const MINOR_UNITS_BOUNDARY_PATTERN = /(?=\.\d+$)/;

/** The average advance of an Inter ExtraBold figure, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/** A screen's main amount. It shrinks to stay on one line. */
export function HeroAmount({
  text,
  suffix,
  color = 'onGradient',
  align,
}: HeroAmountProps): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const [majorText = '', minorUnits = ''] = text.split(MINOR_UNITS_BOUNDARY_PATTERN);
  const minorText = suffix ? `${minorUnits} ${suffix}` : minorUnits;
  const majorSize = TYPOGRAPHY.display.fontSize;
  const minorSize = TYPOGRAPHY.title.fontSize;
  const naturalWidth =
    (majorText.length * majorSize + minorText.length * minorSize) * CHARACTER_WIDTH_RATIO;
  const scale = width > 0 ? Math.min(1, width / naturalWidth) : 1;
  return (
    <View onLayout={onLayout}>
      <Text
        variant="display"
        color={color}
        align={align}
        allowFontScaling={false}
        style={{ fontSize: majorSize * scale }}
      >
        {majorText}
        <Text
          variant="display"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: minorSize * scale, letterSpacing: TYPOGRAPHY.title.letterSpacing }}
        >
          {minorText}
        </Text>
      </Text>
    </View>
  );
}
