import type { Transaction } from '@/types/transactions';
import { memoizeByIdentity } from '@/utils/memoize';
import { foldText } from '@/utils/text';

/** Matches a run of lower-case letters, in any script: `marcus`. */
const WORD_PATTERN = /[a-z\u00c0-\u1fff\u3040-\uffff]+/g;

export function listWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

const getPaddedWords = memoizeByIdentity(
  ({ description }: Transaction) => ` ${listWords(description).join(' ')} `,
);

/** Matches whole words of the description. `phrase` is folded, with single spaces. */
export function hasPhrase(transaction: Transaction, phrase: string): boolean {
  return getPaddedWords(transaction).includes(` ${phrase} `);
}
