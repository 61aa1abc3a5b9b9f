import { toPhraseKey } from './words';

/** Matches a character that banks either drop, reduce to its base letter or spell out: `ä`. */
const EXPANDABLE_PATTERN = /[&äöüøå]/gi;

const EXPANSIONS = new Map([
  ['&', 'and'],
  ['ä', 'ae'],
  ['ö', 'oe'],
  ['ü', 'ue'],
  ['ø', 'oe'],
  ['å', 'aa'],
]);

function expandCharacter(character: string): string {
  return EXPANSIONS.get(character.toLowerCase()) ?? character;
}

/** Lists the keys of a word list entry: `Bäckerei` has `backerei` and `baeckerei`. */
export function listSpellingKeys(entry: string): string[] {
  const expandedEntry = entry.replace(EXPANDABLE_PATTERN, expandCharacter);
  return expandedEntry === entry
    ? [toPhraseKey(entry)]
    : [toPhraseKey(entry), toPhraseKey(expandedEntry)];
}
