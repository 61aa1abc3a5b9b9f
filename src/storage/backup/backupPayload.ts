/**
 * The payload is JSON Lines in UTF-8. The first line holds every table except the transactions,
 * which follow in short arrays, so that no step blocks the JavaScript thread for long.
 */
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import type { Checkpoint, IsoDateTime, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getMonthOfDate } from '@/utils/dates';
import { dateTimeSchema } from '../schemas/primitives';
import { transactionSchema } from '../schemas/transactions';
import { tablesSchema } from '../tables';
import { BackupError } from './BackupError';

export interface Backup {
  createdAt: IsoDateTime;
  snapshot: Snapshot;
}

const TRANSACTIONS_PER_LINE = 100;
const LINE_FEED_BYTE = 0x0a;

const firstLineSchema = z.strictObject({ createdAt: dateTimeSchema, tables: tablesSchema });
const transactionLineSchema = z.array(transactionSchema);

function encodeLine(value: unknown): Uint8Array {
  return new TextEncoder().encode(`${JSON.stringify(value)}\n`);
}

function concatLines(lines: readonly Uint8Array[]): Uint8Array {
  const payload = new Uint8Array(sumBy(lines, (line) => line.length));
  let offset = 0;
  for (const line of lines) {
    payload.set(line, offset);
    offset += line.length;
  }
  return payload;
}

export async function encodeBackupPayload(
  { createdAt, snapshot: { transactionsByMonth, ...tables } }: Backup,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const lines = [encodeLine({ createdAt, tables })];
  for (const partition of Object.values(transactionsByMonth)) {
    for (const transactions of chunk(partition, TRANSACTIONS_PER_LINE)) {
      await checkpoint(lines.length);
      lines.push(encodeLine(transactions));
    }
  }
  return concatLines(lines);
}

/** Returns the line that starts at `offset`, with its line feed. */
function readLine(payload: Uint8Array, offset: number): Uint8Array {
  const lineFeedOffset = payload.indexOf(LINE_FEED_BYTE, offset);
  if (lineFeedOffset === -1) {
    throw new BackupError('damaged', `the line at offset ${offset} has no line feed`);
  }
  return payload.subarray(offset, lineFeedOffset + 1);
}

function parseLine<Value>(line: Uint8Array, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(line)));
  } catch {
    // Both SyntaxError and ZodError can quote the line, so neither is attached as the cause.
    throw new BackupError('damaged', 'a line is not JSON that matches its schema');
  }
}

/** Validates every record against its schema, and the order of each month's transactions. */
export async function decodeBackupPayload(
  payload: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Backup> {
  const firstLine = readLine(payload, 0);
  const { createdAt, tables } = parseLine(firstLine, firstLineSchema);
  const transactionsByMonth: Record<IsoMonth, Transaction[]> = {};
  let offset = firstLine.length;
  while (offset < payload.length) {
    await checkpoint(offset);
    const line = readLine(payload, offset);
    for (const transaction of parseLine(line, transactionLineSchema)) {
      const partition = (transactionsByMonth[getMonthOfDate(transaction.date)] ??= []);
      if (transaction.date < (partition.at(-1)?.date ?? '')) {
        throw new BackupError('damaged', `the line at offset ${offset} is not sorted by date`);
      }
      partition.push(transaction);
    }
    offset += line.length;
  }
  return { createdAt, snapshot: { ...tables, transactionsByMonth } };
}
