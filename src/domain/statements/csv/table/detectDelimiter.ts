import orderBy from 'lodash/orderBy';
import type { Checkpoint } from '@/types/primitives';
import { hasDateAndAmount } from './cells';
import { isHeaderRow, MAX_PREAMBLE_ROW_COUNT } from './locateTable';
import { splitRows } from './splitRows';

/** In order of preference for a tie: a comma is the most likely to occur inside a cell. */
const DELIMITERS = ['~|~', '\t', ';', '|', ','];

const MAX_SAMPLE_LINE_LENGTH = 2000;

/**
 * Returns the delimiter that yields the most header and transaction rows. papaparse's own detection
 * compares field counts, which a preamble or a decimal comma misleads.
 */
export async function detectDelimiter(
  lines: readonly string[],
  checkpoint: Checkpoint,
): Promise<string> {
  const sampleLines = lines
    .slice(0, MAX_PREAMBLE_ROW_COUNT)
    .map((line) => line.slice(0, MAX_SAMPLE_LINE_LENGTH));
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    lineCount: sampleLines.filter((line) => line.includes(delimiter)).length,
    rowCount: 0,
  })).filter(({ lineCount }) => lineCount > 0);
  if (candidates.length > 1) {
    for (const candidate of candidates) {
      const rows = await splitRows(sampleLines, candidate.delimiter, () => checkpoint(0));
      candidate.rowCount = rows.filter((row) => hasDateAndAmount(row) || isHeaderRow(row)).length;
    }
  }
  return orderBy(candidates, ['rowCount', 'lineCount'], ['desc', 'desc'])[0]?.delimiter ?? ',';
}
