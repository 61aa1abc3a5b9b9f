import { buildTransaction } from '@test/support/builders';
import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';

it.each([
  ['weekday spending in November', '£7.45 spent on weekdays'],
  ['total spent on Saturdays', '£140.00 spent on Saturdays'],
  ['payments between £20 and £50 this year', '£40.00 to Tesco'],
  ['What was that £7.45 charge?', '£7.45 to Pret A Manger'],
  ['How many times a month do I go to Tesco?', '1 payment a month at Tesco'],
])('answers "%s"', (question, expectedHeadline) => {
  expect(answerQuestion(buildChatSnapshot(), question).headlineText).toContain(expectedHeadline);
});

it('states rent as a share of income', () => {
  const transactions = [
    buildTransaction({
      date: '2026-11-01',
      merchant: 'City Lettings',
      categoryId: 'housing',
      amount: '-900.00',
    }),
  ];

  const { headlineText } = answerQuestion(
    buildChatSnapshot({ transactions }),
    'rent as a percentage of income in November',
  );

  expect(headlineText).toContain('30% of your income on rent');
});
