import once from 'lodash/once';
import replyChecks from '@/data/chat/replyChecks.json';
import subjectWords from '@/data/chat/subjects.json';
import { createPhraseIndex, findPhrases } from '../text/phraseIndex';
import type { ParsedNumber } from '../text/readNumber';
import { listStems, tokenize, type Token } from '../text/tokenize';
import { findMonthNumber, getVocabularyStems } from '../text/vocabulary';
import { includesStem } from '../text/words';

export interface ComparedTexts {
  reply: string;
  factText: string;
  question: string;
  /** The words of the names in the facts. */
  nameStems: ReadonlySet<string>;
}

/** Something that a text says about a number, such as the month `10` or the measure `spend`. */
export interface Attribute {
  dimension: string;
  value: string;
}

export interface Claim {
  number: ParsedNumber;
  isNegative: boolean;
  /** From the number's own clause. */
  attributes: Attribute[];
  /** From the whole sentence. */
  sentenceAttributes: Attribute[];
}

/** Matches the boundary between two sentences: `. `. */
const SENTENCE_BOUNDARY_PATTERN = /[.!?]+(?: |$)/;

/** Matches the boundary between two clauses: `, ` or ` and `. */
const CLAUSE_BOUNDARY_PATTERN = /[,;:] |[()—]| (?:and|but|while|against|versus|compared) /;

/** Matches a word that begins with a capital letter: `Tesco`. */
const CAPITALIZED_PATTERN = /^[A-Z]/;

const getAttributeIndex = once(() =>
  createPhraseIndex<Attribute>([
    ...Object.entries(replyChecks.attributes).flatMap(([dimension, lists]) =>
      Object.entries<string[]>(lists).map(
        ([value, phrases]) => [{ dimension, value }, phrases] as const,
      ),
    ),
    ...Object.entries(subjectWords.categories).map(
      ([value, phrases]) => [{ dimension: 'subject', value }, phrases] as const,
    ),
    ...subjectWords.merchantGroups.map(
      ({ label, phrases }) => [{ dimension: 'subject', value: label }, phrases] as const,
    ),
  ]),
);

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY_PATTERN).filter((sentence) => sentence.trim() !== '');
}

export function splitClauses(sentence: string): string[] {
  return sentence.split(CLAUSE_BOUNDARY_PATTERN);
}

export function includesAttribute(
  attributes: readonly Attribute[],
  { dimension, value }: Attribute,
): boolean {
  return attributes.some(
    (attribute) => attribute.dimension === dimension && attribute.value === value,
  );
}

function isUncommonWord({ stem, number }: Token): boolean {
  return !number && !getVocabularyStems().has(stem);
}

export function isCapitalizedName(token: Token): boolean {
  return isUncommonWord(token) && CAPITALIZED_PATTERN.test(token.text);
}

export function readAttributes(
  tokens: readonly Token[],
  nameStems: ReadonlySet<string>,
): Attribute[] {
  const wordAttributes = tokens.flatMap((token, index) => {
    const month = token.text === 'may' ? undefined : findMonthNumber(token.stem);
    if (month) {
      return { dimension: 'month', value: String(month) };
    }
    const isInNamePosition =
      nameStems.has(token.stem) || includesStem(['on', 'at'], tokens[index - 1]?.stem);
    const isName = isCapitalizedName(token) || (isUncommonWord(token) && isInNamePosition);
    return isName ? { dimension: 'subject', value: token.stem } : [];
  });
  const phraseMatches = findPhrases(getAttributeIndex(), listStems(tokens));
  return [...wordAttributes, ...phraseMatches.flatMap(({ values }) => values)];
}

/** `one` is a number only before a unit: `one payment`, but not `one of them`. */
function listNumberTokens(tokens: readonly Token[]): Token[] {
  return tokens.filter(({ stem, number }, index) => {
    if (stem !== 'one') {
      return number !== undefined;
    }
    const nextAttributes = readAttributes(tokens.slice(index + 1, index + 2), new Set());
    return nextAttributes.some(({ dimension }) => dimension === 'countUnit');
  });
}

/** Joins each clause that has no number to the next one, or at the end to the previous one. */
function groupClauses(clauses: readonly Token[][]): Token[][] {
  const groups: Token[][] = [];
  let pendingTokens: Token[] = [];
  for (const clause of clauses) {
    pendingTokens = [...pendingTokens, ...clause];
    if (listNumberTokens(clause).some((token) => !isDatePart(clause, token))) {
      groups.push(pendingTokens);
      pendingTokens = [];
    }
  }
  return [...groups.slice(0, -1), [...(groups.at(-1) ?? []), ...pendingTokens]];
}

/** Whether `token` is the day or year beside a month name: `25 Dec`, `July 2026`. */
function isDatePart(tokens: readonly Token[], token: Token): boolean {
  const index = tokens.indexOf(token);
  return (
    token.number?.kind !== 'money' &&
    [tokens[index - 1], tokens[index + 1]].some((neighbor) => findMonthNumber(neighbor?.stem ?? ''))
  );
}

/** Lists every number in `text`, in digits or in words, with what the text says about it. */
export function readClaims(text: string, nameStems: ReadonlySet<string>): Claim[] {
  return splitSentences(text).flatMap((sentence) => {
    const clauses = groupClauses(splitClauses(sentence).map((clause) => tokenize(clause)));
    const sentenceAttributes = clauses.flatMap((clause) => readAttributes(clause, nameStems));
    return clauses.flatMap((clause) => {
      const attributes = readAttributes(clause, nameStems);
      return listNumberTokens(clause).flatMap((token) => {
        if (!token.number) {
          return [];
        }
        const isDate = isDatePart(clause, token);
        return {
          number: isDate ? { ...token.number, kind: 'ordinal' } : token.number,
          isNegative: token.followsDash && !isDate,
          attributes: isDate
            ? attributes.filter(({ dimension }) => dimension === 'month')
            : attributes,
          sentenceAttributes,
        };
      });
    });
  });
}
