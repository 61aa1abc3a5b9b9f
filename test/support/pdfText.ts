import { parsePdfStatement } from '@/domain/statements/pdf/parsePdfStatement';
import { readPdfLayout } from '@/domain/statements/pdf/readPdfLayout';
import { skipCheckpoint } from '@/utils/chunks';

const FONT_SIZE = 8;
const CHARACTER_WIDTH = 4.8;
const LINE_HEIGHT = 11;

/** Matches a run of words that single spaces separate: `Paid in`. */
const CELL_PATTERN = /\S+(?: \S+)*/g;

export function buildTextItem(text, x, y, height = FONT_SIZE) {
  return { text, x, y, width: text.length * CHARACTER_WIDTH, height };
}

/** Positions the text of each page as a monospaced font would. */
export function buildPdfText(...pageTexts) {
  const pages = pageTexts.map((pageText) =>
    pageText
      .split('\n')
      .flatMap((line, lineIndex) =>
        [...line.matchAll(CELL_PATTERN)].map((match) =>
          buildTextItem(match[0], match.index * CHARACTER_WIDTH, (lineIndex + 1) * LINE_HEIGHT),
        ),
      ),
  );
  return { pages, metadata: [] };
}

export async function parsePdfText(
  pdfText,
  { languageTag = 'en-GB', overrides = {}, bankProfile = null } = {},
) {
  const locale = {
    languageTag,
    regionCode: languageTag.slice(-2),
    currencyCode: null,
    decimalSeparator: '.',
  };
  const layout = await readPdfLayout(pdfText, skipCheckpoint);
  return parsePdfStatement(layout, {
    bankProfile,
    locale,
    today: '2026-12-02',
    overrides,
    checkpoint: skipCheckpoint,
  });
}

export function parsePages(...pageTexts) {
  return parsePdfText(buildPdfText(...pageTexts));
}

/** Returns one `field` of every row in `statement`. */
export function listRowValues(statement, field) {
  return statement.accounts.flatMap(({ rows }) => rows.map((row) => row[field]));
}
