import once from 'lodash/once';
import replyChecks from '@/data/chat/replyChecks.json';
import type { Verdict } from '../facts/computedAnswer';
import { findPhrases, indexPhraseLists } from '../text/stemIndex';
import { tokenize } from '../text/tokenize';
import { includesStem, splitIntoStems } from '../text/words';
import { filterDimensions, includesAttribute, readAttributes, type Attribute } from './attributes';
import { readClaims, readSegments, type ComparedTexts } from './readClaims';
import { splitClauses, splitSentences } from './splitText';

const OPPOSITE_STANCES: Record<Verdict, Verdict> = { yes: 'no', no: 'yes', up: 'down', down: 'up' };

/** Matches the words before the baseline of a comparison: ` than `, ` up from `. */
const BASELINE_BOUNDARY_PATTERN = / (?:than|up from|down from) /;

const getStanceIndex = once(() => indexPhraseLists(replyChecks.stances));

function listClauses(text: string): string[] {
  return splitSentences(text).flatMap(splitClauses);
}

/** Lists what `clause` asserts about affordability and about the direction of a change. */
function readStances(clause: string): Verdict[] {
  const stems = splitIntoStems(clause);
  return findPhrases(getStanceIndex(), stems).flatMap(({ start, values }) => {
    const isNegated = stems
      .slice(0, start)
      .some((stem) => includesStem(replyChecks.negators, stem));
    return values.map((stance) => (isNegated ? OPPOSITE_STANCES[stance] : stance));
  });
}

/** Reads a clause that is only a yes or a no. */
function readInterjections(clause: string): Verdict[] {
  const [firstStem, secondStem] = splitIntoStems(clause);
  const stances = (['yes', 'no'] as const).filter((stance) =>
    includesStem(replyChecks.interjections[stance], firstStem),
  );
  if (secondStem === 'not') {
    return stances.map(() => 'no');
  }
  return secondStem === undefined || secondStem === 'you' ? stances : [];
}

/** Returns `yes` for `Did I spend more?` when the figure went up, and `no` when it went down. */
function getTrueInterjection(question: string, verdict: Verdict | undefined): Verdict | undefined {
  if (verdict !== 'up' && verdict !== 'down') {
    return verdict;
  }
  const [askedStance, otherStance] = new Set(readStances(question));
  if (!askedStance || otherStance) {
    return undefined;
  }
  return askedStance === verdict ? 'yes' : 'no';
}

/** Splits the names and months of `more in August than in July` into its two sides. */
function readSides(
  clause: string,
  nameStems: ReadonlySet<string>,
): Record<'primary' | 'baseline', Attribute[]> {
  const [primary = [], baseline = []] = clause
    .split(BASELINE_BOUNDARY_PATTERN)
    .map((text) => filterDimensions(readAttributes(tokenize(text), nameStems), 'month', 'subject'));
  return { primary, baseline };
}

/** The number check already ties each side of `rose from £5 in July to £9` to its amount. */
function hasOriginAmount(clause: string, nameStems: ReadonlySet<string>): boolean {
  return readSegments(clause, nameStems)
    .flatMap(readClaims)
    .some(({ role }) => role === 'origin');
}

function swapsSides({ reply, factText, nameStems }: ComparedTexts): boolean {
  const factSides = listClauses(factText)
    .map((clause) => readSides(clause, nameStems))
    .find(({ baseline }) => baseline.length > 0);
  const factBaseline = factSides?.baseline ?? [];
  const isOnlyBaseline = (attribute: Attribute): boolean =>
    includesAttribute(factBaseline, attribute) &&
    !includesAttribute(factSides?.primary ?? [], attribute);
  return listClauses(reply)
    .filter((clause) => readStances(clause).length > 0 && !hasOriginAmount(clause, nameStems))
    .map((clause) => readSides(clause, nameStems))
    .some(
      ({ primary, baseline }) =>
        primary.some(isOnlyBaseline) ||
        baseline.some((attribute) => !includesAttribute(factBaseline, attribute)),
    );
}

/**
 * Whether the reply draws a conclusion that is not `verdict` or, without one, not in the facts.
 * A reply that leaves out a `no` counts too, because it reads as permission to buy.
 */
export function isContradiction(
  texts: ComparedTexts,
  verdict: Verdict | undefined,
  isRoast: boolean,
): boolean {
  const allowedStances = verdict ? [verdict] : listClauses(texts.factText).flatMap(readStances);
  const clauses = listClauses(texts.reply);
  const stances = clauses.flatMap(readStances);
  const addedStances = stances.filter((stance) => !allowedStances.includes(stance));
  if (isRoast) {
    // A roast weighs no purchase, so its `enough` or `too much` is no verdict.
    return addedStances.includes('up') || addedStances.includes('down');
  }
  const interjections = clauses.flatMap(readInterjections);
  const trueInterjection = getTrueInterjection(texts.question, verdict);
  return (
    addedStances.length > 0 ||
    interjections.some((stance) => stance !== trueInterjection) ||
    (verdict === 'no' && ![...stances, ...interjections].includes('no')) ||
    swapsSides(texts)
  );
}
