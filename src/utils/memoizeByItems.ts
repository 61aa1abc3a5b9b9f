/**
 * Caches `computeValue` for an array that is rebuilt from the same immutable items. An entry lives
 * as long as the array's first item.
 */
export function memoizeByItems<Items extends readonly [object, ...object[]], Value>(
  computeValue: (items: Items) => Value,
): (items: Items) => Value {
  const cache = new WeakMap<object, { items: Items; value: Value }>();
  return (items) => {
    const entry = cache.get(items[0]);
    if (
      entry?.items.length === items.length &&
      entry.items.every((item, index) => item === items[index])
    ) {
      return entry.value;
    }
    const value = computeValue(items);
    cache.set(items[0], { items, value });
    return value;
  };
}
