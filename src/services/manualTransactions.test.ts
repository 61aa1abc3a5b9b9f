import { createLedgerContext } from '@test/support/createLedgerContext';
import { addManualTransaction } from './manualTransactions';
import { saveRule } from './rules';

const INPUT = {
  date: '2026-11-20',
  merchant: 'Tesco',
  amount: '-4.50',
  note: '',
  accountId: null,
  categoryId: null,
};

it('creates the cash account in the home currency', async () => {
  const context = await createLedgerContext([]);

  await addManualTransaction(context, INPUT);

  expect(context.store.getSnapshot().accounts).toMatchObject([
    { id: context.listRows()[0].accountId, name: 'Cash', currency: 'GBP' },
  ]);
});

it('categorises the row by keyword when no category is given', async () => {
  const context = await createLedgerContext([]);

  await addManualTransaction(context, INPUT);

  expect(context.listRows()[0].categoryId).toBe('groceries');
});

it.each([
  [null, 'shopping'],
  ['gifts', 'gifts'],
])('with a matching rule and the chosen category %s, assigns %s', async (categoryId, expected) => {
  const context = await createLedgerContext([]);
  await saveRule(context, { patternText: 'tesco', categoryId: 'shopping' });

  await addManualTransaction(context, { ...INPUT, categoryId });

  expect(context.listRows()[0].categoryId).toBe(expected);
});
