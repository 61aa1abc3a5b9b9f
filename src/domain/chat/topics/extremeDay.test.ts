import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';

it.each([
  ['Which day did I spend most?', '28 Nov: £100.00'],
  ['second most expensive day', '10 Oct: £40.00'],
  ['cheapest week', 'The week of 9 Nov: £7.45'],
  ['Which day of the week do I spend most?', 'Saturday: £140.00'],
])('answers "%s"', (question, expectedHeadline) => {
  expect(answerQuestion(buildChatSnapshot(), question).headlineText).toContain(expectedHeadline);
});
