import type { Transaction } from '@/types/transactions';
import { listWords } from '../descriptionPhrases';

/** One word, such as `Payment` or `Venmo`, identifies no account holder. */
const MIN_NAME_WORD_COUNT = 2;

const MIN_SURNAME_LENGTH = 3;

function isSameWordOrInitial(word: string, otherWord: string): boolean {
  return word === otherWord || word === otherWord[0] || word[0] === otherWord;
}

function includesName(description: string, name: string): boolean {
  const nameWords = listWords(name);
  if (nameWords.length < MIN_NAME_WORD_COUNT) {
    return false;
  }
  const words = listWords(description);
  const surname = nameWords.find(
    (word) => word.length >= MIN_SURNAME_LENGTH && words.includes(word),
  );
  const otherWords = words.filter((word) => word !== surname);
  return (
    surname !== undefined &&
    nameWords.every(
      (nameWord) =>
        nameWord === surname || otherWords.some((word) => isSameWordOrInitial(nameWord, word)),
    )
  );
}

/**
 * Whether both rows name the same counterparty, in any word order: `A CUSTOMER`, `CUSTOMER ANON`.
 * In a transfer between two banks, each bank prints the user's own name.
 */
export function hasSharedName(row: Transaction, otherRow: Transaction): boolean {
  return (
    includesName(row.description, otherRow.merchant) ||
    includesName(otherRow.description, row.merchant)
  );
}
