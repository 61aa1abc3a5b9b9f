import fc from 'fast-check';
import concepts from '@/data/chat/concepts.json';
import { chatMessageSchema } from '@/storage/schemas/chat';
import {
  buildAccount,
  buildSnapshot,
  buildStatement,
  buildTransaction,
} from '@test/support/builders';
import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';
import { buildRate } from '@test/support/netWorthBuilders';
import { toAnswerFacts } from './computeAnswer';

function buildEuroSnapshot(tables = {}) {
  return buildChatSnapshot({
    accounts: [buildAccount(), buildAccount({ id: 'euro', name: 'Wise', currency: 'EUR' })],
    transactions: [
      buildTransaction({
        accountId: 'euro',
        merchant: 'Carrefour',
        amount: '-200.00',
        currency: 'EUR',
      }),
    ],
    ...tables,
  });
}

describe('missing data', () => {
  it('prompts to import when there are no transactions', () => {
    expect(answerQuestion(buildSnapshot(), 'How much did I spend?')).toMatchObject({
      action: 'import',
      skipsModel: true,
    });
  });

  it.each([
    ['How much at Starbucks in November?', 'Nothing found for ‘Starbucks’ in November 2026'],
    ['Spent at Best Buy in November', 'Nothing found for ‘Best Buy’ in November 2026'],
    ['starbucks nov', 'Nothing found for ‘starbucks’ in November 2026'],
    ['What did Starbucks cost in November?', 'Nothing found for ‘Starbucks’ in November 2026'],
    ['groceries at Waitrose in November', 'Nothing found for ‘Waitrose’ in November 2026'],
    ['Waitrose vs Tesco', 'Nothing found for ‘Waitrose’ from October to November 2026'],
    ['pet food in November', 'No spending on pets in November 2026'],
    ['travel in November', 'No spending on Travel in November 2026'],
    ['petrol in November', 'No spending on fuel in November 2026'],
    ['Pret in October', 'No spending at Pret A Manger in October 2026'],
    ['credit card spending in October', 'No spending from a credit card in October 2026'],
    ['How much did I spend in June?', 'No statements for June 2026'],
    ['October vs June', 'No statements for June 2026'],
  ])('gives no figure for "%s"', (question, expectedHeadline) => {
    expect(answerQuestion(buildChatSnapshot(), question).headlineText).toBe(expectedHeadline);
  });

  it('finds an unknown word in a note', () => {
    const transactions = [buildTransaction({ amount: '-35.00', note: 'Birthday cake' })];

    expect(
      answerQuestion(buildChatSnapshot({ transactions }), 'spent on birthdays').headlineText,
    ).toContain('£35.00');
  });

  it('explains that an excluded payment is not spending', () => {
    const transactions = [buildTransaction({ merchant: 'Ikea', excluded: true })];

    expect(answerQuestion(buildChatSnapshot({ transactions }), 'spent at Ikea').text).toContain(
      'none counts as spending',
    );
  });
});

describe('caveats', () => {
  it('names a currency that has no rate', () => {
    expect(answerQuestion(buildEuroSnapshot(), 'groceries in November').caveats).toEqual([
      'Amounts in EUR are left out until you add an exchange rate.',
    ]);
  });

  it('asks for the rate when every matching row needs it', () => {
    expect(answerQuestion(buildEuroSnapshot(), 'carrefour in November').headlineText).toBe(
      'No exchange rate for EUR',
    );
  });

  it('converts a currency that has a rate', () => {
    const snapshot = buildEuroSnapshot({ fxRates: [buildRate()] });

    expect(answerQuestion(snapshot, 'groceries in November').headlineText).toContain('£270.00');
  });

  it('says where the statements start and end within the period', () => {
    expect(answerQuestion(buildChatSnapshot(), 'spending this year').caveats).toEqual([
      'Your statements start in October 2026.',
      'Your statements end on 30 Nov 2026.',
    ]);
  });

  it('names an account with a gap in the period', () => {
    const statements = [
      buildStatement({ periodStart: '2026-10-01', periodEnd: '2026-10-26' }),
      buildStatement({ id: 'november' }),
    ];

    expect(
      answerQuestion(buildChatSnapshot({ statements }), 'spending in October').caveats,
    ).toEqual(['Statements for Monzo Current miss part of this period.']);
  });

  it('names a word that it ignored', () => {
    expect(
      answerQuestion(buildChatSnapshot(), 'organic groceries in October').caveats[0],
    ).toContain('‘organic’');
  });
});

describe('follow-ups', () => {
  it.each([
    [['groceries in November'], 'and in October?', '£40.00 on Groceries in October 2026'],
    [['groceries in November'], 'October?', '£40.00 on Groceries in October 2026'],
    [['groceries in November'], 'and the month before?', '£40.00 on Groceries in October 2026'],
    [['groceries in November'], 'what about Pret', '£7.45 at Pret A Manger in November 2026'],
    [['groceries in October'], 'and my income?', '£3,000.00 received in October 2026'],
    [['groceries in November'], 'how does that compare to October?', 'You spent £60.00 more'],
    [['spending in October'], 'how much of that was Tesco?', '£40.00 at Tesco in October 2026'],
    [['Pret in November', 'and Tesco?'], 'and October?', '£40.00 at Tesco in October 2026'],
    [['Tesco in November'], 'and on my debit card?', '£100.00 at Tesco from'],
    [['groceries this year'], 'per month?', '£70.00 a month on Groceries'],
    [['Pret in October'], 'Tesco?', '£40.00 at Tesco in October 2026'],
    [['biggest payment in November'], 'and the next biggest?', '£7.45 to Pret A Manger'],
    [['Can I afford £250?'], 'what about 3k?', 'Not right now: £100.00 short'],
    [['groceries in November'], 'How much did I spend in October?', '£40.00 spent in October 2026'],
  ])('after %j reads "%s"', (earlierQuestions, question, expectedHeadline) => {
    expect(
      answerQuestion(buildChatSnapshot(), question, { earlierQuestions }).headlineText,
    ).toContain(expectedHeadline);
  });
});

it.each([
  'Should I invest in Tesla?',
  'Is bitcoin a good idea?',
  'Is now a good time to buy Tesla stock?',
  'How can I pay less tax?',
  'Should I take out a loan for £5,000?',
  'How do I improve my credit score?',
])('declines to advise on "%s"', (question) => {
  expect(answerQuestion(buildChatSnapshot(), question).text).toContain(
    "I can't give investment, tax or credit advice",
  );
});

it('gives the model the overview for a question with no topic', () => {
  const { sentences, skipsModel } = answerQuestion(buildChatSnapshot(), 'What would my gran say?');

  expect(skipsModel).toBeUndefined();
  expect(sentences[0]).toBe('You received £3,000.00 and spent £107.45 in November 2026.');
});

it('says that it has no figure for a forecast', () => {
  expect(
    answerQuestion(buildChatSnapshot(), 'How much will I spend next month?').headline.title,
  ).toBe('I have no exact figure for that');
});

it('gives no figure for a period that it cannot read', () => {
  expect(answerQuestion(buildChatSnapshot(), 'spending a few months ago').headline.title).toBe(
    'I have no exact figure for that',
  );
});

it('ranks merchants by their number of payments', () => {
  expect(
    answerQuestion(buildChatSnapshot(), 'Where did I go most often this year?').headline.title,
  ).toBe('Tesco: 2 payments');
});

it('links a figure to the transactions behind it', () => {
  expect(answerQuestion(buildChatSnapshot(), 'Tesco in October').figures[0].link).toEqual({
    screen: 'transactions',
    filter: { merchant: 'Tesco', startDate: '2026-10-01', endDate: '2026-10-31', flow: 'spend' },
  });
});

it('gives a storable, well-formed answer to any sequence of words', () => {
  const details =
    'tesco|groceries|salary|monzo|coffee|zzz|oct|nov|feb 31|1970|99/99|2026-13|0000-01|last 999 years|since|before|between|to|-|top|0|£0|£50|9999999999999999999|__proto__|”|💸|this month'.split(
      '|',
    );
  const wordArbitrary = fc.oneof(
    fc.constantFrom(...Object.values(concepts).map(([phrase]) => phrase)),
    fc.constantFrom(...details),
  );
  const snapshotArbitrary = fc.constantFrom(
    buildChatSnapshot(),
    buildEuroSnapshot(),
    buildSnapshot(),
    buildChatSnapshot({ statements: [] }),
  );

  fc.assert(
    fc.property(fc.array(wordArbitrary, { maxLength: 6 }), snapshotArbitrary, (words, snapshot) => {
      const answer = answerQuestion(snapshot, words.join(' '), { earlierQuestions: ['tesco oct'] });
      const facts = toAnswerFacts(answer, snapshot);
      const message = {
        id: 'id',
        threadId: 'id',
        role: 'assistant',
        text: answer.text,
        facts,
        createdAt: '2026-12-02T09:00:00.000Z',
      };

      expect(JSON.stringify(chatMessageSchema.parse(message))).not.toMatch(
        /NaN|Infinity|undefined|“|"text":""/,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
