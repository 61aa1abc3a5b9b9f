import { groupByKey } from './groupByKey';

it('groups by keys that are also properties of Object.prototype', () => {
  const groups = groupByKey(['__proto__', 'constructor', '__proto__'], (text) => text);

  expect([...groups.values()]).toEqual([['__proto__', '__proto__'], ['constructor']]);
});
