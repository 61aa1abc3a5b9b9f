import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard, Text } from '@/components/ui';
import { ASSET_KIND_DETAILS } from '@/constants/assetKinds';
import { RADIUS, SPACING } from '@/constants/theme';
import type { NetWorth, ValuedItem } from '@/domain/net-worth/calculateNetWorth';
import { groupItemsByKind } from '@/domain/net-worth/groupItemsByKind';
import { useTable } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { formatMoney } from '@/utils/formatMoney';
import { Decimal } from '@/utils/money';
import { EmergencyFundRow } from './EmergencyFundRow';

interface BalanceBarProps {
  label: string;
  amount: Decimal;
  /** The amount that fills the track. */
  maximum: Decimal;
  items: readonly ValuedItem[];
}

/** Each segment has the colour of its kind's icon in the list below. */
function BalanceBar({ label, amount, maximum, items }: BalanceBarProps): ReactNode {
  const { colors } = useTheme();
  const { homeCurrency } = useTable('settings');
  return (
    <View accessible style={styles.bar}>
      <View style={styles.labels}>
        <Text color="onSurfaceVariant">{label}</Text>
        <Text variant="amount">{formatMoney(amount, homeCurrency)}</Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {amount.greaterThan(0) && (
          <View style={[styles.track, { width: `${amount.dividedBy(maximum).toNumber() * 100}%` }]}>
            {groupItemsByKind(items).map(
              ({ kind, total }) =>
                total && (
                  <View
                    key={kind}
                    style={{
                      flexGrow: total.abs().dividedBy(amount).toNumber(),
                      backgroundColor: ASSET_KIND_DETAILS[kind].color,
                    }}
                  />
                ),
            )}
          </View>
        )}
      </View>
    </View>
  );
}

export function BalanceSheetCard({ netWorth }: { netWorth: NetWorth }): ReactNode {
  const { assets, debts, items } = netWorth;
  const maximum = Decimal.max(assets, debts);
  const assetItems = items.filter(({ item }) => !item.isDebt);
  const debtItems = items.filter(({ item }) => item.isDebt);
  return (
    <ListCard>
      <View style={styles.bars}>
        <BalanceBar label="Assets" amount={assets} maximum={maximum} items={assetItems} />
        <BalanceBar label="Debts" amount={debts} maximum={maximum} items={debtItems} />
      </View>
      <EmergencyFundRow />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.md, paddingVertical: SPACING.lg },
  bar: { gap: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  track: {
    flexDirection: 'row',
    gap: SPACING.xxs,
    height: SPACING.sm,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
