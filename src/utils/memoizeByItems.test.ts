import { memoizeByItems } from './memoizeByItems';

it('returns the cached value for a new array of the same items', () => {
  const copyItems = memoizeByItems((items) => [...items]);
  const items = [{}, {}];

  expect(copyItems([...items])).toBe(copyItems([...items]));
});

it('computes again when a later item is replaced', () => {
  const getLastName = memoizeByItems((items) => items.at(-1).name);
  const first = { name: 'a' };
  getLastName([first, { name: 'b' }]);

  expect(getLastName([first, { name: 'c' }])).toBe('c');
});
