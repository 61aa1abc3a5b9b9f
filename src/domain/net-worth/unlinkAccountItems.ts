import type { Snapshot } from '@/types/store';

/** The items keep the values that the user entered, and lose those of the account's statements. */
export function unlinkAccountItems(
  { assetItems }: Pick<Snapshot, 'assetItems'>,
  accountId: string,
): Partial<Snapshot> {
  if (!assetItems.some(({ linkedAccountId }) => linkedAccountId === accountId)) {
    return {};
  }
  return {
    assetItems: assetItems.map((item) =>
      item.linkedAccountId === accountId ? { ...item, linkedAccountId: null } : item,
    ),
  };
}
