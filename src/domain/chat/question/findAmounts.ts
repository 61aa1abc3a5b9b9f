import calendar from '@/data/chat/calendar.json';
import type { CurrencyCode } from '@/types/primitives';
import { getCurrency } from '@/utils/currencies';
import { Decimal, sumAmounts } from '@/utils/money';
import { listStems, type Token } from '../text/tokenize';
import { includesStem } from '../text/words';
import type { Query } from './query';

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
