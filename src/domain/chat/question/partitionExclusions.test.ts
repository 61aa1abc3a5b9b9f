import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';

it.each([
  ['November spending with groceries excluded', '£7.45 spent excluding Groceries'],
  ['November spending, not groceries', '£7.45 spent excluding Groceries'],
  ['November spending minus the groceries', '£7.45 spent excluding Groceries'],
  ['non-grocery spending in November', '£7.45 spent excluding Groceries'],
  ['everything but groceries in November', '£7.45 spent excluding Groceries'],
  ["biggest payment that wasn't at Tesco", '£7.45 to Pret A Manger'],
  [
    'Leaving out Pret, what did I spend on food?',
    '£140.00 on Groceries and Eating out excluding Pret',
  ],
])('excludes the negated subject in "%s"', (question, expectedHeadline) => {
  expect(answerQuestion(buildChatSnapshot(), question).headlineText).toContain(expectedHeadline);
});
