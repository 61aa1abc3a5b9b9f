import { groupByKey } from '@/utils/groupByKey';
import { measurePitch } from '../geometry';
import type { Line } from '../types';

/** How many lines at each end of a page can be a running header or footer. */
const MARGIN_LINE_COUNT = 6;

const MIN_FOOTER_PITCH_EM = 1.6;

/** Matches a page number: `Page 2 of 6`, `Seite 2/6`, `Página 2`. */
const PAGE_NUMBER_PATTERN =
  /\b(?:page|seite|blatt|p[aá]gina|blad|strona|sida|side):? \d{1,3}(?: ?(?:\/|of|von|de|di|sur|van|z|av) ?\d|$)/i;

/** Matches a number that changes from page to page: `2`. */
const SHORT_NUMBER_PATTERN = /\b\d{1,3}\b/g;

function getRepetitionKey({ y, tokens }: Line): string {
  const texts = tokens.map(({ text, date }) =>
    date ? text : text.replace(SHORT_NUMBER_PATTERN, '#'),
  );
  return `${Math.round(y)} ${texts.join(' ')}`;
}

function hasAmount({ tokens }: Line): boolean {
  return tokens.some(({ amount }) => amount);
}

function listEdgeLines(lines: readonly Line[]): Line[] {
  return lines.filter((_, index) => Math.min(index, lines.length - 1 - index) < MARGIN_LINE_COUNT);
}

/** The body runs from a page's first amount to the last line that continues its last one. */
function listLinesOutsideBody(lines: readonly Line[]): Line[] {
  const firstIndex = lines.find(hasAmount)?.index ?? Infinity;
  const lastIndex = lines.findLast(hasAmount)?.index ?? Infinity;
  const footerLine = lines.find(
    (line, offset) =>
      line.index > lastIndex &&
      measurePitch(lines[offset - 1] ?? line, line) >= MIN_FOOTER_PITCH_EM,
  );
  return listEdgeLines(lines).filter(
    ({ index }) => index < firstIndex || index >= (footerLine?.index ?? Infinity),
  );
}

/** Sets `isPageMargin` on page numbers, and on lines that most pages repeat at the same height. */
export function markPageMargins(pages: readonly Line[][]): void {
  const minPageCount = Math.max(2, pages.length / 2);
  const repeatedLines = [
    ...groupByKey(pages.flatMap(listLinesOutsideBody), getRepetitionKey).values(),
  ]
    .filter((lines) => lines.length >= minPageCount)
    .flat();
  const numberedLines = pages
    .flatMap(listEdgeLines)
    .filter((line) => !hasAmount(line) && PAGE_NUMBER_PATTERN.test(line.text));
  for (const line of [...repeatedLines, ...numberedLines]) {
    line.isPageMargin = true;
  }
}
