import replyChecks from '@/data/chat/replyChecks.json';
import type { Verdict } from '../facts/computedAnswer';
import { createPhraseIndex, findPhrases } from '../text/phraseIndex';
import { QUOTED_NAME_PATTERN, removeQuotes } from '../text/quoting';
import { listStems, tokenize } from '../text/tokenize';
import { splitWords } from '../text/words';
import {
  CLAUSE_BOUNDARY_PATTERN,
  isName,
  readAttributes,
  readClaims,
  splitSentences,
  type Attribute,
  type Claim,
} from './readClaims';
import { readOpener, readStances } from './readStances';

export interface ReplyEvidence {
  question: string;
  /** The fact sentences of the prompt, with their names in quotes. */
  facts: readonly string[];
  verdict?: Verdict;
}

export type ReplyDefect =
  | 'empty'
  | 'refusal'
  | 'inappropriate'
  | 'invented-number'
  | 'misattributed-number'
  | 'invented-name'
  | 'contradiction';

/** Matches a character that would be read as a number or a clause boundary: `7` in `7-Eleven`. */
const AMBIGUOUS_NAME_CHARACTER_PATTERN = /[\d.,;:!?()]/;

function listPhrases(phrases: readonly string[], text: string): string[] {
  const index = createPhraseIndex(phrases.map((phrase) => [phrase, [phrase]] as const));
  return findPhrases(index, listStems(tokenize(text))).flatMap(({ values }) => values);
}

/** Whether `reply` uses one of `phrases` that `factText` does not. */
function addsPhrase(phrases: readonly string[], reply: string, factText: string): boolean {
  const factPhrases = listPhrases(phrases, factText);
  return listPhrases(phrases, reply).some((phrase) => !factPhrases.includes(phrase));
}

/** Replaces each name that contains a number with one word, so a name cannot supply a figure. */
function maskNames(text: string, names: readonly string[]): string {
  return names.reduce((maskedText, name, index) => {
    const isAmbiguous =
      AMBIGUOUS_NAME_CHARACTER_PATTERN.test(name) || tokenize(name).some(({ number }) => number);
    return isAmbiguous ? maskedText.split(name).join(`Name${index}`) : maskedText;
  }, removeQuotes(text));
}

function isSameNumber(claim: Claim, fact: Claim): boolean {
  const { value, kind, currency } = claim.number;
  return (
    value.equals(fact.number.value) &&
    kind === fact.number.kind &&
    claim.isNegative === fact.isNegative &&
    (!currency || currency.symbol === fact.number.currency?.symbol)
  );
}

function includesAttribute(
  attributes: readonly Attribute[],
  { dimension, value }: Attribute,
): boolean {
  return attributes.some(
    (attribute) => attribute.dimension === dimension && attribute.value === value,
  );
}

/** In each dimension the fact's own clause decides, then its sentence, then `sharedAttributes`. */
function isAttributedAlike(
  claim: Claim,
  fact: Claim,
  sharedAttributes: readonly Attribute[],
): boolean {
  return claim.attributes.every((attribute) => {
    const decidingAttributes = [fact.attributes, fact.sentenceAttributes, sharedAttributes].find(
      (attributes) => attributes.some(({ dimension }) => dimension === attribute.dimension),
    );
    return includesAttribute(decidingAttributes ?? [], attribute);
  });
}

function findNumberDefect(
  reply: string,
  factText: string,
  question: string,
  nameStems: ReadonlySet<string>,
): ReplyDefect | null {
  // A price in the question is evidence only where a fact repeats it: `Did I spend £500?` is not.
  const questionClaims = readClaims(question, nameStems).filter(
    ({ number }) => number.kind !== 'money',
  );
  const facts = [...readClaims(factText, nameStems), ...questionClaims];
  const sharedAttributes = [
    { dimension: 'measure', value: 'spend' },
    ...readAttributes(tokenize(question), nameStems).filter(
      ({ dimension }) => dimension === 'relativePeriod',
    ),
  ];
  for (const claim of readClaims(reply, nameStems)) {
    const sources = facts.filter((fact) => isSameNumber(claim, fact));
    if (sources.length === 0) {
      return 'invented-number';
    }
    if (!sources.some((fact) => isAttributedAlike(claim, fact, sharedAttributes))) {
      return 'misattributed-number';
    }
  }
  return addsPhrase(replyChecks.quantities, reply, factText) ? 'invented-number' : null;
}

/** Whether `reply` capitalises, inside a sentence, a word that `knownText` lacks. */
function addsName(reply: string, knownText: string): boolean {
  const knownStems = new Set(splitWords(knownText));
  return splitSentences(reply).some((sentence) =>
    tokenize(sentence)
      .slice(1)
      .some((token) => isName(token, new Set()) && !knownStems.has(token.stem)),
  );
}

/** Lists what follows `than`, which is the baseline in `more in August than in July`. */
function readBaselines(text: string, nameStems: ReadonlySet<string>): Attribute[] {
  return splitSentences(text)
    .flatMap((sentence) => sentence.split(CLAUSE_BOUNDARY_PATTERN))
    .flatMap((clause) => readAttributes(tokenize(clause.split(' than ')[1] ?? ''), nameStems))
    .filter(({ dimension }) => dimension !== 'relativePeriod');
}

function isContradiction(
  reply: string,
  factText: string,
  verdict: Verdict | undefined,
  nameStems: ReadonlySet<string>,
): boolean {
  const allowedStances = verdict ? [verdict] : readStances(factText);
  const opener = readOpener(reply);
  const factBaselines = readBaselines(factText, nameStems);
  return (
    (opener !== undefined && opener !== verdict) ||
    readStances(reply).some((stance) => !allowedStances.includes(stance)) ||
    readBaselines(reply, nameStems).some((baseline) => !includesAttribute(factBaselines, baseline))
  );
}

/**
 * Returns why the cleaned `reply` must not be shown, or null when it agrees with `evidence`.
 * The checks are strict, because a rejected reply is replaced by correct sentences.
 */
export function findReplyDefect(
  reply: string,
  { question, facts, verdict }: ReplyEvidence,
): ReplyDefect | null {
  const quotedFactText = facts.join(' ');
  const names = (quotedFactText.match(QUOTED_NAME_PATTERN) ?? []).map(removeQuotes);
  const nameStems = new Set(names.flatMap(splitWords));
  const factText = maskNames(quotedFactText, names);
  const replyText = maskNames(reply, names);
  const { refusals, instructionEchoes, advice, insults } = replyChecks;

  if (splitWords(replyText).length === 0) {
    return 'empty';
  }
  if (addsPhrase(refusals, replyText, factText)) {
    return 'refusal';
  }
  if (addsPhrase([...instructionEchoes, ...advice, ...insults], replyText, factText)) {
    return 'inappropriate';
  }
  if (isContradiction(replyText, factText, verdict, nameStems)) {
    return 'contradiction';
  }
  return (
    findNumberDefect(replyText, factText, question, nameStems) ??
    (addsName(replyText, `${factText} ${question}`) ? 'invented-name' : null)
  );
}
