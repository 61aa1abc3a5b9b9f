import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, IconBadge, ListRow, Text } from '@/components/ui';
import { SPACING, type ColorName } from '@/constants/theme';
import { useTable } from '@/hooks/useStore';
import type { Category } from '@/types/categories';
import type { Transaction } from '@/types/transactions';
import { formatMoney } from '@/utils/formatMoney';
import { isNegativeAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';

type DisplayedFields = Pick<Transaction, 'merchant' | 'amount' | 'currency' | 'categoryId'> &
  Partial<Pick<Transaction, 'excluded'>>;

interface TransactionRowProps {
  transaction: DisplayedFields;
  /** Follows the category chip, such as the account or the date. */
  detail: string;
  /** Moves a `detail` that does not fit under the chip, instead of truncating it. */
  keepsWholeDetail?: boolean;
  onPress?: () => void;
}

/** The detail is truncated down to this width, and then moves under the category chip. */
const MIN_DETAIL_WIDTH = 48;

function getAmountColor({ amount, excluded }: DisplayedFields, category: Category): ColorName {
  if (excluded || category.kind === 'transfer') {
    return 'onSurfaceVariant';
  }
  return isNegativeAmount(amount) ? 'onSurface' : 'success';
}

export function TransactionRow({
  transaction,
  detail,
  keepsWholeDetail,
  onPress,
}: TransactionRowProps): ReactNode {
  const { homeCurrency } = useTable('settings');
  const category = getRecord(useTable('categories'), transaction.categoryId);
  return (
    <ListRow
      title={transaction.merchant}
      leading={<IconBadge icon={category.icon} hexColor={category.color} />}
      subtitle={
        <View style={styles.subtitle}>
          <Badge label={category.name} />
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={keepsWholeDetail ? undefined : 1}
            style={!keepsWholeDetail && styles.truncatedDetail}
          >
            {detail}
          </Text>
        </View>
      }
      trailing={
        <Text variant="amount" color={getAmountColor(transaction, category)}>
          {formatMoney(transaction.amount, transaction.currency, { showPlus: true, homeCurrency })}
        </Text>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  truncatedDetail: { flexGrow: 1, flexBasis: MIN_DETAIL_WIDTH },
});
