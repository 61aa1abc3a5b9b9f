import { buildAccount } from '@test/support/builders';
import { getLinkedItemFields } from './linkedAccounts';
import { updateLinkedItem } from './updateLinkedItem';

function changeAccountType(type, itemOverrides = {}) {
  const account = buildAccount();
  const tables = {
    assetItems: [{ ...getLinkedItemFields(account), id: 'item', ...itemOverrides }],
    valuePoints: [{ id: 'point', itemId: 'item', date: '2026-11-30', value: '-500.00' }],
  };
  return { ...tables, ...updateLinkedItem(tables, account, { ...account, type }) };
}

it('makes the item a debt when its account becomes a card', () => {
  expect(changeAccountType('credit_card').assetItems).toMatchObject([
    { kind: 'debt', isDebt: true },
  ]);
});

it('turns an entered negative balance into the amount owed', () => {
  expect(changeAccountType('credit_card').valuePoints).toMatchObject([{ value: '500.00' }]);
});

it("keeps the user's kind when the account stays an asset", () => {
  const { assetItems } = changeAccountType('savings', { kind: 'investment' });

  expect(assetItems).toMatchObject([{ kind: 'investment', isDebt: false }]);
});
