import { appendToGroup } from '@/utils/appendToGroup';
import { stemWord } from './words';

interface PhraseEntry<Value> {
  stems: string[];
  value: Value;
}

/** Entries keyed by their first stem. */
export type StemIndex<Value> = ReadonlyMap<string, PhraseEntry<Value>[]>;

export interface PhraseMatch<Value> {
  start: number;
  length: number;
  /** More than one when the same phrase is listed under several values. */
  values: Value[];
}

/** Each phrase is lower case, with single spaces between its words. */
export function createStemIndex<Value>(
  groups: readonly (readonly [value: Value, phrases: readonly string[]])[],
): StemIndex<Value> {
  const index = new Map<string, PhraseEntry<Value>[]>();
  for (const [value, phrases] of groups) {
    for (const phrase of phrases) {
      const stems = phrase.split(' ').map(stemWord);
      appendToGroup(index, stems[0] ?? '', { stems, value });
    }
  }
  return index;
}

/** Indexes a JSON object of phrase lists. The value of a match is its list's key. */
export function indexPhraseLists<Key extends string>(
  lists: Record<Key, readonly string[]>,
): StemIndex<Key> {
  return createStemIndex(Object.entries(lists) as [Key, string[]][]);
}

/** Returns the longest phrase that begins at `stems[start]`. */
export function matchPhraseAt<Value>(
  index: StemIndex<Value>,
  stems: readonly string[],
  start: number,
): PhraseMatch<Value> | null {
  const entries = (index.get(stems[start] ?? '') ?? []).filter((entry) =>
    entry.stems.every((stem, offset) => stem === stems[start + offset]),
  );
  if (entries.length === 0) {
    return null;
  }
  const length = Math.max(...entries.map((entry) => entry.stems.length));
  const values = entries.filter((entry) => entry.stems.length === length).map(({ value }) => value);
  return { start, length, values };
}

/** Lists the matches in order. Matches may overlap, but none lies wholly inside another. */
export function findPhrases<Value>(
  index: StemIndex<Value>,
  stems: readonly string[],
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  let matchedEnd = 0;
  stems.forEach((_stem, start) => {
    const match = matchPhraseAt(index, stems, start);
    if (match && start + match.length > matchedEnd) {
      matches.push(match);
      matchedEnd = start + match.length;
    }
  });
  return matches;
}

/** Returns the longest phrase that ends just before `stems[end]`. */
export function matchPhraseBefore<Value>(
  index: StemIndex<Value>,
  stems: readonly string[],
  end: number,
): PhraseMatch<Value> | undefined {
  return findPhrases(index, stems.slice(0, end)).find(
    ({ start, length }) => start + length === end,
  );
}
