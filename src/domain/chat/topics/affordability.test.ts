import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';
import { buildItem, buildRate } from '@test/support/netWorthBuilders';

function buildSnapshotWithCash(value) {
  return buildChatSnapshot({ items: [buildItem({ values: { '2026-11-30': value } })] });
}

it.each([
  ['£2,900', 'yes', 'Yes, with £0.00 to spare until payday on 25 Dec'],
  ['£2,900.01', 'no', 'Not right now: £0.01 short until payday on 25 Dec'],
])('weighs %s against safe to spend', (price, verdict, headlineText) => {
  expect(answerQuestion(buildChatSnapshot(), `Can I afford ${price}?`)).toMatchObject({
    verdict,
    headlineText,
  });
});

it('shows what paying the gap from savings does to the emergency fund', () => {
  const { headlineText, text } = answerQuestion(
    buildSnapshotWithCash('737.25'),
    'Can I afford £3,047.45?',
  );

  expect(headlineText).toContain('Only from savings: £147.45 short');
  expect(text).toContain('from 10.0 months to 8.0 months');
});

it('says when savings would not cover the gap', () => {
  expect(answerQuestion(buildSnapshotWithCash('50.00'), 'Can I afford 3k?').text).toContain(
    'would not cover the gap',
  );
});

it('refuses a monthly cost above typical monthly savings', () => {
  expect(
    answerQuestion(buildChatSnapshot(), 'Can I afford £3,000 a month?').headlineText,
  ).toContain("No, you'd be £73.73 a month short");
});

it('turns a weekly cost into a monthly one', () => {
  expect(answerQuestion(buildChatSnapshot(), 'Can I afford £30 a week?').text).toContain(
    'after £130.00 a month',
  );
});

it('converts a price in another currency', () => {
  expect(
    answerQuestion(buildChatSnapshot({ fxRates: [buildRate()] }), 'Can I afford €1,000?')
      .headlineText,
  ).toContain('£2,050.00 to spare');
});

it('asks for the rate of a price in another currency', () => {
  expect(answerQuestion(buildChatSnapshot(), 'Can I afford €1,000?').headlineText).toBe(
    'No exchange rate for EUR',
  );
});

it('asks for the price when the question has none', () => {
  expect(answerQuestion(buildChatSnapshot(), 'Can I afford a bike?').caveats).toEqual([
    'Tell me the price for a yes or no.',
  ]);
});

it('gives no verdict once payday has passed', () => {
  const { headline, verdict } = answerQuestion(buildChatSnapshot(), 'Can I afford £5?', {
    today: '2026-12-28',
  });

  expect(headline.title).toBe('I need a newer statement');
  expect(verdict).toBeUndefined();
});
