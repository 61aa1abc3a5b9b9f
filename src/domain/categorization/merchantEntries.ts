/**
 * An entry of a merchant list is a display name and the other spellings that banks print:
 * `Whole Foods|wholefds`. A marker before a spelling narrows its scope: `=Next|next directory`.
 */

/**
 * `anywhere`: at any position in the description. `start`: at the start of the merchant's name.
 * `whole`: only as the whole name, because the spelling is an ordinary word.
 */
export type MatchScope = 'anywhere' | 'start' | 'whole';

interface Spelling {
  text: string;
  scope: MatchScope;
}

/** The region code of merchants that trade in many countries. */
export const WORLDWIDE = 'WORLDWIDE';

export const SPELLING_SEPARATOR = '|';
export const WHOLE_NAME_MARKER = '=';
const START_MARKER = '^';

/** A shorter spelling occurs by chance in references and addresses. */
const MIN_DISTINCTIVE_LENGTH = 5;

function parseSpelling(text: string): Spelling {
  switch (text[0]) {
    case WHOLE_NAME_MARKER:
      return { text: text.slice(1), scope: 'whole' };
    case START_MARKER:
      return { text: text.slice(1), scope: 'start' };
    default:
      return { text, scope: text.length < MIN_DISTINCTIVE_LENGTH ? 'start' : 'anywhere' };
  }
}

export function parseMerchantEntry(entry: string): { name: string; spellings: Spelling[] } {
  const spellings = entry.split(SPELLING_SEPARATOR).map(parseSpelling);
  return { name: spellings[0]?.text ?? entry, spellings };
}
