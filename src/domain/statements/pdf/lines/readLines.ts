import type { PdfTextItem } from '@/types/pdf';
import type { Checkpoint } from '@/types/primitives';
import { joinTexts } from '../geometry';
import type { Line, WordLine } from '../types';
import { groupLines } from './groupLines';
import { joinWrappedValues } from './joinWrappedValues';
import { expandYearFirstDates, removeCurrencyLetter } from './normalizeWords';
import { detectNumberFormat } from './numberFormat';
import { markPageMargins } from './pageMargins';
import { createTokenizer } from './tokenizeLine';

/** Returns the document's lines in reading order, with their dates and amounts recognized. */
export async function readLines(
  pages: readonly PdfTextItem[][],
  checkpoint: Checkpoint,
): Promise<Line[]> {
  const wordPages: WordLine[][] = [];
  for (const items of pages) {
    wordPages.push(joinWrappedValues(groupLines(items, wordPages.length)));
    await checkpoint(0);
  }

  const allWordLines = wordPages.flat();
  expandYearFirstDates(allWordLines);
  removeCurrencyLetter(allWordLines);
  const tokenizeLine = createTokenizer(detectNumberFormat(allWordLines));
  const linePages: Line[][] = [];
  let lineCount = 0;
  for (const wordLines of wordPages) {
    const firstIndex = lineCount;
    linePages.push(
      wordLines.map((line, offset) => ({
        index: firstIndex + offset,
        pageIndex: line.pageIndex,
        y: line.y,
        height: line.height,
        text: joinTexts(line.words),
        tokens: tokenizeLine(line),
        isPageMargin: false,
      })),
    );
    lineCount += wordLines.length;
    await checkpoint(0);
  }
  markPageMargins(linePages);
  return linePages.flat();
}
