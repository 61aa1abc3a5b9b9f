import { groupByKey } from '@/utils/groupByKey';
import type { Line } from '../types';

/** How many lines at each end of a page can be a running header or footer. */
const MARGIN_LINE_COUNT = 6;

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

/** Sets `isPageMargin` on page numbers, and on lines that most pages repeat at the same height. */
export function markPageMargins(pages: readonly Line[][]): void {
  const candidates = pages
    .flatMap((lines) =>
      lines.filter((_, index) => Math.min(index, lines.length - 1 - index) < MARGIN_LINE_COUNT),
    )
    .filter(({ tokens }) => tokens.every(({ amount }) => amount === null));
  const minPageCount = Math.max(2, pages.length / 2);
  for (const lines of groupByKey(candidates, getRepetitionKey).values()) {
    for (const line of lines) {
      line.isPageMargin = lines.length >= minPageCount || PAGE_NUMBER_PATTERN.test(line.text);
    }
  }
}
