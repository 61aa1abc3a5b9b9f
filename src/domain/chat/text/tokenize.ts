import deburr from 'lodash/deburr';
import type { DeviceLocale } from '@/types/locale';
import { readNumberAt, type ParsedNumber } from './readNumber';
import { APOSTROPHE_PATTERN, stemWord } from './words';

export interface Token {
  /** As typed, without diacritics and apostrophes. */
  text: string;
  stem: string;
  /** A hyphen, dash or minus sign precedes the token, as it does `June` in `April-June`. */
  followsDash: boolean;
  number?: ParsedNumber;
}

export interface TokenSpan {
  start: number;
  length: number;
}

/** Matches an ISO date, a slashed date, a number, a word or a symbol: `14/07`, `1,234.50`, `£`. */
const TOKEN_PATTERN =
  /\d{4}-\d\d(?:-\d\d)?\b|\d\d?\/\d{1,4}(?:\/\d{2,4})?|\d+(?:[.,]\d+)*|[a-z\u0370-\u1fff\u3040-\ud7af][a-z\d\u0370-\u1fff\u3040-\ud7af]*|[£$€¥₹%&/–−-]/gi;

/** Matches no word, so no phrase spans it. */
export const EMPTY_TOKEN: Token = { text: '', stem: '', followsDash: false };

const DASHES = ['-', '–', '−'];

const SYMBOL_WORDS = new Map([
  ['&', 'and'],
  ['/', 'per'],
]);

function splitTokens(text: string): Token[] {
  const parts = deburr(text).replace(APOSTROPHE_PATTERN, '').match(TOKEN_PATTERN) ?? [];
  return parts
    .map((part, index) => ({
      text: part,
      stem: SYMBOL_WORDS.get(part) ?? stemWord(part.toLowerCase()),
      followsDash: DASHES.includes(parts[index - 1] ?? ''),
    }))
    .filter((token) => !DASHES.includes(token.text));
}

/** Splits `text` into words. A number is one token with its currency and suffix: `£1.5k`. */
export function tokenize(
  text: string,
  decimalSeparator: DeviceLocale['decimalSeparator'] = '.',
): Token[] {
  const parts = splitTokens(text);
  const stems = listStems(parts);
  const tokens: Token[] = [];
  let nextIndex = 0;
  parts.forEach((part, index) => {
    if (index < nextIndex) {
      return;
    }
    const match = readNumberAt(stems, index, decimalSeparator);
    nextIndex = match?.end ?? index + 1;
    const stem = stems.slice(index, nextIndex).join('');
    tokens.push(match ? { ...part, stem, number: match.number } : part);
  });
  return tokens;
}

export function listStems(tokens: readonly Token[]): string[] {
  return tokens.map(({ stem }) => stem);
}

/** Replaces the tokens of `spans` with empty ones, so that a later step cannot match them. */
export function maskTokens(tokens: readonly Token[], spans: readonly TokenSpan[]): Token[] {
  return tokens.map((token, index) =>
    spans.some(({ start, length }) => index >= start && index < start + length)
      ? EMPTY_TOKEN
      : token,
  );
}

/** Calls `matchAt` from left to right, and resumes after each match that it returns. */
export function scanTokens<Match extends TokenSpan>(
  tokens: readonly Token[],
  matchAt: (start: number) => Match | null | undefined,
): Match[] {
  const matches: Match[] = [];
  let start = 0;
  while (start < tokens.length) {
    const match = matchAt(start);
    if (match) {
      matches.push(match);
    }
    start += match?.length ?? 1;
  }
  return matches;
}
