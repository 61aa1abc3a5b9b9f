import { findAccountType, findLastFourDigits } from './accountDetails';

it.each([
  ['Sort code 20-00-00  Account number: 12345678', '5678'],
  ['IBAN  DE02 1203 0000 0000 2020 51', '2051'],
  ['IBAN NL02 ABNA 0123 4567 89', '6789'],
  ['Account number 12345678 30/11/2026', '5678'],
  ['Visa **** **** **** 4321', '4321'],
  ['Call 0345 600 1234', null],
])('finds the last four digits in "%s"', (text, expected) => {
  expect(findLastFourDigits(text)).toBe(expected);
});

it.each([
  ['Online Savings Account', 'savings'],
  ['Umsätze Girokonto', 'current'],
  ['Relevé de compte chèque', 'current'],
  ['Your current account. Ask about our credit card.', 'current'],
  ['Pay from a checking account. Credit limit. Minimum payment. Payment due date.', 'credit_card'],
  ['Statement', null],
])('finds the account type in "%s"', (text, expected) => {
  expect(findAccountType(text)).toBe(expected);
});
