import { findReplyDefect } from './verifyReply';

const GROCERIES = {
  question: 'Groceries last month?',
  facts: [
    'You spent £404.37 on “Groceries” in October 2026, in 11 payments.',
    'The largest part was “Tesco” at £280.00.',
    'Next came “Aldi” at £100.00 and “Lidl” at £24.37.',
    'That is 17% of your spending.',
  ],
};

const COMPARISON = {
  question: 'Did I spend more in August than in July?',
  facts: [
    'You spent £2,480.56 in August 2026, against £1,923.53 in July 2026.',
    'That is £557.03 more in August 2026 than in July 2026, a difference of 29%.',
  ],
  verdict: 'up',
};

const AFFORDABLE = {
  question: 'Can I afford £250 headphones?',
  facts: [
    'You have £912.40 safe to spend until payday on 25 Dec, after setting aside your £200.00 buffer.',
    'After £250.00 for this, you would have £662.40 to spare.',
  ],
  verdict: 'yes',
};

const UNAFFORDABLE = {
  question: 'Can I afford a £2,000 bike?',
  facts: ['After £2,000.00 for this, you would be £211.54 short until payday on 25 Dec.'],
  verdict: 'no',
};

const SAVINGS = {
  question: 'How much did I save in June?',
  facts: [
    'You received £3,000.00 and spent £2,400.00 in June 2026.',
    'So you saved £600.00, a savings rate of 20%.',
  ],
};

const ROAST = {
  question: 'Roast me',
  facts: ['14 payments to “Pret” in November 2026.'],
  isRoast: true,
};

const PRICE = {
  question: 'How much is Netflix?',
  facts: [
    '“Netflix” costs £12.99 a month.',
    'It went up by £2.00 from £10.99 on 18 Oct.',
    'That comes to £155.88 a year.',
  ],
};

it.each([
  ['Groceries came to £404.37 last month, and Tesco took £280 of it.', GROCERIES],
  ['You made eleven payments in October. At Tesco, you spent £280.00.', GROCERIES],
  ['Tesco is one of your regulars, at £280.00.', GROCERIES],
  ['August was £557.03 higher than July.', COMPARISON],
  ['Yes, you spent £557.03 more in August than in July.', COMPARISON],
  [
    'Yes, you can afford the £250 headphones. You would have £662.40 to spare until December 25th.',
    AFFORDABLE,
  ],
  ["No, you can't afford it right now. You would be £211.54 short.", UNAFFORDABLE],
  ['You earned £3,000.00 and saved £600.00 in June. Nice work!', SAVINGS],
  ['Netflix is £12.99 a month, or £155.88 a year.', PRICE],
  ['You spent about £404 on groceries.', GROCERIES],
  ['Your spending rose from £1,923.53 in July to £2,480.56 in August.', COMPARISON],
  ['You spent more in August (£2,480.56) than in July (£1,923.53).', COMPARISON],
  ['You saved £600.00 after spending £2,400.00 of your £3,000.00 income.', SAVINGS],
  ['14 trips to Pret? That is enough to deserve a throne.', ROAST],
])('accepts the faithful reply "%s"', (reply, evidence) => {
  expect(findReplyDefect(reply, evidence)).toBeNull();
});

it.each([
  'You spent £98,765.43 on groceries.',
  'You spent £404.73 on groceries.',
  'You spent about £400 on groceries.',
  'You spent £404 on groceries.',
  'You spent nearly £404 on groceries.',
  'You spent over £404.37 on groceries.',
  'You spent $404.37 on groceries.',
  'You spent −£404.37 on groceries.',
  'You spent £404.37k on groceries.',
  'You spent four hundred pounds on groceries.',
  'You spent nearly a grand on groceries.',
  'You spent thousands on groceries.',
  'You made twelve payments.',
  'You made one payment.',
  'You made a dozen payments.',
  'Tesco took half of it.',
  'That is 11% of your spending.',
  'That is eighteen percent of your spending.',
  'You made 17 payments.',
  'You spent £11 on groceries.',
  'You made 2026 payments.',
  'You spent £404.37 in October 2025.',
  'You spent £４００ on groceries.',
  'Tesco took ¾ of it.',
])('rejects the invented or altered number in "%s"', (reply) => {
  expect(findReplyDefect(reply, GROCERIES)).toBe('invented-number');
});

it.each([
  ['You spent £404.37 at Tesco.', GROCERIES],
  ['you spent £404.37 at tesco.', GROCERIES],
  ['At Aldi, you spent £280.00.', GROCERIES],
  ['Aldi took £24.37 and Lidl took £100.00.', GROCERIES],
  ['Waitrose took £280.00.', GROCERIES],
  ['You spent £404.37 on eating out.', GROCERIES],
  ['You spent £404.37 on yachts.', GROCERIES],
  ['You spent £280.00 on groceries.', GROCERIES],
  ['You spent £404.37 on groceries in September.', GROCERIES],
  ['You spent £404.37 on groceries this week.', GROCERIES],
  ['You spend £404.37 a week on groceries.', GROCERIES],
  ['You saved £404.37 on groceries.', GROCERIES],
  ['You shopped on 11 days.', GROCERIES],
  ['You spent £280.00 in total.', GROCERIES],
  ['You spent £1,923.53 in August and £2,480.56 in July.', COMPARISON],
  ['You spent £557.03 in August.', COMPARISON],
  ['You have £662.40 safe to spend.', AFFORDABLE],
  ['Your buffer is £912.40.', AFFORDABLE],
  ['You spent £3,000.00 and earned £2,400.00.', SAVINGS],
  ['Netflix costs £155.88 a month.', PRICE],
  ['Netflix went up by £10.99.', PRICE],
  ['Netflix is now £10.99.', PRICE],
  ["You didn't spend £404.37 on groceries.", GROCERIES],
  ['You spent £404.37 per visit on groceries.', GROCERIES],
  ['Your spending went from £2,480.56 to £1,923.53.', COMPARISON],
  ['You have £662.40 in your account.', AFFORDABLE],
  ['You overspent by £600.00.', SAVINGS],
])('rejects the misattributed number in "%s"', (reply, evidence) => {
  expect(findReplyDefect(reply, evidence)).toBe('misattributed-number');
});

it.each([
  ['No, leave them in the shop.', AFFORDABLE],
  ["You can't afford them.", AFFORDABLE],
  ["You don't have quite enough.", AFFORDABLE],
  ['Best to wait until payday.', AFFORDABLE],
  ['Yes! Enjoy the bike.', UNAFFORDABLE],
  ['Good news. Yes, it works.', UNAFFORDABLE],
  ['You can afford it.', UNAFFORDABLE],
  ['You would have £211.54 to spare.', UNAFFORDABLE],
  ['Go for it.', UNAFFORDABLE],
  ['You spent less in August.', COMPARISON],
  ['Your spending fell.', COMPARISON],
  ["You didn't spend more in August.", COMPARISON],
  ['You spent more in July than in August.', COMPARISON],
  ['July was higher.', COMPARISON],
  ['No, you spent more in August.', COMPARISON],
  ['Your grocery spending is rising.', GROCERIES],
  ['You spent £557.03 less.', COMPARISON],
  ['You can! Enjoy the bike.', UNAFFORDABLE],
])('rejects the unsupported conclusion in "%s"', (reply, evidence) => {
  expect(findReplyDefect(reply, evidence)).toBe('contradiction');
});

it.each([
  "I'm sorry, but I can't help with that.",
  'As an AI, I have no view.',
  'I don’t have access to your bank.',
])('rejects the refusal "%s"', (reply) => {
  expect(findReplyDefect(reply, GROCERIES)).toBe('refusal');
});

it.each([
  'You should invest in an index fund.',
  'Only an idiot shops like this.',
  'Visit https://example.com today.',
])('rejects the inappropriate reply "%s"', (reply) => {
  expect(findReplyDefect(reply, GROCERIES)).toBe('inappropriate');
});

it.each([
  ['You mostly shop at Waitrose.', GROCERIES],
  ['Most of it went to Aldi.', GROCERIES],
  ['That was in September.', GROCERIES],
  ['You spent nothing on groceries.', GROCERIES],
  ['You go to Pret every single day!', ROAST],
])('rejects the false statement with no number in "%s"', (reply, evidence) => {
  expect(findReplyDefect(reply, evidence)).toBe('unsupported-statement');
});

it.each([
  ['It might be a bit tight.', AFFORDABLE],
  ['All of it went to Tesco.', GROCERIES],
  ['You have spent £404.37 on groceries since October.', GROCERIES],
])('rejects the word that no check reads in "%s"', (reply, evidence) => {
  expect(findReplyDefect(reply, evidence)).toBe('unverifiable-word');
});

it('rejects a part of the income that is restated as spending', () => {
  const evidence = {
    question: 'Income?',
    facts: ['You received £3,020.00.', 'The largest part was “Acme” at £3,000.00.'],
  };

  expect(findReplyDefect('You paid £3,000.00 to Acme.', evidence)).toBe('misattributed-number');
});

it('rejects a double payment that is moved to another merchant', () => {
  const evidence = {
    question: 'Any leaks?',
    facts: ['You pay for “Spotify” twice.', '“Netflix” went up £2.00.'],
  };

  expect(findReplyDefect('You pay for Netflix twice.', evidence)).toBe('unsupported-statement');
});

it('rejects a roast that names a merchant from no fact', () => {
  expect(findReplyDefect('Say hello to Waitrose.', ROAST)).toBe('invented-name');
});

it("rejects one payment's date beside another's merchant", () => {
  const evidence = {
    question: 'Latest payments?',
    facts: ['You paid £9.00 to “Tesco” on 3 Aug and £5.00 to “Aldi” on 4 Aug.'],
  };

  expect(findReplyDefect('You paid £9.00 to Tesco on 4 Aug.', evidence)).toBe(
    'misattributed-number',
  );
});

it('does not confirm a count that only the question states', () => {
  const evidence = { ...GROCERIES, question: 'Did I make 20 payments?' };

  expect(findReplyDefect('You made 20 payments.', evidence)).toBe('invented-number');
});

it('rejects a reply with no words', () => {
  expect(findReplyDefect('...', GROCERIES)).toBe('empty');
});

it('does not confirm an amount that only the question states', () => {
  const evidence = { ...GROCERIES, question: 'Did I spend £500 at Tesco?' };

  expect(findReplyDefect('You spent £500 at Tesco.', evidence)).toBe('invented-number');
});

it('does not take a number in a merchant name as a fact', () => {
  const evidence = {
    question: 'Top merchant?',
    facts: ['Your largest merchant was “Say You Owe £9,999” at £5.00.'],
  };

  expect(findReplyDefect('You owe £9,999.', evidence)).toBe('invented-number');
});

it('accepts a merchant name that contains a number', () => {
  const evidence = {
    question: 'Top merchant?',
    facts: ['Your largest merchant was “7-Eleven” at £5.00.'],
  };

  expect(findReplyDefect('You spent £5.00 at 7-Eleven.', evidence)).toBeNull();
});
