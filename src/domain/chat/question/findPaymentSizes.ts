import once from 'lodash/once';
import grammar from '@/data/chat/grammar.json';
import type { CurrencyCode } from '@/types/primitives';
import { formatMoney } from '@/utils/formatMoney';
import { indexPhraseLists, matchPhraseAt } from '../text/stemIndex';
import { listStems, scanTokens, type Token } from '../text/tokenize';
import type { SubjectMatch } from './query';

const getRelationIndex = once(() => indexPhraseLists(grammar.sizeRelations));

function matchSizeAt(
  tokens: readonly Token[],
  start: number,
  homeCurrency: CurrencyCode,
): SubjectMatch | null {
  const relation = matchPhraseAt(getRelationIndex(), listStems(tokens), start);
  const [number, , upperNumber] = tokens
    .slice(start + (relation?.length ?? 0))
    .map((token) => token.number);
  if (!relation || !number) {
    return null;
  }
  const limit = number.value.toNumber();
  const limitText = formatMoney(number.value, homeCurrency);
  const createMatch = (
    sizeText: string,
    isMatch: (magnitude: number) => boolean,
    tokenCount = 1,
  ): SubjectMatch => ({
    start,
    length: relation.length + tokenCount,
    subject: { kind: 'size', name: `items ${sizeText}`, isMatch },
  });
  switch (relation.values[0]) {
    case 'over':
      return createMatch(`over ${limitText}`, (magnitude) => magnitude > limit);
    case 'under':
      return createMatch(`under ${limitText}`, (magnitude) => magnitude < limit);
    case 'exactly':
      // A bare number is a count: `the 3 biggest payments`.
      return number.kind === 'money'
        ? createMatch(`of ${limitText}`, (magnitude) => magnitude === limit)
        : null;
    default: {
      if (upperNumber?.kind !== 'money') {
        return null;
      }
      const upperLimit = upperNumber.value.toNumber();
      const rangeText = `of ${limitText} to ${formatMoney(upperNumber.value, homeCurrency)}`;
      return createMatch(
        rangeText,
        (magnitude) => magnitude >= limit && magnitude <= upperLimit,
        3,
      );
    }
  }
}

/** Finds the size of a payment: `over £100`, `between £20 and £50`, `that £249 charge`. */
export function findPaymentSizes(
  tokens: readonly Token[],
  homeCurrency: CurrencyCode,
): SubjectMatch[] {
  return scanTokens(tokens, (start) => matchSizeAt(tokens, start, homeCurrency));
}
