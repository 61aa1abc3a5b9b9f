import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';

it.each([
  ['second biggest category', 'Eating out: £7.45 your second largest category'],
  ['2nd biggest payment', '£40.00 to Tesco'],
  ['third biggest payment', '£7.45 to Pret A Manger'],
  ['second highest month', 'October 2026: £40.00'],
  ['Which account do I spend most from?', '£107.45 your largest account'],
])('answers "%s"', (question, expectedHeadline) => {
  expect(answerQuestion(buildChatSnapshot(), question).headlineText).toContain(expectedHeadline);
});

it('says when the ranking is shorter than the requested rank', () => {
  expect(answerQuestion(buildChatSnapshot(), 'third biggest merchant').headlineText).toContain(
    'Only 2 matches',
  );
});

it('distinguishes the payments to one merchant by date', () => {
  expect(answerQuestion(buildChatSnapshot(), 'biggest Tesco payment').text).toContain(
    'Next came £40.00 on 10 Oct.',
  );
});

it('gives no figure for a ranking of months by count', () => {
  expect(
    answerQuestion(buildChatSnapshot(), 'Which month had the most Tesco visits?').headlineText,
  ).toContain('no exact figure');
});
