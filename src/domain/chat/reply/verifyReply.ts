import once from 'lodash/once';
import replyChecks from '@/data/chat/replyChecks.json';
import type { Verdict } from '../facts/computedAnswer';
import { QUOTED_NAME_PATTERN, removeQuotes } from '../text/quoting';
import { createStemIndex, findPhrases, indexPhraseLists } from '../text/stemIndex';
import { listStems, maskTokens, tokenize } from '../text/tokenize';
import { findMonthNumber } from '../text/vocabulary';
import { splitIntoStems } from '../text/words';
import { findAttributePhrases, isCapitalizedName } from './attributes';
import { findClaimDefect } from './findClaimDefect';
import { isContradiction } from './isContradiction';
import { splitSentences } from './splitText';

interface ReplyEvidence {
  question: string;
  /** The fact sentences of the prompt, with their names in quotes. */
  facts: readonly string[];
  verdict?: Verdict;
  isRoast?: boolean;
}

type ReplyDefect =
  | 'empty'
  | 'refusal'
  | 'inappropriate'
  | 'invented-number'
  | 'misattributed-number'
  | 'unsupported-statement'
  | 'invented-name'
  | 'unverifiable-word'
  | 'contradiction';

/** Matches a character that would be read as a number or a clause boundary: `7` in `7-Eleven`. */
const AMBIGUOUS_NAME_CHARACTER_PATTERN = /[\d.,;:!?()]/;

const getQualifierIndex = once(() => {
  const { stances, interjections, hedges, numberPrefixes, differenceSuffixes } = replyChecks;
  const lists = [stances, interjections, hedges, numberPrefixes].flatMap(Object.values<string[]>);
  return indexPhraseLists({ qualifier: [...lists.flat(), ...differenceSuffixes] });
});

function listMatchedPhrases(phrases: readonly string[], text: string): string[] {
  const index = createStemIndex(phrases.map((phrase) => [phrase, [phrase]] as const));
  return findPhrases(index, listStems(tokenize(text))).flatMap(({ values }) => values);
}

/** Whether `reply` uses one of `phrases` that `factText` does not. */
function addsPhrase(phrases: readonly string[], reply: string, factText: string): boolean {
  const factPhrases = listMatchedPhrases(phrases, factText);
  return listMatchedPhrases(phrases, reply).some((phrase) => !factPhrases.includes(phrase));
}

/** Replaces each name that contains a number with one word, so a name cannot supply a figure. */
function maskNames(text: string, names: readonly string[]): string {
  return names.reduce((maskedText, name, index) => {
    const isAmbiguous =
      AMBIGUOUS_NAME_CHARACTER_PATTERN.test(name) || tokenize(name).some(({ number }) => number);
    return isAmbiguous ? maskedText.split(name).join(`Name${index}`) : maskedText;
  }, removeQuotes(text));
}

/** Whether `reply` capitalizes, inside a sentence, a word outside `knownStems`. */
function addsName(reply: string, knownStems: ReadonlySet<string>): boolean {
  return splitSentences(reply).some((sentence) =>
    tokenize(sentence)
      .slice(1)
      .some((token) => isCapitalizedName(token) && !knownStems.has(token.stem)),
  );
}

/** Whether `reply` has a word outside `knownStems` whose meaning no check reads: `lost`, `tight`. */
function addsUnverifiableWord(reply: string, knownStems: ReadonlySet<string>): boolean {
  const tokens = tokenize(reply);
  const checkedSpans = [
    ...findAttributePhrases(tokens),
    ...findPhrases(getQualifierIndex(), listStems(tokens)),
  ];
  return maskTokens(tokens, checkedSpans).some(
    ({ stem, number }) => stem !== '' && !number && !knownStems.has(stem) && !findMonthNumber(stem),
  );
}

/**
 * Returns why the cleaned `reply` must not be shown, or null when it agrees with `evidence`.
 * The checks are strict, because a rejected reply is replaced by correct sentences.
 */
export function findReplyDefect(
  reply: string,
  { question, facts, verdict, isRoast = false }: ReplyEvidence,
): ReplyDefect | null {
  const quotedFactText = facts.join(' ');
  const names = (quotedFactText.match(QUOTED_NAME_PATTERN) ?? []).map(removeQuotes);
  const nameStems = new Set(names.flatMap(splitIntoStems));
  const factText = maskNames(quotedFactText, names);
  const replyText = maskNames(reply, names);
  const texts = { reply: replyText, factText, question, nameStems };
  const { refusals, instructionEchoes, advice, insults, quantities } = replyChecks;

  if (splitIntoStems(replyText).length === 0) {
    return 'empty';
  }
  if (addsPhrase(refusals, replyText, factText)) {
    return 'refusal';
  }
  if (addsPhrase([...instructionEchoes, ...advice, ...insults], replyText, factText)) {
    return 'inappropriate';
  }
  if (isContradiction(texts, verdict, isRoast)) {
    return 'contradiction';
  }
  if (addsPhrase(quantities, replyText, factText)) {
    return 'invented-number';
  }
  const claimDefect = findClaimDefect(texts, isRoast);
  if (claimDefect) {
    return claimDefect;
  }
  const knownStems = new Set(splitIntoStems(`${factText} ${question}`));
  if (isRoast) {
    return addsName(replyText, knownStems) ? 'invented-name' : null;
  }
  return addsUnverifiableWord(replyText, knownStems) ? 'unverifiable-word' : null;
}
