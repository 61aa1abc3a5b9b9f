import uniqBy from 'lodash/uniqBy';
import { tokenize } from '../text/tokenize';
import {
  includesAttribute,
  readAttributes,
  readClaims,
  type Attribute,
  type Claim,
  type ComparedTexts,
} from './readClaims';

/** A fact's number means something else without these: `£280 at Tesco`, `£5 more`, `£9 a year`. */
const ESSENTIAL_DIMENSIONS = ['subject', 'relation', 'frequency'];

/** Matches a fraction sign or a digit of another script, which the tokenizer does not read: `¾`. */
const UNREADABLE_NUMERAL_PATTERN =
  /[\u00bc-\u00be\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u2150-\u215e\uff10-\uff19]/;

function isSameNumber(claim: Claim, fact: Claim): boolean {
  const { value, kind, currency } = claim.number;
  return (
    value.equals(fact.number.value) &&
    kind === fact.number.kind &&
    claim.isNegative === fact.isNegative &&
    (!currency || currency.symbol === fact.number.currency?.symbol)
  );
}

function filterDimension(attributes: readonly Attribute[], dimension: string): Attribute[] {
  return attributes.filter((attribute) => attribute.dimension === dimension);
}

/** In each dimension the fact's own clause decides, then its sentence, then `sharedAttributes`. */
function addsAttribute(claim: Claim, fact: Claim, sharedAttributes: readonly Attribute[]): boolean {
  return claim.attributes.some((attribute) => {
    const decidingAttributes = [fact.attributes, fact.sentenceAttributes, sharedAttributes]
      .map((attributes) => filterDimension(attributes, attribute.dimension))
      .find((attributes) => attributes.length > 0);
    return !includesAttribute(decidingAttributes ?? [], attribute);
  });
}

/** What the question already says need not be repeated. */
function dropsAttribute(
  claim: Claim,
  fact: Claim,
  questionAttributes: readonly Attribute[],
): boolean {
  const statedAttributes = [
    ...claim.sentenceAttributes,
    ...filterDimension(questionAttributes, 'subject'),
  ];
  return ESSENTIAL_DIMENSIONS.map((dimension) => filterDimension(fact.attributes, dimension)).some(
    (attributes) =>
      attributes.length > 0 &&
      !attributes.some((attribute) => includesAttribute(statedAttributes, attribute)),
  );
}

/** Checks that each number in the reply is a fact's number, and says the same about it. */
export function findNumberDefect({
  reply,
  factText,
  question,
  nameStems,
}: ComparedTexts): 'invented-number' | 'misattributed-number' | null {
  // A price in the question is evidence only where a fact repeats it: `Did I spend £500?` is not.
  const questionClaims = readClaims(question, nameStems).filter(
    ({ number }) => number.kind !== 'money',
  );
  const facts = [...readClaims(factText, nameStems), ...questionClaims];
  const questionAttributes = readAttributes(tokenize(question), nameStems);
  const factMonths = uniqBy(
    filterDimension(readAttributes(tokenize(factText), nameStems), 'month'),
    'value',
  );
  const sharedAttributes = [
    { dimension: 'measure', value: 'spend' },
    ...filterDimension(questionAttributes, 'relativePeriod'),
    ...(factMonths.length === 1 ? factMonths : []),
  ];
  const claims = readClaims(reply, nameStems).map((claim) => ({
    claim,
    sources: facts.filter((fact) => isSameNumber(claim, fact)),
  }));
  if (
    UNREADABLE_NUMERAL_PATTERN.test(reply) ||
    claims.some(({ sources }) => sources.length === 0)
  ) {
    return 'invented-number';
  }
  const isMisattributed = claims.some(({ claim, sources }) =>
    sources.every(
      (fact) =>
        addsAttribute(claim, fact, sharedAttributes) ||
        dropsAttribute(claim, fact, questionAttributes),
    ),
  );
  return isMisattributed ? 'misattributed-number' : null;
}
