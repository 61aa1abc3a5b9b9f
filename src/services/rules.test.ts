import { buildTransaction } from '@test/support/builders';
import { createLedgerContext } from '@test/support/createLedgerContext';
import { deleteRule, previewRule, saveRule } from './rules';

const TESCO_RULE = { id: 'rule', patternText: 'Tesco', categoryId: 'shopping' };

it('recategorises the rows that match a new rule', async () => {
  const context = await createLedgerContext([
    buildTransaction(),
    buildTransaction({ merchant: 'Aldi' }),
  ]);

  await saveRule(context, TESCO_RULE);

  expect(context.listRows().map(({ categoryId }) => categoryId)).toEqual(['shopping', 'groceries']);
});

it('keeps a category that the user set', async () => {
  const context = await createLedgerContext([buildTransaction({ categorySource: 'user' })]);

  await saveRule(context, TESCO_RULE);

  expect(context.listRows()[0].categoryId).toBe('groceries');
});

it('moves the source row even when the user had set its category', async () => {
  const sourceRow = buildTransaction({ categorySource: 'user' });
  const context = await createLedgerContext([sourceRow]);

  await saveRule(context, { ...TESCO_RULE, sourceRow });

  expect(context.listRows()[0]).toMatchObject({ categoryId: 'shopping', categorySource: 'rule' });
});

it('updates the rule with the same pattern, and counts each row once', async () => {
  const context = await createLedgerContext([buildTransaction(), buildTransaction()]);
  await saveRule(context, TESCO_RULE);

  await saveRule(context, { patternText: ' TESCO ', categoryId: 'gifts' });

  expect(context.store.getSnapshot().rules).toMatchObject([
    { merchantPattern: 'tesco', categoryId: 'gifts', hits: 2 },
  ]);
});

it('leaves a row to the rule with the longer pattern', async () => {
  const context = await createLedgerContext([buildTransaction({ merchant: 'Tesco Mobile' })]);
  await saveRule(context, { patternText: 'tesco mobile', categoryId: 'bills' });

  await saveRule(context, TESCO_RULE);

  expect(context.listRows()[0].categoryId).toBe('bills');
});

it('previews only the other rows that would move', async () => {
  const [sourceRow, expected] = [buildTransaction(), buildTransaction()];
  const unchangedRows = [
    buildTransaction({ categorySource: 'user' }),
    buildTransaction({ categoryId: 'shopping' }),
  ];
  const context = await createLedgerContext([sourceRow, expected, ...unchangedRows]);

  expect(previewRule(context, { ...TESCO_RULE, sourceRow })).toEqual([expected]);
});

it('returns rows to their automatic category when their rule is deleted', async () => {
  const context = await createLedgerContext([buildTransaction()]);
  await saveRule(context, TESCO_RULE);

  await deleteRule(context, TESCO_RULE.id);

  expect(context.listRows()[0]).toMatchObject({
    categoryId: 'groceries',
    categorySource: 'keyword',
  });
});

it('releases the rows that an edited pattern no longer matches', async () => {
  const context = await createLedgerContext([buildTransaction()]);
  await saveRule(context, TESCO_RULE);

  await saveRule(context, { ...TESCO_RULE, patternText: 'aldi' });

  expect(context.listRows()[0].categoryId).toBe('groceries');
});
