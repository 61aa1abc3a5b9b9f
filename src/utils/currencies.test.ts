import { getCurrency, searchCurrencies } from './currencies';

it.each([
  ['yen', 'JPY'],
  [' eur ', 'EUR'],
  ['£', 'GBP'],
  ['ron', 'RON'],
])('ranks first, for the query "%s", the currency %s', (query, expected) => {
  expect(searchCurrencies(query)[0].code).toBe(expected);
});

it('uses a withdrawn code as its own symbol', () => {
  expect(getCurrency('HRK').symbol).toBe('HRK');
});
