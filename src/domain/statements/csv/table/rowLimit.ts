import { MAX_ROW_COUNT } from '@/constants/importLimits';
import type { Checkpoint } from '@/types/primitives';
import { StatementImportError } from '../../StatementImportError';
import { MAX_PREAMBLE_ROW_COUNT } from './locateTable';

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

/**
 * Refuses an oversized file before it is decoded, which takes ten times as long. Only lines that
 * hold a digit and end outside quotes count, so blank lines and multi-line cells are not rows.
 */
export async function assertRawRowCount(bytes: Uint8Array, checkpoint: Checkpoint): Promise<void> {
  let rowCount = 0;
  let isQuoted = false;
  let hasDigit = false;
  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    bytes.subarray(start, start + CHUNK_SIZE_BYTES).forEach((byte) => {
      if (byte >= DIGIT_ZERO_BYTE) {
        hasDigit ||= byte <= DIGIT_NINE_BYTE;
      } else if (byte === QUOTE_BYTE) {
        isQuoted = !isQuoted;
      } else if ((byte === LINE_FEED_BYTE || byte === CARRIAGE_RETURN_BYTE) && !isQuoted) {
        rowCount += hasDigit ? 1 : 0;
        hasDigit = false;
      }
    });
    assertRowCount(rowCount - MAX_PREAMBLE_ROW_COUNT);
    await checkpoint(0);
  }
}
