import type { Account, AccountDetails } from '@/types/accounts';
import type { Snapshot } from '@/types/store';
import { negateAmount } from '@/utils/money';
import { updateRecord } from '@/utils/records';
import { getLinkedItemFields } from './linkedAccounts';

type ItemTables = Pick<Snapshot, 'assetItems' | 'valuePoints'>;

/**
 * Gives the item linked to `account` the currency of `details`, and its kind when the account
 * turns from cash into a debt or back. Entered values then change sign, so net worth does not move.
 */
export function updateLinkedItem(
  { assetItems, valuePoints }: ItemTables,
  account: Account,
  details: AccountDetails,
): Partial<ItemTables> {
  const item = assetItems.find(({ linkedAccountId }) => linkedAccountId === account.id);
  if (!item) {
    return {};
  }
  const { currency, kind, isDebt } = getLinkedItemFields({ ...account, ...details });
  if (isDebt === getLinkedItemFields(account).isDebt || isDebt === item.isDebt) {
    return { assetItems: updateRecord(assetItems, item.id, { currency }) };
  }
  return {
    assetItems: updateRecord(assetItems, item.id, { currency, kind, isDebt }),
    valuePoints: valuePoints.map((point) =>
      point.itemId === item.id ? { ...point, value: negateAmount(point.value) } : point,
    ),
  };
}
