import uniqBy from 'lodash/uniqBy';
import calendar from '@/data/chat/calendar.json';
import { Decimal } from '@/utils/money';
import { includesStem } from '../text/words';
import { filterDimensions, includesAttribute, type Attribute } from './attributes';
import {
  readClaims,
  readSegments,
  type Claim,
  type ComparedTexts,
  type Segment,
} from './readClaims';
import { hasQuantity } from './splitText';

/** A fact's number means something else without these: `£280 at Tesco`, `£9 a year`, `£5 short`. */
const ESSENTIAL_DIMENSIONS = [
  'subject',
  'frequency',
  'measure',
  'statistic',
  'position',
  'negation',
];

/** A joke may mention anything except when or how often the user spent. */
const ROAST_DIMENSIONS = ['month', 'relativePeriod', 'frequency'];

/** An amount with no stated measure is spending. */
const DEFAULT_MEASURE: Attribute = { dimension: 'measure', value: 'spend' };

const ROUNDING_MODES = {
  about: Decimal.ROUND_HALF_UP,
  over: Decimal.ROUND_DOWN,
  under: Decimal.ROUND_UP,
};

/** Matches a fraction sign or a digit of another script, which the tokenizer does not read: `¾`. */
const UNREADABLE_NUMERAL_PATTERN =
  /[\u00bc-\u00be\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u2150-\u215e\uff10-\uff19]/;

/** An amount may lose its minor units where the reply says so: `about £404` for £404.37. */
function isSameValue({ number, hedge }: Claim, fact: Claim): boolean {
  if (number.value.equals(fact.number.value)) {
    // `Over` is no bound in `spread over 9 payments`.
    return number.kind === 'plain' || !hedge || hedge === 'about' || hedge === fact.hedge;
  }
  return (
    hedge !== undefined &&
    number.value.equals(fact.number.value.toDecimalPlaces(0, ROUNDING_MODES[hedge]))
  );
}

function isSameNumber(claim: Claim, fact: Claim): boolean {
  const { kind, currency } = claim.number;
  return (
    kind === fact.number.kind &&
    claim.isNegative === fact.isNegative &&
    (!currency || currency.symbol === fact.number.currency?.symbol) &&
    isSameValue(claim, fact)
  );
}

/** `Against £1,900` and `a difference of 29%` stay true as bare numbers, but `£557 more` does not. */
function keepsRole(claim: Claim, fact: Claim): boolean {
  if (fact.role === 'baseline') {
    return claim.role !== 'difference';
  }
  return claim.role === fact.role || (!claim.role && fact.number.kind === 'percent');
}

/** In each dimension the fact's own segment decides, then its sentence, then `sharedAttributes`. */
function supportsAttributes(
  fact: Segment,
  attributes: readonly Attribute[],
  sharedAttributes: readonly Attribute[],
): boolean {
  return attributes.every((attribute) => {
    const decidingAttributes = [fact.attributes, fact.sentenceAttributes, sharedAttributes]
      .map((candidates) => filterDimensions(candidates, attribute.dimension))
      .find((candidates) => candidates.length > 0);
    return includesAttribute(decidingAttributes ?? [], attribute);
  });
}

function dropsAttribute(
  claim: Claim,
  fact: Claim,
  impliedAttributes: readonly Attribute[],
): boolean {
  const statedAttributes = [...claim.sentenceAttributes, ...impliedAttributes];
  return ESSENTIAL_DIMENSIONS.map((dimension) => filterDimensions(fact.attributes, dimension)).some(
    (attributes) =>
      attributes.length > 0 &&
      !attributes.some((attribute) => includesAttribute(statedAttributes, attribute)),
  );
}

/** `The last 3 months` may be repeated from a question, but not `Did I spend £500?` or `20 times?`. */
function isPeriodLength({ number, tokens }: Claim): boolean {
  const nextToken = tokens[tokens.findIndex((token) => token.number === number) + 1];
  return number.kind === 'plain' && includesStem(Object.keys(calendar.units), nextToken?.stem);
}

function listAttributes(segments: readonly Segment[], dimension: string): Attribute[] {
  return uniqBy(
    segments.flatMap(({ attributes }) => filterDimensions(attributes, dimension)),
    'value',
  );
}

/** In an answer only about income, `The largest part was £3,000` is income too. */
function getUnstatedMeasure(factSegments: readonly Segment[]): Attribute {
  const [measure, otherMeasure] = listAttributes(factSegments, 'measure');
  return measure?.value === 'income' && !otherMeasure ? measure : DEFAULT_MEASURE;
}

/** Checks that each number in the reply is a fact's number, and each sentence says what a fact does. */
export function findClaimDefect(
  { reply, factText, question, nameStems }: ComparedTexts,
  isRoast: boolean,
): 'invented-number' | 'misattributed-number' | 'unsupported-statement' | null {
  const replySegments = readSegments(reply, nameStems);
  const factSegments = readSegments(factText, nameStems);
  const questionSegments = readSegments(question, nameStems);
  const factMonths = listAttributes(factSegments, 'month');
  const impliedAttributes = [DEFAULT_MEASURE, ...listAttributes(questionSegments, 'subject')];
  const sharedAttributes = [
    getUnstatedMeasure(factSegments),
    ...listAttributes(questionSegments, 'relativePeriod'),
    ...(factMonths.length === 1 ? factMonths : []),
  ];
  const facts = [
    ...factSegments.flatMap(readClaims),
    ...questionSegments.flatMap(readClaims).filter(isPeriodLength),
  ];
  const claims = replySegments.flatMap(readClaims);
  const listSources = (claim: Claim): Claim[] => facts.filter((fact) => isSameNumber(claim, fact));
  const isAttributed = (claim: Claim): boolean =>
    listSources(claim).some(
      (fact) =>
        supportsAttributes(fact, claim.attributes, sharedAttributes) &&
        !dropsAttribute(claim, fact, impliedAttributes) &&
        keepsRole(claim, fact),
    );
  const isSupported = ({ attributes }: Segment): boolean =>
    factSegments.some((fact) =>
      supportsAttributes(
        fact,
        isRoast ? filterDimensions(attributes, ...ROAST_DIMENSIONS) : attributes,
        sharedAttributes,
      ),
    );

  if (
    UNREADABLE_NUMERAL_PATTERN.test(reply) ||
    claims.some((claim) => listSources(claim).length === 0)
  ) {
    return 'invented-number';
  }
  if (!claims.every(isAttributed)) {
    return 'misattributed-number';
  }
  const statements = replySegments.filter(({ tokens }) => !hasQuantity(tokens));
  return statements.every(isSupported) ? null : 'unsupported-statement';
}
