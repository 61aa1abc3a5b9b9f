import { calculateMonthlyTotals } from '@/domain/cash-flow/totals';
import { getRecord } from '@/utils/records';
import { buildTransaction } from '@test/support/builders';
import { createLedgerContext } from '@test/support/createLedgerContext';
import { deleteCategory, saveCategory } from './categories';
import { saveRule } from './rules';

it('moves the rows of a deleted category to Uncategorised', async () => {
  const context = await createLedgerContext([buildTransaction({ categorySource: 'user' })]);

  await deleteCategory(context, 'groceries');

  expect(context.listRows()[0]).toMatchObject({
    categoryId: 'uncategorized',
    categorySource: 'default',
  });
});

it('deletes the rules of a deleted category', async () => {
  const context = await createLedgerContext([]);
  await saveRule(context, { patternText: 'tesco', categoryId: 'shopping' });

  await deleteCategory(context, 'shopping');

  expect(context.store.getSnapshot().rules).toEqual([]);
});

it('refuses to delete a required category', async () => {
  await expect(deleteCategory(await createLedgerContext([]), 'salary')).rejects.toThrow(
    'is required',
  );
});

it('stops counting a category as spend when its kind becomes transfer', async () => {
  const context = await createLedgerContext([buildTransaction()]);
  const groceries = getRecord(context.store.getSnapshot().categories, 'groceries');

  await saveCategory(context, { ...groceries, kind: 'transfer' });

  expect(calculateMonthlyTotals(context.store.getSnapshot(), '2026-11').spend.toFixed()).toBe('0');
});
