import { buildItem, buildNetWorthSnapshot } from '@test/support/netWorthBuilders';
import { unlinkAccountItems } from './unlinkAccountItems';

it("unlinks only the deleted account's item", () => {
  const items = ['current', 'card'].map((name) => buildItem({ name, linkedAccountId: name }));

  const { assetItems } = unlinkAccountItems(buildNetWorthSnapshot({ items }), 'current');

  expect(assetItems.map(({ linkedAccountId }) => linkedAccountId)).toEqual([null, 'card']);
});

it('changes no table when the account has no item', () => {
  expect(unlinkAccountItems(buildNetWorthSnapshot({ items: [buildItem()] }), 'current')).toEqual(
    {},
  );
});
