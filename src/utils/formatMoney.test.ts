import { formatCompactMoney, formatMoney, formatPercent } from './formatMoney';
import { Decimal } from './money';

describe('formatMoney', () => {
  it.each([
    ['12345678.9', 'GBP', '£12,345,678.90'],
    ['-7.45', 'EUR', '−€7.45'],
    ['980', 'JPY', '¥980'],
    ['1234.5678', 'KWD', 'KWD\u00a01,234.568'],
  ])('formats %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });

  it('omits the sign of an amount that rounds to zero', () => {
    expect(formatMoney('-0.001', 'GBP')).toBe('£0.00');
  });

  it('prefixes a positive amount when showPlus is set', () => {
    expect(formatMoney('3000', 'GBP', { showPlus: true })).toBe('+£3,000.00');
  });

  it('uses the distinct symbol for a foreign currency', () => {
    expect(formatMoney('5', 'USD', { homeCurrency: 'CAD' })).toBe('US$5.00');
  });
});

describe('formatCompactMoney', () => {
  it.each([
    ['500', '£500'],
    ['2500', '£2.5k'],
    ['999999', '£1m'],
  ])('formats %s as %s', (amount, expected) => {
    expect(formatCompactMoney(amount, 'GBP')).toBe(expected);
  });
});

describe('formatPercent', () => {
  it('rounds a negative ratio and uses the minus sign', () => {
    expect(formatPercent(new Decimal('-0.126'))).toBe('−13%');
  });
});
