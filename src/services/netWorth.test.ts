import { listAccountSuggestions } from '@/domain/net-worth/linkedAccounts';
import { buildAccount, buildStatement, TODAY } from '@test/support/builders';
import { createTestContext } from '@test/support/createTestContext';
import { buildItem, buildNetWorthSnapshot } from '@test/support/netWorthBuilders';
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
