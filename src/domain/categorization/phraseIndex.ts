import maxBy from 'lodash/maxBy';
import { appendToGroup } from '@/utils/appendToGroup';
import { listSpellingKeys } from './spellings';
import type { Phrase } from './words';

const WILDCARD = '*';

/** Stems are grouped by this many of their outer characters, so no stem may be shorter. */
const STEM_GROUP_LENGTH = 4;

interface Stem<Value> {
  key: string;
  value: Value;
}

export interface PhraseIndex<Value> {
  valuesByKey: Map<string, Value>;
  prefixStems: Map<string, Stem<Value>[]>;
  suffixStems: Map<string, Stem<Value>[]>;
}

/** `key` is the entry's key, which for a stem is only a part of the matched word. */
export interface PhraseMatch<Value> extends Phrase {
  value: Value;
}

export function createPhraseIndex<Value>(): PhraseIndex<Value> {
  return { valuesByKey: new Map(), prefixStems: new Map(), suffixStems: new Map() };
}

/**
 * Replaces the value of an earlier entry with the same key. An entry matches whole words, unless a
 * wildcard makes it the stem of a compound word: `*versicherung` or `amzn*`.
 */
export function addEntry<Value>(index: PhraseIndex<Value>, entry: string, value: Value): void {
  listSpellingKeys(entry).forEach((key) => {
    index.valuesByKey.set(key, value);
    if (entry.endsWith(WILDCARD)) {
      appendToGroup(index.prefixStems, key.slice(0, STEM_GROUP_LENGTH), { key, value });
    }
    if (entry.startsWith(WILDCARD)) {
      appendToGroup(index.suffixStems, key.slice(-STEM_GROUP_LENGTH), { key, value });
    }
  });
}

function findStem<Value>(index: PhraseIndex<Value>, wordKey: string): Stem<Value> | undefined {
  // The last part of a compound word says what it is, so a suffix wins.
  const suffixStems = index.suffixStems.get(wordKey.slice(-STEM_GROUP_LENGTH));
  const prefixStems = index.prefixStems.get(wordKey.slice(0, STEM_GROUP_LENGTH));
  if (!suffixStems && !prefixStems) {
    return undefined;
  }
  return (
    maxBy(
      suffixStems?.filter(({ key }) => wordKey.endsWith(key)),
      getKeyLength,
    ) ??
    maxBy(
      prefixStems?.filter(({ key }) => wordKey.startsWith(key)),
      getKeyLength,
    )
  );
}

export function getKeyLength({ key }: { key: string }): number {
  return key.length;
}

/** The matches keep the order of `phrases`. */
export function findMatches<Value>(
  index: PhraseIndex<Value>,
  phrases: readonly Phrase[],
): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  phrases.forEach(({ key, start, end }) => {
    const value = index.valuesByKey.get(key);
    if (value !== undefined) {
      matches.push({ key, start, end, value });
    } else if (end - start === 1 && key.length > STEM_GROUP_LENGTH) {
      const stem = findStem(index, key);
      if (stem) {
        matches.push({ key: stem.key, start, end, value: stem.value });
      }
    }
  });
  return matches;
}
