import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { BrandGradient } from './BrandGradient';
import { HeroAmount } from './HeroAmount';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SummaryCardProps {
  label: string;
  /** Secondary text opposite the label. */
  detail?: string;
  /** The result of `formatMoney`. */
  amountText: string;
  amountSuffix?: string;
  caption?: string;
  /** Turns the gradient red. */
  isNegative?: boolean;
  /** Makes the label, the amount and the caption tappable. */
  onPress?: () => void;
  children?: ReactNode;
}

/** The gradient card at the top of a screen. */
export function SummaryCard({
  label,
  detail,
  amountText,
  amountSuffix,
  caption,
  isNegative,
  onPress,
  children,
}: SummaryCardProps): ReactNode {
  const { shadows } = useTheme();
  const figure = (
    <View style={styles.figure}>
      <View style={styles.header}>
        <Text variant="bodyStrong" color="onGradient" style={styles.label}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="onGradientVariant">
            {detail}
          </Text>
        )}
        {onPress && <Icon name="chevron-forward" size={14} color="onGradientVariant" />}
      </View>
      <HeroAmount text={amountText} suffix={amountSuffix} />
      {caption !== undefined && (
        <Text variant="caption" color="onGradientVariant">
          {caption}
        </Text>
      )}
    </View>
  );
  return (
    <View style={[styles.shadow, { boxShadow: shadows.summary }]}>
      <BrandGradient isNegative={isNegative} style={styles.card}>
        {onPress ? <Touchable onPress={() => onPress()}>{figure}</Touchable> : figure}
        {children}
      </BrandGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.summary },
  card: { borderRadius: RADIUS.summary, padding: SPACING.xl, gap: SPACING.md, overflow: 'hidden' },
  figure: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
});
