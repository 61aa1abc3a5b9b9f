import times from 'lodash/times';
import { buildTransaction } from '@test/support/builders';
import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';

function getRoastText(transactions) {
  return answerQuestion(buildChatSnapshot({ transactions }), 'Roast me').text;
}

it('teases a habit before a more frequent commute', () => {
  const coffees = times(6, () => buildTransaction({ merchant: 'Costa', categoryId: 'eating-out' }));
  const fares = times(20, () => buildTransaction({ merchant: 'TfL', categoryId: 'transport' }));

  expect(getRoastText([...coffees, ...fares])).toMatch(
    /^6 payments to Costa in November 2026, and £60.00 gone/,
  );
});

it('never teases health spending', () => {
  expect(
    getRoastText(times(20, () => buildTransaction({ merchant: 'Clinic', categoryId: 'health' }))),
  ).not.toMatch(/Clinic|Health/);
});

it('ends kindly when spending exceeds income', () => {
  expect(getRoastText([buildTransaction({ amount: '-5000.00' })])).toMatch(
    /that is the hard part\.$/,
  );
});
