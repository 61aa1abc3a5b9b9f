import { findCurrency } from './currencyText';

it.each([
  ['Balance £10.00, limit £50.00, fee for EUR payments', 'GBP'],
  ['USD rate, USD fee. Currency: SGD', 'SGD'],
  ['Compte tenu en euros', 'EUR'],
  ['Currency TRY', 'TRY'],
  ['ALL TRANSACTIONS', null],
  ['Balance $10.00', null],
])('finds the currency in "%s"', (text, expected) => {
  expect(findCurrency(text)).toBe(expected);
});
