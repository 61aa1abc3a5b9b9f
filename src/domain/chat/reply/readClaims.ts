import once from 'lodash/once';
import replyChecks from '@/data/chat/replyChecks.json';
import type { ParsedNumber } from '../text/readNumber';
import { indexPhraseLists, matchPhraseBefore } from '../text/stemIndex';
import { listStems, type Token } from '../text/tokenize';
import { includesStem } from '../text/words';
import { filterDimensions, readAttributes, type Attribute } from './attributes';
import { isDatePart, isNumberAt, isYear, splitSegments, splitSentences } from './splitText';

export interface ComparedTexts {
  reply: string;
  factText: string;
  question: string;
  /** The words of the names in the facts. */
  nameStems: ReadonlySet<string>;
}

/** The words about one quantity, or a whole sentence that has none. */
export interface Segment {
  tokens: Token[];
  attributes: Attribute[];
  sentenceAttributes: Attribute[];
}

export interface Claim extends Segment {
  number: ParsedNumber;
  isNegative: boolean;
  /** `about` in `roughly £404`. */
  hedge?: keyof typeof replyChecks.hedges;
  /** `difference` in `up by £2` and `£2 more`, `origin` in `from £10`, `baseline` in `against £10`. */
  role?: keyof typeof replyChecks.numberPrefixes;
}

const getHedgeIndex = once(() => indexPhraseLists(replyChecks.hedges));
const getPrefixIndex = once(() => indexPhraseLists(replyChecks.numberPrefixes));

/** Reads the words next to the number at `index`. */
function readQualifiers(tokens: readonly Token[], index: number): Pick<Claim, 'hedge' | 'role'> {
  const stems = listStems(tokens);
  const hedgeMatch = matchPhraseBefore(getHedgeIndex(), stems, index);
  const prefixMatch = matchPhraseBefore(getPrefixIndex(), stems, hedgeMatch?.start ?? index);
  const isDifference = includesStem(replyChecks.differenceSuffixes, stems[index + 1]);
  return {
    hedge: hedgeMatch?.values[0],
    role: isDifference ? 'difference' : prefixMatch?.values[0],
  };
}

export function readSegments(text: string, nameStems: ReadonlySet<string>): Segment[] {
  return splitSentences(text).flatMap((sentence) => {
    const segments = splitSegments(sentence).map((tokens) => ({
      tokens,
      attributes: readAttributes(tokens, nameStems),
    }));
    const sentenceAttributes = segments.flatMap(({ attributes }) => attributes);
    return segments.map((segment) => ({ ...segment, sentenceAttributes }));
  });
}

/** Lists every number in `segment`, in digits or in words, with what the text says about it. */
export function readClaims(segment: Segment): Claim[] {
  const { tokens, attributes } = segment;
  return tokens.flatMap(({ stem, number, followsDash }, index): Claim | [] => {
    if (!number || !isNumberAt(tokens, index)) {
      return [];
    }
    if (isDatePart(tokens, index)) {
      // A day belongs to one payment, whereas every fact shares the year.
      const dimensions = isYear(stem) ? ['month'] : ['month', 'subject'];
      return {
        ...segment,
        attributes: filterDimensions(attributes, ...dimensions),
        number: { ...number, kind: 'ordinal' },
        isNegative: false,
      };
    }
    return { ...segment, ...readQualifiers(tokens, index), number, isNegative: followsDash };
  });
}
