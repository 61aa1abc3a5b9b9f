import { answerQuestion, buildChatSnapshot } from '@test/support/chatBuilders';
import { buildItem, buildNetWorthSnapshot } from '@test/support/netWorthBuilders';

const SAVINGS = buildItem({ values: { '2026-01-31': '1000.00', '2026-11-30': '1474.50' } });
const LOAN = buildItem({ name: 'Car loan', kind: 'debt', values: { '2026-01-31': '400.00' } });

function answerWithItems(question, items) {
  return answerQuestion(buildNetWorthSnapshot({ items }), question);
}

it('states net worth without any statement', () => {
  expect(answerWithItems('What am I worth?', [SAVINGS, LOAN]).headlineText).toBe(
    '£1,074.50 net worth on 2 Dec',
  );
});

it('states net worth at the end of an earlier month', () => {
  expect(answerWithItems('net worth in March', [SAVINGS, LOAN]).headlineText).toBe(
    '£600.00 net worth on 31 Mar 2026',
  );
});

it('does not count a newly added item as growth', () => {
  const house = buildItem({
    name: 'House',
    kind: 'property',
    values: { '2026-11-01': '200000.00' },
  });

  expect(answerWithItems('Is my net worth growing?', [SAVINGS, house]).headline.title).toBe(
    'Net worth is up by £474.50',
  );
});

it('adds up what is owed', () => {
  expect(answerWithItems('How much do I owe?', [SAVINGS, LOAN]).headline.title).toBe(
    'You owe £400.00',
  );
});

it('divides cash by average spending for the emergency fund', () => {
  const snapshot = buildChatSnapshot({ items: [SAVINGS] });

  expect(answerQuestion(snapshot, 'How long could I last if I lost my job?').headline.title).toBe(
    '20.0 months of spending',
  );
});

it.each(['How is my emergency fund?', 'What is my net worth?'])(
  'points "%s" to Net Worth when it is empty',
  (question) => {
    expect(answerQuestion(buildChatSnapshot(), question).action).toBe('add-net-worth');
  },
);
