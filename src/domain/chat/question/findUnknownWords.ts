import once from 'lodash/once';
import calendar from '@/data/chat/calendar.json';
import grammar from '@/data/chat/grammar.json';
import { scanTokens, type Token } from '../text/tokenize';
import { getVocabularyStems } from '../text/vocabulary';
import { includesStem, stemWord } from '../text/words';
import type { SubjectMatch } from './query';

interface UnknownWords extends SubjectMatch {
  /** False for words that only decorate the question, such as an unlisted verb. */
  isSubject: boolean;
}

/** After these, even a common word is what the money went on: `on work`. */
const STRONG_PREPOSITIONS = ['on', 'at'];

/** Next to these, an unknown word is a subject beside a known one: `Tesco or Lidl`. */
const LIST_WORDS = ['and', 'or', 'vs', 'versus', 'than'];

/** Matches the ending of an adverb or a past tense: `roughly`, `frittered`. */
const VERB_OR_ADVERB_PATTERN = /(ly|ed)$/;

const getFillerStems = once(
  () =>
    new Set(
      [
        ...grammar.fillerWords,
        ...Object.values(calendar.units).flat(),
        ...calendar.rangeConnectors,
        ...calendar.boundaryWords,
        ...calendar.otherWords,
      ].map(stemWord),
    ),
);

function isUnknown(token: Token | undefined): boolean {
  return (
    token !== undefined &&
    token.stem.length > 1 &&
    !token.number &&
    !getFillerStems().has(token.stem)
  );
}

function findLeadingStem(tokens: readonly Token[], start: number): string | undefined {
  let index = start - 1;
  while (includesStem(grammar.determiners, tokens[index]?.stem)) {
    index -= 1;
  }
  return tokens[index]?.stem;
}

function isPrepositionObject({ stem, number }: Token, leadingStem: string | undefined): boolean {
  const { determiners, genericObjects, subjectPrepositions, verbLeaders } = grammar;
  const functionWords = [...determiners, ...genericObjects, ...subjectPrepositions, ...verbLeaders];
  return (
    stem !== '' &&
    !number &&
    includesStem(STRONG_PREPOSITIONS, leadingStem) &&
    !includesStem(functionWords, stem)
  );
}

function readTextSubject(
  tokens: readonly Token[],
  remainingTokens: readonly Token[],
  start: number,
): SubjectMatch {
  let length = 1;
  while (isUnknown(remainingTokens[start + length])) {
    length += 1;
  }
  const name = tokens
    .slice(start, start + length)
    .map(({ text }) => text)
    .join(' ');
  return { start, length, subject: { kind: 'text', name } };
}

/** Finds an unknown merchant whose name is made of vocabulary words: `at Best Buy`. */
export function findCommonWordNames(remainingTokens: readonly Token[]): SubjectMatch[] {
  return scanTokens(remainingTokens, (start) => {
    const token = remainingTokens[start];
    const isName =
      token &&
      remainingTokens[start - 1]?.stem === 'at' &&
      isUnknown(token) &&
      getVocabularyStems().has(token.stem) &&
      isPrepositionObject(token, 'at');
    return isName ? readTextSubject(remainingTokens, remainingTokens, start) : null;
  });
}

/** Lists the runs of words that no step recognized. `remainingTokens` is `tokens` after masking. */
export function findUnknownWords(
  tokens: readonly Token[],
  remainingTokens: readonly Token[],
  hasKnownSubject: boolean,
): UnknownWords[] {
  return scanTokens(remainingTokens, (start) => {
    const token = remainingTokens[start];
    const leadingStem = findLeadingStem(tokens, start);
    if (
      !token ||
      !(isUnknown(token) || (!hasKnownSubject && isPrepositionObject(token, leadingStem)))
    ) {
      return null;
    }
    const match = readTextSubject(tokens, remainingTokens, start);
    const nextStem = tokens[start + match.length]?.stem;
    const isVerbOrAdverb =
      includesStem(grammar.verbLeaders, tokens[start - 1]?.stem) ||
      includesStem(grammar.verbFollowers, nextStem) ||
      VERB_OR_ADVERB_PATTERN.test(token.stem);
    const isSubject = hasKnownSubject
      ? includesStem([...STRONG_PREPOSITIONS, 'from', ...LIST_WORDS], leadingStem) ||
        includesStem(LIST_WORDS, nextStem)
      : includesStem(grammar.subjectPrepositions, leadingStem) || !isVerbOrAdverb;
    return { ...match, isSubject };
  });
}
