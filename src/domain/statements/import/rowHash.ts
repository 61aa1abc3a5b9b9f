import type { StatementFormat } from '@/types/accounts';
import type { StatementRow } from '@/types/parsedStatement';
import type { DecimalString } from '@/types/primitives';
import type { HashedRow } from '@/types/statementImport';
import { toEpochDay } from '@/utils/dates';
import { digestText } from '@/utils/digestText';
import { memoizeByValue } from '@/utils/memoize';

const RADIX = 36;

const FORMAT_PREFIXES: Record<StatementFormat, string> = { csv: 'c', pdf: 'p' };

/**
 * Returns a function that hashes the rows of one statement, in order. A hash, such as
 * `cg1f:-7.45:1x9k2pq:0`, holds the format and epoch day, the amount, the description's digest and
 * the row's occurrence index among identical rows. Hashes are stored, so a change needs a migration.
 */
export function createRowHasher(format: StatementFormat): (row: StatementRow) => HashedRow {
  const getPrefix = memoizeByValue(
    (date: string) => FORMAT_PREFIXES[format] + toEpochDay(date).toString(RADIX),
  );
  const occurrenceCounts = new Map<string, number>();
  return ({ date, description, amount, payee, typeLabel }) => {
    const key = `${getPrefix(date)}:${amount}:${digestText(description)}`;
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return { date, description, amount, payee, typeLabel, hash: `${key}:${occurrenceIndex}` };
  };
}

/** Recovers the date and amount of a deleted row, of which only `hash` is stored. */
export function parseRowHash(hash: string): { epochDay: number; amount: DecimalString } {
  const [prefix = '', amount = ''] = hash.split(':');
  return { epochDay: parseInt(prefix.slice(1), RADIX), amount };
}

export function getHashFormat(hash: string): StatementFormat {
  return hash.startsWith(FORMAT_PREFIXES.pdf) ? 'pdf' : 'csv';
}

export function getDescriptionDigest(hash: string): string | undefined {
  return hash.split(':')[2];
}

/** Equal for two rows of one format that differ at most in their descriptions. */
export function getDateAndAmountKey(hash: string): string {
  return hash.split(':', 2).join(':');
}

export function incrementOccurrenceIndex(hash: string): string {
  const indexOffset = hash.lastIndexOf(':') + 1;
  return `${hash.slice(0, indexOffset)}${Number(hash.slice(indexOffset)) + 1}`;
}
