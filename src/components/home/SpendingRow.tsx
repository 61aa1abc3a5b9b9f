import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeBadge, describeChange } from '@/components/spending/ChangeBadge';
import { IconBadge, Text, Touchable, useIsLargeText } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import type { CategorySpend } from '@/domain/cash-flow/monthOverview';
import { useTable } from '@/hooks/useStore';
import type { IconName } from '@/types/icons';
import { formatMoney, formatPercent } from '@/utils/formatMoney';

export interface SpendingRowProps extends Omit<CategorySpend, 'category'> {
  name: string;
  icon: IconName;
  hexColor: string;
  onPress: () => void;
}

const ICON_SIZE = 32;

export function SpendingRow({
  name,
  icon,
  hexColor,
  spend,
  share,
  change,
  onPress,
}: SpendingRowProps): ReactNode {
  const { homeCurrency } = useTable('settings');
  const isLargeText = useIsLargeText();
  const amountText = formatMoney(spend, homeCurrency);
  const shareText = spend.lessThan(0) ? 'refunded' : formatPercent(share);
  return (
    <Touchable
      aria-label={[name, amountText, shareText, describeChange(change)].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconBadge icon={icon} hexColor={hexColor} size={ICON_SIZE} />
      <View style={[styles.fill, !isLargeText && styles.columns]}>
        <View style={[styles.label, !isLargeText && styles.fill]}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}{' '}
            <Text variant="caption" color="onSurfaceVariant">
              {shareText}
            </Text>
          </Text>
          <ChangeBadge change={change} />
        </View>
        <Text variant="amount">{amountText}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
