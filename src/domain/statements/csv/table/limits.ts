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

/**
 * Refuses an oversized file before it is decoded, which takes ten times as long. Only lines that
 * hold a digit and end outside quotes count, so blank lines and multi-line cells are not rows.
 */
export async function assertLineLimits(bytes: Uint8Array, checkpoint: Checkpoint): Promise<void> {
  let rowCount = 0;
  let lineBreakCount = 0;
  let isQuoted = false;
  let hasDigit = false;
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(start, start + CHUNK_SIZE_BYTES);
    const previousLineBreakCount = lineBreakCount;
    chunk.forEach((byte) => {
      if (byte >= DIGIT_ZERO_BYTE) {
        hasDigit ||= byte <= DIGIT_NINE_BYTE;
      } else if (byte === QUOTE_BYTE) {
        isQuoted = !isQuoted;
      } else if (byte === LINE_FEED_BYTE || byte === CARRIAGE_RETURN_BYTE) {
        lineBreakCount += 1;
        if (hasDigit && !isQuoted) {
          rowCount += 1;
          hasDigit = false;
        }
      }
    });
    const isLineTooLong =
      chunk.length === CHUNK_SIZE_BYTES && lineBreakCount === previousLineBreakCount;
    if (isLineTooLong) {
      throw new StatementImportError('corrupt-file');
    }
    if (lineBreakCount > MAX_LINE_BREAK_COUNT) {
      throw new StatementImportError('too-many-rows');
    }
    assertRowCount(rowCount - MAX_PREAMBLE_ROW_COUNT);
    await checkpoint(0);
  }
}
