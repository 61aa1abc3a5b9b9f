import once from 'lodash/once';
import rowWords from '@/data/statements/rowWords.json';
import type { Direction } from './amountText';
import { containsPhrase, listWordNgrams, normalizePhrase, splitFoldedWords } from './words';

const MAX_LABEL_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 120;
const MAX_PHRASE_WORD_COUNT = 3;
const WORDING_PRECEDENCE = ['cardRepayment', 'salary', 'inflow', 'outflow'] as const;

/** Returns a function that finds the key whose list has a normalized phrase. It indexes lazily. */
export function createPhraseLookup<Key extends string>(
  phrasesByKey: Record<Key, string[]>,
): (phrase: string) => Key | null {
  const getIndex = once(() => {
    const keys = Object.keys(phrasesByKey) as Key[];
    return new Map(
      keys.flatMap((key) => phrasesByKey[key].map((phrase) => [phrase, key] as const)),
    );
  });
  return (phrase) => getIndex().get(phrase) ?? null;
}

const lookUpIndicator = createPhraseLookup(rowWords.indicators);
const lookUpStatus = createPhraseLookup(rowWords.statuses);
const lookUpDescription = createPhraseLookup(rowWords.descriptions);

function normalizeLabel(cell: string): string {
  return cell.length > MAX_LABEL_LENGTH ? '' : normalizePhrase(cell);
}

/** Reads a cell that holds only a direction: `DR`, `Bij`, `+`. */
export function findExactIndicator(cell: string): Direction | null {
  if (cell === '+' || cell === '-') {
    return cell === '+' ? 'credit' : 'debit';
  }
  return lookUpIndicator(normalizeLabel(cell));
}

/** Also reads a transaction type that contains a direction: `ACH_CREDIT`, `ATM withdrawal`. */
export function findIndicator(cell: string): Direction | null {
  const longWords = normalizeLabel(cell)
    .split(' ')
    .filter((word) => word.length > 2);
  return (
    findExactIndicator(cell) ??
    listWordNgrams(longWords, MAX_PHRASE_WORD_COUNT).map(lookUpIndicator).find(Boolean) ??
    null
  );
}

/** `pending` also covers declined and reverted rows. */
export function findStatus(cell: string): 'pending' | 'booked' | null {
  return lookUpStatus(normalizeLabel(cell));
}

/** Returns what `description` says about a row. A refund from a shop is an inflow. */
export function classifyWording(description: string): keyof typeof rowWords.descriptions | null {
  const words = splitFoldedWords(description.slice(0, MAX_DESCRIPTION_LENGTH));
  const kinds = listWordNgrams(words, MAX_PHRASE_WORD_COUNT).map(lookUpDescription);
  return WORDING_PRECEDENCE.find((kind) => kinds.includes(kind)) ?? null;
}

function hasAnyWord(description: string, words: readonly string[]): boolean {
  return splitFoldedWords(description.slice(0, MAX_DESCRIPTION_LENGTH)).some((word) =>
    words.includes(word),
  );
}

/** A payment is an outflow of a current account, but an inflow of a card. */
export function hasPaymentWord(description: string): boolean {
  return hasAnyWord(description, rowWords.paymentWords);
}

/** Words such as `transfer` and `interest` give no direction, but rule out a purchase. */
export function hasNonPurchaseWord(description: string): boolean {
  return hasAnyWord(description, rowWords.nonPurchaseWords);
}

/** Whether an inflow with `description` repays a card. No other account receives a direct debit. */
export function isRepaymentWording(description: string): boolean {
  const text = normalizePhrase(description.slice(0, MAX_DESCRIPTION_LENGTH));
  return (
    rowWords.automaticPaymentPhrases.some((phrase) => containsPhrase(text, phrase)) ||
    classifyWording(description) === 'cardRepayment'
  );
}

/** Returns 1 for the wording of an inflow, -1 for that of an outflow, else 0. */
export function getWordingSign(description: string): number {
  const kind = classifyWording(description);
  if (kind === null) {
    return 0;
  }
  return kind === 'outflow' ? -1 : 1;
}
