function defineIfMissing(target: object, name: string, value: unknown): void {
  if (!(name in target)) {
    Object.defineProperty(target, name, { value, writable: true, configurable: true });
  }
}

function createPromiseWithResolvers(): object {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
}

function tryAsPromise(
  callback: (...values: unknown[]) => unknown,
  ...values: unknown[]
): Promise<unknown> {
  return new Promise((resolve) => resolve(callback(...values)));
}

function getOrInsertComputed(
  this: Map<unknown, unknown>,
  key: unknown,
  computeValue: (key: unknown) => unknown,
): unknown {
  if (!this.has(key)) {
    this.set(key, computeValue(key));
  }
  return this.get(key);
}

function getOrInsert(this: Map<unknown, unknown>, key: unknown, value: unknown): unknown {
  return getOrInsertComputed.call(this, key, () => value);
}

function toHex(this: Uint8Array): string {
  return Array.from(this, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function installIteratorHelpers(): void {
  const prototype: object = Object.getPrototypeOf(Object.getPrototypeOf([][Symbol.iterator]()));
  defineIfMissing(globalThis, 'Iterator', { prototype });
  for (const name of ['find', 'some'] as const) {
    defineIfMissing(prototype, name, function (this: Iterable<unknown>, predicate: () => boolean) {
      return [...this][name](predicate);
    });
  }
}

/** Adds the built-ins that pdfjs-dist uses for text extraction and that Hermes lacks. */
export function installPdfjsPolyfills(): void {
  defineIfMissing(Promise, 'withResolvers', createPromiseWithResolvers);
  defineIfMissing(Promise, 'try', tryAsPromise);
  // A plain sum is enough: pdfjs-dist adds only lengths and widths.
  defineIfMissing(Math, 'sumPrecise', (values: Iterable<number>) =>
    [...values].reduce((sum, value) => sum + value, 0),
  );
  for (const prototype of [Map.prototype, WeakMap.prototype]) {
    defineIfMissing(prototype, 'getOrInsertComputed', getOrInsertComputed);
    defineIfMissing(prototype, 'getOrInsert', getOrInsert);
  }
  defineIfMissing(Uint8Array.prototype, 'toHex', toHex);
  installIteratorHelpers();

  // pdfjs-dist passes `options = null`, on which Expo's implementation throws a TypeError.
  const cloneValue = globalThis.structuredClone;
  globalThis.structuredClone = <Value>(value: Value, options?: StructuredSerializeOptions): Value =>
    cloneValue(value, options ?? undefined);
}
