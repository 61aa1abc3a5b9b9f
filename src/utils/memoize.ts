interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

function memoize<Key, Value>(
  cache: Cache<Key, Value>,
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

/**
 * Caches `computeValue` for the lifetime of the returned function. A module-level cache outlives
 * "Erase all data", so it must not be keyed by text from a statement or a question.
 */
export function memoizeByValue<Key extends string | number, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  return memoize(new Map<Key, Value>(), computeValue);
}

/** Caches `computeValue` for the lifetime of `key`: an immutable snapshot, table or partition. */
export function memoizeByIdentity<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  return memoize(new WeakMap<Key, Value>(), computeValue);
}
