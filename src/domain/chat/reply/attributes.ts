import once from 'lodash/once';
import replyChecks from '@/data/chat/replyChecks.json';
import subjectWords from '@/data/chat/subjects.json';
import { createStemIndex, findPhrases, type PhraseMatch } from '../text/stemIndex';
import { listStems, type Token } from '../text/tokenize';
import { findMonthNumber, getVocabularyStems } from '../text/vocabulary';
import { includesStem } from '../text/words';

/** Something that a text says about a number, such as the month `10` or the measure `spend`. */
export interface Attribute {
  dimension: string;
  value: string;
}

/** Matches a word that begins with a capital letter: `Tesco`. */
const CAPITALIZED_PATTERN = /^[A-Z]/;

/** A neutral phrase has no attribute, and hides those inside it: `not` in `not right now`. */
const getAttributeIndex = once(() =>
  createStemIndex<Attribute | null>([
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
    [{ dimension: 'negation', value: 'not' }, [...replyChecks.negators, ...replyChecks.denials]],
    [null, replyChecks.neutralPhrases],
  ]),
);

export function findAttributePhrases(tokens: readonly Token[]): PhraseMatch<Attribute | null>[] {
  return findPhrases(getAttributeIndex(), listStems(tokens));
}

export function includesAttribute(
  attributes: readonly Attribute[],
  { dimension, value }: Attribute,
): boolean {
  return attributes.some(
    (attribute) => attribute.dimension === dimension && attribute.value === value,
  );
}

export function filterDimensions(
  attributes: readonly Attribute[],
  ...dimensions: string[]
): Attribute[] {
  return attributes.filter(({ dimension }) => dimensions.includes(dimension));
}

function isUncommonWord({ stem, number }: Token): boolean {
  return stem !== '' && !number && !getVocabularyStems().has(stem);
}

export function isCapitalizedName(token: Token): boolean {
  return (
    CAPITALIZED_PATTERN.test(token.text) &&
    isUncommonWord(token) &&
    !getAttributeIndex().has(token.stem)
  );
}

/** `nameStems` are the words of the names in the facts. */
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
  const phraseAttributes = findAttributePhrases(tokens).flatMap(({ values }) => values);
  return [...wordAttributes, ...phraseAttributes.filter((attribute) => attribute !== null)];
}
