import { buildAccount, buildStatement } from '@test/support/builders';
import { buildItem, buildNetWorthSnapshot } from '@test/support/netWorthBuilders';
import { listItemValues } from './itemValues';

function listLinkedValues(statementOverrides, itemOverrides = {}) {
  const item = buildItem({ linkedAccountId: 'current', ...itemOverrides });
  const snapshot = buildNetWorthSnapshot({
    items: [item],
    accounts: [buildAccount()],
    statements: statementOverrides.map(buildStatement),
  });
  return listItemValues(snapshot, item).map(({ date, value }) => [date, value]);
}

it("dates a closing balance at its statement's period end", () => {
  const values = listLinkedValues([
    { closingBalance: '20.00' },
    { closingBalance: '10.00', periodEnd: '2026-10-31' },
  ]);

  expect(values).toEqual([
    ['2026-10-31', '10.00'],
    ['2026-11-30', '20.00'],
  ]);
});

it("stores a debt's balance as the positive amount owed", () => {
  const values = listLinkedValues([{ closingBalance: '-75.00' }], { kind: 'debt' });

  expect(values).toEqual([['2026-11-30', '75.00']]);
});

it('ignores a statement without a balance', () => {
  expect(listLinkedValues([{ closingBalance: null }])).toEqual([]);
});

it("ignores another account's statement", () => {
  expect(listLinkedValues([{ closingBalance: '1.00', accountId: 'other' }])).toEqual([]);
});

it('ignores balances in a currency other than that of the item', () => {
  expect(listLinkedValues([{ closingBalance: '1.00' }], { currency: 'EUR' })).toEqual([]);
});

it('lists one value for two statements with the same period end', () => {
  expect(listLinkedValues([{ closingBalance: '1.00' }, { closingBalance: '1.00' }])).toHaveLength(
    1,
  );
});

it('prefers an entered value to the balance of the same date', () => {
  const values = listLinkedValues([{ closingBalance: '1.00' }], {
    values: { '2026-11-30': '2.00' },
  });

  expect(values).toEqual([['2026-11-30', '2.00']]);
});
