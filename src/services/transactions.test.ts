import { importWithDefaults } from '@dev/importWithDefaults';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { buildTransaction } from '@test/support/builders';
import { createLedgerContext } from '@test/support/createLedgerContext';
import { saveRule } from './rules';
import {
  deleteTransaction,
  editTransaction,
  renameMerchant,
  restoreTransaction,
} from './transactions';

function importTescoRows(context) {
  const csv =
    'Date,Description,Amount\n2026-11-20,TESCO STORES,-5.00\n2026-11-21,TESCO STORES,-6.00';
  return importWithDefaults(context, createMemoryFile('statement.csv', csv));
}

describe('editTransaction', () => {
  it('marks a chosen category as set by the user', async () => {
    const key = buildTransaction();
    const context = await createLedgerContext([key]);

    await editTransaction(context, { key, changes: { categoryId: 'gifts' } });

    expect(context.listRows()[0]).toMatchObject({ categoryId: 'gifts', categorySource: 'user' });
  });

  it('changes nothing but the note', async () => {
    const key = buildTransaction();
    const context = await createLedgerContext([key]);

    await editTransaction(context, { key, changes: { note: 'Party' } });

    expect(context.listRows()).toEqual([{ ...key, note: 'Party' }]);
  });
});

describe('renameMerchant', () => {
  it('gives later imports the latest of two successive names', async () => {
    const context = await createLedgerContext([]);
    await renameMerchant(context, { merchant: 'Tesco', alias: 'Big shop' });
    await renameMerchant(context, { merchant: 'Big shop', alias: 'Weekly shop' });

    await importTescoRows(context);

    expect(context.listRows()[0].merchant).toBe('Weekly shop');
  });

  it('keeps the category that a rule for the old name set', async () => {
    const context = await createLedgerContext([buildTransaction()]);
    await saveRule(context, { patternText: 'tesco', categoryId: 'shopping' });

    await renameMerchant(context, { merchant: 'Tesco', alias: 'Big shop' });

    expect(context.listRows()[0]).toMatchObject({ merchant: 'Big shop', categoryId: 'shopping' });
  });
});

describe('deleteTransaction', () => {
  it('keeps the row deleted when its file is imported again', async () => {
    const context = await createLedgerContext([]);
    await importTescoRows(context);
    await deleteTransaction(context, context.listRows()[0]);

    await importTescoRows(context);

    expect(context.listRows().map(({ amount }) => amount)).toEqual(['-6.00']);
  });

  it('is reversed exactly by restoreTransaction', async () => {
    const transaction = buildTransaction();
    const context = await createLedgerContext([transaction]);
    const expected = context.store.getSnapshot();

    await deleteTransaction(context, transaction);
    await restoreTransaction(context, transaction);

    expect(context.store.getSnapshot()).toEqual(expected);
  });
});

describe('restoreTransaction', () => {
  it('does not duplicate a row that exists', async () => {
    const transaction = buildTransaction();
    const context = await createLedgerContext([transaction]);

    await restoreTransaction(context, transaction);

    expect(context.listRows()).toHaveLength(1);
  });

  it('does not restore a row whose account was deleted', async () => {
    const context = await createLedgerContext([]);

    await restoreTransaction(context, buildTransaction());

    expect(context.listRows()).toEqual([]);
  });
});
