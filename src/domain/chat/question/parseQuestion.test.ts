import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { buildAccount, buildTransaction, TODAY } from '@test/support/builders';
import { BRITISH_LOCALE, buildChatSnapshot } from '@test/support/chatBuilders';
import { parseQuestion } from './parseQuestion';

function parseWith(
  question,
  { merchants = [], today = TODAY, locale = BRITISH_LOCALE, ...tables } = {},
) {
  const transactions = merchants.map((merchant) => buildTransaction({ merchant }));
  return parseQuestion(question, [], {
    snapshot: buildChatSnapshot({ transactions, ...tables }),
    today,
    locale,
  });
}

describe('periods', () => {
  it.each([
    ['today', '2027-02-10', '2027-02-10'],
    ['yesterday', '2027-02-09', '2027-02-09'],
    ['this week', '2027-02-08', '2027-02-10'],
    ['last weekend', '2027-02-06', '2027-02-07'],
    ['this month', '2027-02-01', '2027-02-10'],
    ['last month', '2027-01-01', '2027-01-31'],
    ['last quarter', '2026-10-01', '2026-12-31'],
    ['last year', '2026-01-01', '2026-12-31'],
    ['over the last year', '2026-02-01', '2027-01-31'],
    ['in the last 3 months', '2026-11-01', '2027-01-31'],
    ['in the past two weeks', '2027-01-28', '2027-02-10'],
    ['in March', '2026-03-01', '2026-03-31'],
    ['last February', '2026-02-01', '2026-02-28'],
    ['in January last year', '2026-01-01', '2026-01-31'],
    ['in Feb 2024', '2024-02-01', '2024-02-29'],
    ["in Oct '25", '2025-10-01', '2025-10-31'],
    ['in the 3 months to October', '2026-08-01', '2026-10-31'],
    ['in 1999', '1999-01-01', '1999-12-31'],
    ['from November to January', '2026-11-01', '2027-01-31'],
    ['from January to March', '2026-01-01', '2026-03-31'],
    ['between April and June 2025', '2025-04-01', '2025-06-30'],
    ['Oct 1-15', '2026-10-01', '2026-10-15'],
    ['since the start of October', '2026-10-01', '2027-02-10'],
    ['from October onwards', '2026-10-01', '2027-02-10'],
    ['from October until now', '2026-10-01', '2027-02-10'],
    ['after October', '2026-11-01', '2027-02-10'],
    ['on 03/04', '2026-04-03', '2026-04-03'],
    ['on the 27th', '2027-01-27', '2027-01-27'],
    ['last Friday', '2027-02-05', '2027-02-05'],
    ['since Monday', '2027-02-08', '2027-02-10'],
    ['on Friday 13 November', '2026-11-13', '2026-11-13'],
    ['the day before yesterday', '2027-02-08', '2027-02-08'],
    ['in the week of 9 November', '2026-11-09', '2026-11-15'],
    ['in the week ending 15 November', '2026-11-09', '2026-11-15'],
    ['in the first 10 days of November', '2026-11-01', '2026-11-10'],
    ['in the last two weeks of October', '2026-10-18', '2026-10-31'],
    ['in late November', '2026-11-21', '2026-11-30'],
    ['in the last quarter of 2025', '2025-10-01', '2025-12-31'],
    ['last fall', '2026-09-01', '2026-11-30'],
  ])('reads "%s" on 10 February 2027', (text, start, end) => {
    expect(parseWith(`spending ${text}`, { today: '2027-02-10' }).periods).toEqual([
      { start, end },
    ]);
  });

  it('reads the month first in an American locale', () => {
    const locale = { ...BRITISH_LOCALE, languageTag: 'en-US', regionCode: 'US' };

    expect(parseWith('spending on 03/04', { locale }).periods[0].start).toBe('2026-03-04');
  });

  it.each(['May I buy a £20 hat?', 'Can I afford 2000?', 'Can I afford £2026?'])(
    'finds no period in "%s"',
    (question) => {
      expect(parseWith(question).periods).toEqual([]);
    },
  );
});

describe('amounts', () => {
  it.each([
    ['£1,250.50', '1250.5'],
    ['1.5k', '1500'],
    ['300 quid', '300'],
    ['300£', '300'],
    ['GBP 45', '45'],
    ['a grand', '1000'],
    ['a tenner', '10'],
    ['2025', '2025'],
    ['3 tickets at £50 each', '150'],
    ['an iPhone 17 at £50 each month', '50'],
    ['twelve hundred', '1200'],
    ['two thousand five hundred and twenty-five pounds', '2525'],
    ['£200 shoes and a £50 bag', '250'],
  ])('reads "%s"', (text, expectedValue) => {
    expect(parseWith(`Can I afford ${text}?`).amount.value.toString()).toBe(expectedValue);
  });

  it("reads a decimal comma in the user's locale", () => {
    const locale = { ...BRITISH_LOCALE, decimalSeparator: ',' };

    expect(parseWith('Can I afford 1.500?', { locale }).amount.value.toString()).toBe('1500');
  });

  it.each([
    ['GBP', 'USD'],
    ['CAD', 'CAD'],
  ])('reads a dollar sign with home currency %s as %s', (homeCurrency, expectedCurrency) => {
    expect(parseWith('Can I afford $40?', { settings: { homeCurrency } }).amount.currency).toBe(
      expectedCurrency,
    );
  });
});

describe('subjects', () => {
  it.each([
    ['trader joes', "Trader Joe's"],
    ['wholefoods', 'Whole Foods Market'],
    ['7-eleven', '7-Eleven'],
    ['five guys', 'Five Guys'],
    ['best buy', 'Best Buy'],
    ['next', 'Next'],
    ['m&s', 'Marks & Spencer'],
    ['AT&T', 'AT&T'],
    ['chick fil a', 'Chick-fil-A'],
    ['caffe nero', 'Caffè Nero'],
    ['nero', 'Caffè Nero'],
    ['home depot', 'The Home Depot'],
    ['maccies', "McDonald's"],
    ['constructor', 'constructor'],
  ])('matches "%s" to the merchant %s', (text, merchant) => {
    expect(
      parseWith(`How much at ${text} in May?`, { merchants: [merchant] }).subjects,
    ).toMatchObject([{ merchants: [merchant] }]);
  });

  it('distinguishes Uber from Uber Eats', () => {
    expect(parseWith('uber in May', { merchants: ['Uber', 'Uber Eats'] }).subjects).toMatchObject([
      { merchants: ['Uber'] },
    ]);
  });

  it('reads a category word that begins a merchant name as the category', () => {
    expect(
      parseWith('transport for May', { merchants: ['Transport for London'] }).subjects,
    ).toMatchObject([{ categoryIds: ['transport'] }]);
  });

  it.each(['Tesla', 'Costco', 'prep', 'Boots', 'work'])(
    'does not correct "%s" to another name',
    (name) => {
      const query = parseWith(`What did I spend on ${name}?`, {
        merchants: ['Costa', 'Books Etc'],
      });

      expect(query.subjects).toEqual([{ kind: 'text', name }]);
    },
  );

  it("prefers the user's own category to a built-in synonym", () => {
    const categories = [
      ...BUILT_IN_CATEGORIES,
      { ...BUILT_IN_CATEGORIES[0], id: 'own', name: 'Coffee', builtIn: false },
    ];

    expect(parseWith('coffee in May', { categories }).subjects).toMatchObject([
      { categoryIds: ['own'] },
    ]);
  });

  it.each([
    ['on my amex', ['amex']],
    ['from Monzo', ['current', 'flex']],
    ['on my Monzo credit card', ['flex']],
    ['on credit cards', ['amex', 'flex']],
  ])('finds the accounts in "%s"', (text, accountIds) => {
    const accounts = [
      buildAccount(),
      buildAccount({ id: 'amex', name: 'Gold', bankName: 'American Express', type: 'credit_card' }),
      buildAccount({ id: 'flex', name: 'Flex', type: 'credit_card' }),
    ];

    expect(parseWith(`spending ${text}`, { accounts }).subjects).toMatchObject([{ accountIds }]);
  });
});
