import type { DeviceLocale } from '@/types/locale';
import type { Transaction } from '@/types/transactions';
import { memoizeByIdentity } from '@/utils/memoize';
import { getAbsoluteAmount } from '@/utils/money';
import { parseAmountInput } from '@/utils/parseAmountInput';
import { collapseWhitespace, foldText } from '@/utils/text';

export type PartitionSearch = (partition: readonly Transaction[]) => readonly Transaction[];

/** Matches a straight or typographic apostrophe, so that `sainsburys` finds `Sainsbury’s`. */
const APOSTROPHE_PATTERN = /['’]/g;

function normalizeSearchText(text: string): string {
  return foldText(text.replace(APOSTROPHE_PATTERN, ''));
}

/** Returns the searchable text of each row of `partition`, and caches it. */
export const indexPartition = memoizeByIdentity((partition: readonly Transaction[]): string[] =>
  partition.map(({ merchant, description, note, amount }) =>
    normalizeSearchText(`${merchant} ${description} ${note} ${amount}`),
  ),
);

/** A row matches when its text has every word of `query`, or its amount equals `query`. */
export function createPartitionSearch(
  query: string,
  decimalSeparator: DeviceLocale['decimalSeparator'],
): PartitionSearch {
  const [firstTerm = '', ...otherTerms] = collapseWhitespace(normalizeSearchText(query))
    .trim()
    .split(' ');
  if (firstTerm === '') {
    return (partition) => partition;
  }
  const amount = parseAmountInput(query, decimalSeparator);
  const inflowAmount = amount && getAbsoluteAmount(amount);
  const outflowAmount = amount && `-${inflowAmount}`;
  return (partition) => {
    const texts = indexPartition(partition);
    return partition.filter((row, index) => {
      const text = texts[index] ?? '';
      const hasEveryTerm =
        text.includes(firstTerm) && otherTerms.every((term) => text.includes(term));
      return hasEveryTerm || row.amount === outflowAmount || row.amount === inflowAmount;
    });
  };
}
