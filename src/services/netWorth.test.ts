import { calculateNetWorth } from '@/domain/net-worth/calculateNetWorth';
import { listAccountSuggestions } from '@/domain/net-worth/linkedAccounts';
import { importWithDefaults } from '@dev/importWithDefaults';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { buildAccount, buildStatement, TODAY } from '@test/support/builders';
import { createTestContext } from '@test/support/createTestContext';
import { buildItem, buildNetWorthSnapshot } from '@test/support/netWorthBuilders';
import { deleteStatement } from './accounts';
import { addAccountItems, deleteItem, saveItem, saveItemValue } from './netWorth';

const FIELDS = {
  name: 'Pot',
  kind: 'cash_account',
  currency: 'GBP',
  isDebt: false,
  linkedAccountId: null,
};

function createContext() {
  const snapshot = buildNetWorthSnapshot({
    items: [buildItem({ values: { '2026-10-01': '1.00', '2026-11-01': '2.00' } })],
    accounts: [buildAccount({ type: 'credit_card' }), buildAccount({ id: 'no-balance' })],
    statements: [buildStatement({ closingBalance: '-75.00' })],
  });
  return createTestContext({ snapshot });
}

function listStoredValues({ store }) {
  return store.getSnapshot().valuePoints.map(({ date, value }) => [date, value]);
}

it("adds an edited item's new value to its history under today's date", async () => {
  const context = await createContext();

  await saveItem(context, { itemId: 'Savings', fields: FIELDS, value: '3.00' });

  expect(listStoredValues(context)).toEqual([
    ['2026-10-01', '1.00'],
    ['2026-11-01', '2.00'],
    [TODAY, '3.00'],
  ]);
});

it('keeps one value when another moves to its date', async () => {
  const context = await createContext();
  const [{ id: valuePointId }] = context.store.getSnapshot().valuePoints;

  await saveItemValue(context, {
    itemId: 'Savings',
    valuePointId,
    date: '2026-11-01',
    value: '9.00',
  });

  expect(listStoredValues(context)).toEqual([['2026-11-01', '9.00']]);
});

it("deletes an item's values with it", async () => {
  const context = await createContext();

  await deleteItem(context, 'Savings');

  expect(listStoredValues(context)).toEqual([]);
});

it('saves no value for a deleted item', async () => {
  const context = await createContext();
  await deleteItem(context, 'Savings');

  await saveItemValue(context, {
    itemId: 'Savings',
    valuePointId: null,
    date: TODAY,
    value: '9.00',
  });

  expect(listStoredValues(context)).toEqual([]);
});

it('suggests only an account that has a balance', async () => {
  const { store } = await createContext();

  expect(listAccountSuggestions(store.getSnapshot())).toMatchObject([
    { account: { id: 'current' }, latestValue: { value: '75.00' } },
  ]);
});

it('adds one item for an account that is added twice', async () => {
  const context = await createContext();

  await addAccountItems(context, ['current']);
  await addAccountItems(context, ['current']);

  expect(context.store.getSnapshot().assetItems).toMatchObject([
    { id: 'Savings' },
    { linkedAccountId: 'current', kind: 'debt', isDebt: true },
  ]);
});

describe('a linked item', () => {
  function importRows(context, ...rows) {
    const contents = ['Date,Description,Amount,Balance', ...rows].join('\n');
    return importWithDefaults(context, createMemoryFile('statement.csv', contents));
  }

  async function linkOctoberAndImportNovember() {
    const context = await createTestContext();
    await importRows(context, '2026-10-05,TESCO,-10.00,990.00', '2026-10-30,LIDL,-20.00,970.00');
    await addAccountItems(context, [context.store.getSnapshot().accounts[0].id]);
    await importRows(context, '2026-11-05,TESCO,-30.00,940.00', '2026-11-30,LIDL,-40.00,900.00');
    return context;
  }

  it('takes the closing balance of a newly imported statement', async () => {
    const { store } = await linkOctoberAndImportNovember();

    expect(calculateNetWorth(store.getSnapshot()).total.toFixed()).toBe('900');
  });

  it('returns to the earlier balance when that statement is deleted', async () => {
    const context = await linkOctoberAndImportNovember();

    await deleteStatement(context, context.store.getSnapshot().statements[1].id);

    expect(calculateNetWorth(context.store.getSnapshot()).total.toFixed()).toBe('970');
  });
});
