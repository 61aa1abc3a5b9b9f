import findLastIndex from 'lodash/findLastIndex';
import { EMPTY_TOKEN, tokenize, type Token } from '../text/tokenize';
import { findMonthNumber } from '../text/vocabulary';
import { readAttributes } from './attributes';

/** Matches the boundary between two sentences: `. `. */
const SENTENCE_BOUNDARY_PATTERN = /[.!?]+(?: |$)/;

/** Matches the boundary between two clauses: `, ` or ` and `. */
const CLAUSE_BOUNDARY_PATTERN = /[,;:] |[()—]| (?:and|but|while|versus|compared) /;

/** Matches a year: `2026`. */
const YEAR_PATTERN = /^(19|20)\d\d$/;

/** These begin the words about a clause's second number: `£5 in July to £9 in August`. */
const NUMBER_CONNECTORS = ['than', 'vs', 'against', 'from', 'to', 'with', 'of', 'after', 'or'];

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY_PATTERN).filter((sentence) => sentence.trim() !== '');
}

export function splitClauses(sentence: string): string[] {
  return sentence.split(CLAUSE_BOUNDARY_PATTERN);
}

export function isYear(stem: string): boolean {
  return YEAR_PATTERN.test(stem);
}

function precedesCountUnit(tokens: readonly Token[], index: number): boolean {
  const nextAttributes = readAttributes(tokens.slice(index + 1, index + 2), new Set());
  return nextAttributes.some(({ dimension }) => dimension === 'countUnit');
}

/** Whether `tokens[index]` is a year, or the day beside a month name: `25 Dec`. */
export function isDatePart(tokens: readonly Token[], index: number): boolean {
  const { stem, number } = tokens[index] ?? EMPTY_TOKEN;
  if (
    (number?.kind !== 'plain' && number?.kind !== 'ordinal') ||
    precedesCountUnit(tokens, index)
  ) {
    return false;
  }
  return (
    isYear(stem) ||
    [tokens[index - 1], tokens[index + 1]].some((neighbor) => findMonthNumber(neighbor?.stem ?? ''))
  );
}

/** `one` is a number only before a unit: `one payment`, but not `one of them`. */
export function isNumberAt(tokens: readonly Token[], index: number): boolean {
  const { stem, number } = tokens[index] ?? EMPTY_TOKEN;
  return stem === 'one' ? precedesCountUnit(tokens, index) : number !== undefined;
}

function listQuantityIndexes(tokens: readonly Token[]): number[] {
  return [...tokens.keys()].filter(
    (index) => isNumberAt(tokens, index) && !isDatePart(tokens, index),
  );
}

/** A quantity is a number that is not part of a date. */
export function hasQuantity(tokens: readonly Token[]): boolean {
  return listQuantityIndexes(tokens).length > 0;
}

function splitBetweenQuantities(clause: readonly Token[]): (readonly Token[])[] {
  const [firstIndex, secondIndex] = listQuantityIndexes(clause);
  if (firstIndex === undefined || secondIndex === undefined) {
    return [clause];
  }
  const connectorIndex = findLastIndex(
    clause,
    ({ stem }) => NUMBER_CONNECTORS.includes(stem),
    secondIndex,
  );
  const boundary = connectorIndex > firstIndex ? connectorIndex : secondIndex;
  return [clause.slice(0, boundary), ...splitBetweenQuantities(clause.slice(boundary))];
}

/**
 * Splits `sentence` into segments with one quantity each. A clause that has none joins the next
 * segment, or at the end the previous one.
 */
export function splitSegments(sentence: string): Token[][] {
  const segments: Token[][] = [];
  let pendingTokens: Token[] = [];
  for (const part of splitClauses(sentence).flatMap((clause) =>
    splitBetweenQuantities(tokenize(clause)),
  )) {
    pendingTokens = [...pendingTokens, ...part, EMPTY_TOKEN];
    if (hasQuantity(part)) {
      segments.push(pendingTokens);
      pendingTokens = [];
    }
  }
  return [...segments.slice(0, -1), [...(segments.at(-1) ?? []), ...pendingTokens]];
}
