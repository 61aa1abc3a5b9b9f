import { MAX_ROW_COUNT } from '@/constants/importLimits';
import type { PdfText } from '@/types/pdf';
import type { Checkpoint } from '@/types/primitives';
import { mapInChunks } from '@/utils/chunks';
import { groupByKey } from '@/utils/groupByKey';
import { StatementImportError } from '../StatementImportError';
import { joinTexts } from './geometry';
import { readLines } from './lines/readLines';
import { readFigures } from './readFigures';
import { readTables } from './tables/readTables';
import type { CandidateRow, Line, StatementPart } from './types';

/** What the pages show, before the locale, the bank or the user's corrections are known. */
export interface PdfLayout extends StatementPart {
  /** The roles and positions of the columns. Null when the rows have no header. */
  layoutKey: string | null;
  pageCount: number;
  metadata: string[];
  /** The text of each page without its rows, which may mention other banks. */
  pageTexts: string[];
  unreadableLines: Line[];
}

/** A scan can carry a little text, such as a page number or the scanner's name. */
const MIN_LINES_ON_FULLEST_PAGE = 3;

const LAYOUT_KEY_GRID_POINTS = 10;

function createPdfLayoutKey(rows: readonly CandidateRow[]): string | null {
  const columns = rows.find(({ confidence }) => confidence === 'certain')?.table.columns ?? [];
  const parts = columns.map(
    ({ role, left }) => `${role ?? 'other'}@${Math.round(left / LAYOUT_KEY_GRID_POINTS)}`,
  );
  return parts.length > 0 ? `pdf:${parts.join(',')}` : null;
}

/** Finds the candidate rows, balances and totals of a PDF. Throws `no-text` for a scan. */
export async function readPdfLayout(
  { pages, metadata }: PdfText,
  checkpoint: Checkpoint,
): Promise<PdfLayout> {
  const lines = await readLines(pages, checkpoint);
  const { rows, figures: columnFigures, unreadableLines } = await readTables(lines, checkpoint);
  const hasText = lines.some(
    ({ index, pageIndex }) => lines[index + MIN_LINES_ON_FULLEST_PAGE - 1]?.pageIndex === pageIndex,
  );
  if (rows.length === 0 && !hasText) {
    throw new StatementImportError('no-text');
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new StatementImportError('too-many-rows');
  }

  const excludeRowLines = (excludedRows: readonly CandidateRow[]): Line[] => {
    const indexes = new Set(excludedRows.flatMap((row) => row.lines.map(({ index }) => index)));
    return lines.filter(({ index }) => !indexes.has(index));
  };
  const otherLines = excludeRowLines(rows.filter(({ confidence }) => confidence !== 'unlikely'));
  const labeledFigures = await mapInChunks(
    otherLines,
    (line) => readFigures(lines, line),
    () => checkpoint(rows.length),
  );
  const linesByPage = groupByKey(otherLines, ({ pageIndex }) => pageIndex);
  return {
    layoutKey: createPdfLayoutKey(rows),
    pageCount: pages.length,
    metadata,
    pageTexts: pages.map((_, pageIndex) => joinTexts(linesByPage.get(pageIndex) ?? [], '\n')),
    rows,
    figures: [...columnFigures, ...labeledFigures.flat()].sort(
      (first, second) => first.lineIndex - second.lineIndex,
    ),
    otherLines,
    unreadableLines,
  };
}
