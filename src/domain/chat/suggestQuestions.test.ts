import { TODAY } from '@test/support/builders';
import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';
import { suggestNextQuestions, suggestOpeningQuestions } from './suggestQuestions';

it("draws a question from the user's largest everyday category", () => {
  expect(suggestNextQuestions(buildChatSnapshot(), TODAY, [])).toContain(
    'Spent on Groceries in November?',
  );
});

it('offers only the roast once every question has been asked', () => {
  const snapshot = buildChatSnapshot();

  expect(suggestNextQuestions(snapshot, TODAY, suggestNextQuestions(snapshot, TODAY, []))).toEqual([
    'Roast me',
  ]);
});

it('offers no affordability question once payday has passed', () => {
  expect(suggestOpeningQuestions(buildChatSnapshot(), '2027-01-05')[0].question).toBe(
    'Where does my money go?',
  );
});

it.each([TODAY, '2028-06-01'])('suggests questions that have figures on %s', (today) => {
  const snapshot = buildChatSnapshot();

  const questions = suggestNextQuestions(snapshot, today, ['Where is my money leaking?']);

  expect(
    questions.filter((question) => answerQuestion(snapshot, question, { today }).skipsModel),
  ).toEqual([]);
});

it.each(['CHF', 'JPY', 'SEK', 'BRL', 'PLN'])(
  'suggests a price that it can read in %s',
  (homeCurrency) => {
    const snapshot = buildChatSnapshot({ settings: { homeCurrency } });

    const [{ question }] = suggestOpeningQuestions(snapshot, TODAY);

    expect(answerQuestion(snapshot, question).headline.title).toMatch(/\D50(\.00)? short/);
  },
);
