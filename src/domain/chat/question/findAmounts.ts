import calendar from '@/data/chat/calendar.json';
import grammar from '@/data/chat/grammar.json';
import type { CurrencyCode } from '@/types/primitives';
import { getCurrency } from '@/utils/currencies';
import { formatMoney } from '@/utils/formatMoney';
import { Decimal, sumAmounts } from '@/utils/money';
import { findPhrases, indexPhraseLists } from '../text/phraseIndex';
import { listStems, type Token } from '../text/tokenize';
import { includesStem } from '../text/words';
import type { Query, SubjectMatch } from './query';

/** Finds limits on the size of a payment: `over £100`, `less than 5`. */
export function findSizeLimits(
  tokens: readonly Token[],
  homeCurrency: CurrencyCode,
): SubjectMatch[] {
  const index = indexPhraseLists({ over: grammar.minimumWords, under: grammar.maximumWords });
  return findPhrases(index, listStems(tokens)).flatMap(({ start, length, values: [relation] }) => {
    const limit = tokens[start + length]?.number?.value;
    if (!limit) {
      return [];
    }
    const name = `items ${relation} ${formatMoney(limit, homeCurrency)}`;
    return {
      start,
      length: length + 1,
      subject: { kind: 'size', name, limit, isMinimum: relation === 'over' },
    };
  });
}

/** Returns the 3 in `3 tickets at £50 each`, and 1 when the price is not per item. */
function findQuantity(tokens: readonly Token[]): Decimal | number {
  const priceIndex = tokens.findIndex(({ number }) => number?.kind === 'money');
  const [nextStem, stemAfterNext] = listStems(tokens.slice(priceIndex + 1));
  const isUnitPrice =
    nextStem === 'each' && !includesStem(Object.keys(calendar.units), stemAfterNext);
  const quantity = tokens.find(({ number }) => number?.kind === 'plain')?.number?.value;
  return isUnitPrice && quantity ? quantity : 1;
}

/** Adds up the amounts that are marked as money. With none, takes the largest bare number. */
export function findAmount(tokens: readonly Token[], homeCurrency: CurrencyCode): Query['amount'] {
  const numbers = tokens.flatMap(({ stem, number }) => (number && stem !== 'one' ? number : []));
  const prices = numbers.filter(({ kind }) => kind === 'money');
  if (prices.length > 0) {
    const currency = prices.find((price) => price.currency)?.currency;
    const isForeign = currency && !getCurrency(homeCurrency).symbol.includes(currency.symbol);
    const value = sumAmounts(prices.map((price) => price.value)).times(
      prices.length === 1 ? findQuantity(tokens) : 1,
    );
    return { value, currency: isForeign ? currency.code : homeCurrency, isMoney: true };
  }
  const values = numbers.filter(({ kind }) => kind === 'plain').map(({ value }) => value);
  return values.length > 0
    ? { value: Decimal.max(...values), currency: homeCurrency, isMoney: false }
    : null;
}
