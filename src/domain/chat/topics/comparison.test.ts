import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';

it('leads with the larger of two choices', () => {
  expect(
    answerQuestion(buildChatSnapshot(), 'Do I spend more at Pret or Tesco?').headlineText,
  ).toContain('£132.55 more at Tesco');
});

it('explains an expensive month by the category that rose most', () => {
  expect(answerQuestion(buildChatSnapshot(), 'Why was November so expensive?').text).toContain(
    'The main difference was £60.00 more on Groceries.',
  );
});

it('answers which category went up', () => {
  expect(
    answerQuestion(buildChatSnapshot(), 'Which category went up most?').headlineText,
  ).toContain('£60.00 more in November 2026 than in October 2026, on Groceries');
});

it('compares one named month with the months before it', () => {
  expect(
    answerQuestion(buildChatSnapshot(), 'Did I spend more than usual last month?').headlineText,
  ).toContain('up by £67.45');
});
