import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { MAX_ROW_COUNT } from '@/constants/importLimits';
import type { Checkpoint } from '@/types/primitives';
import { StatementImportError } from '../../StatementImportError';
import type { CsvColumn } from './describeColumns';
import { MAX_PREAMBLE_ROW_COUNT } from './locateTable';

export const MAX_COLUMN_COUNT = 120;

/** Allows for blank lines, multi-line cells and line endings of two bytes. */
const MAX_LINE_BREAK_COUNT = MAX_ROW_COUNT * 10;

const LINE_FEED_BYTE = 0x0a;
const CARRIAGE_RETURN_BYTE = 0x0d;
const LINE_BREAK_BYTES = [LINE_FEED_BYTE, CARRIAGE_RETURN_BYTE];
const QUOTE_BYTE = 0x22;
const DIGIT_ZERO_BYTE = 0x30;
const DIGIT_NINE_BYTE = 0x39;
const CHUNK_SIZE_BYTES = 262_144;

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new StatementImportError('too-many-rows');
  }
}

/** Empty columns beyond the limit are allowed, because a spreadsheet can append thousands. */
export function assertColumnCount(columns: readonly CsvColumn[]): void {
  if (columns.slice(MAX_COLUMN_COUNT).some(({ kind }) => kind !== 'empty')) {
    throw new StatementImportError('corrupt-file');
  }
}

/** Stops counting above `MAX_LINE_BREAK_COUNT`. */
function countLineBreaks(bytes: Uint8Array, lineBreakByte: number): number {
  let count = 0;
  let offset = bytes.indexOf(lineBreakByte);
  while (offset !== -1 && count <= MAX_LINE_BREAK_COUNT) {
    count += 1;
    offset = bytes.indexOf(lineBreakByte, offset + 1);
  }
  return count;
}

/** Only lines that hold a digit and end outside quotes count, so a multi-line cell is one row. */
async function assertUndecodedRowCount(
  chunks: readonly Uint8Array[],
  checkpoint: Checkpoint,
): Promise<void> {
  let rowCount = 0;
  let isQuoted = false;
  let hasDigit = false;
  for (const chunk of chunks) {
    chunk.forEach((byte) => {
      if (byte >= DIGIT_ZERO_BYTE) {
        hasDigit ||= byte <= DIGIT_NINE_BYTE;
      } else if (byte === QUOTE_BYTE) {
        isQuoted = !isQuoted;
      } else if (
        (byte === LINE_FEED_BYTE || byte === CARRIAGE_RETURN_BYTE) &&
        hasDigit &&
        !isQuoted
      ) {
        rowCount += 1;
        hasDigit = false;
      }
    });
    assertRowCount(rowCount - MAX_PREAMBLE_ROW_COUNT);
    await checkpoint(0);
  }
}

/** Refuses an oversized file before it is decoded, which takes ten times as long. */
export async function assertLineLimits(bytes: Uint8Array, checkpoint: Checkpoint): Promise<void> {
  const chunks = range(0, bytes.length, CHUNK_SIZE_BYTES).map((start) =>
    bytes.subarray(start, start + CHUNK_SIZE_BYTES),
  );
  const hasOverlongLine = chunks.some(
    (chunk) =>
      chunk.length === CHUNK_SIZE_BYTES && !LINE_BREAK_BYTES.some((byte) => chunk.includes(byte)),
  );
  if (hasOverlongLine) {
    throw new StatementImportError('corrupt-file');
  }
  const lineBreakCount = sumBy(LINE_BREAK_BYTES, (byte) => countLineBreaks(bytes, byte));
  if (lineBreakCount > MAX_LINE_BREAK_COUNT) {
    throw new StatementImportError('too-many-rows');
  }
  if (lineBreakCount > MAX_ROW_COUNT) {
    await assertUndecodedRowCount(chunks, checkpoint);
  }
}
