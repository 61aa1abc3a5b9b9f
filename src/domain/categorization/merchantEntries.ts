/**
 * An entry of a merchant list is a display name and the other spellings that banks print:
 * `Whole Foods|wholefds`. A marker before a spelling sets its scope: `=Next|next directory`.
 */

/**
 * `anywhere` (`+`, the default for a long spelling): at any position in the description.
 * `start` (`^`, the default for a short one): at the start of the merchant's name.
 * `whole` (`=`): only as the whole name, because the spelling is an ordinary word.
 */
export type MatchScope = 'anywhere' | 'start' | 'whole';

interface Spelling {
  text: string;
  scope: MatchScope;
}

export interface KnownMerchant {
  name: string;
  categoryId: string;
  /** The spelling that matched. */
  spelling: string;
  scope: MatchScope;
  /** Whether the merchant trades in the user's region. */
  isLocal: boolean;
}

/** The region code of merchants that trade in many countries. */
export const WORLDWIDE = 'WORLDWIDE';

const SPELLING_SEPARATOR = '|';
export const WHOLE_NAME_MARKER = '=';

const SCOPES_BY_MARKER = new Map<string, MatchScope>([
  [WHOLE_NAME_MARKER, 'whole'],
  ['^', 'start'],
  ['+', 'anywhere'],
]);

/** A shorter spelling occurs by chance in references, addresses and other names. */
export const MIN_DISTINCTIVE_LENGTH = 5;

export function parseSpelling(text: string): Spelling {
  const markedScope = SCOPES_BY_MARKER.get(text.charAt(0));
  if (markedScope) {
    return { text: text.slice(1), scope: markedScope };
  }
  return { text, scope: text.length < MIN_DISTINCTIVE_LENGTH ? 'start' : 'anywhere' };
}

export function parseMerchantEntry(entry: string): { name: string; spellings: Spelling[] } {
  const spellings = entry.split(SPELLING_SEPARATOR).map(parseSpelling);
  return { name: spellings[0]?.text ?? entry, spellings };
}
