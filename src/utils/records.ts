import { memoizeByIdentity } from './memoize';

interface Identified {
  id: string;
}

const getIndexById = memoizeByIdentity(
  (records: readonly Identified[]) => new Map(records.map(({ id }, index) => [id, index])),
);

/** Constant time after the first call for `records`, which must be immutable. */
export function findRecord<Item extends Identified>(
  records: readonly Item[],
  id: string,
): Item | undefined {
  const index = getIndexById(records).get(id);
  return index === undefined ? undefined : records[index];
}

/** For an `id` that is a foreign key, whose record must exist. */
export function getRecord<Item extends Identified>(records: readonly Item[], id: string): Item {
  const record = findRecord(records, id);
  if (!record) {
    throw new Error(`No record has id "${id}"`);
  }
  return record;
}

export function updateRecord<Item extends Identified>(
  records: readonly Item[],
  id: string,
  changes: Partial<NoInfer<Item>>,
): Item[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function removeRecord<Item extends Identified>(
  records: readonly Item[],
  id: string,
): Item[] {
  return records.filter((record) => record.id !== id);
}
