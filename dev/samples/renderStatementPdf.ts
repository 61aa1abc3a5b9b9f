import chunk from 'lodash/chunk';
import { PDFDocument, StandardFonts, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import type { StatementRow } from '@/types/parsedStatement';
import type { DateRange, DecimalString } from '@/types/primitives';
import { formatDate } from '@/utils/formatDate';
import { Decimal, getAbsoluteAmount, isNegativeAmount, toDecimalString } from '@/utils/money';
import { groupDigits } from '@/utils/text';

interface PdfStatement {
  /** The lines above the period: the bank's name, the product and the account number. */
  headingLines: string[];
  period: DateRange;
  openingBalance: DecimalString;
  rows: readonly StatementRow[];
}

export const PDF_ROWS_PER_PAGE = 40;

const FONT_SIZE = 9;
const LINE_HEIGHT = 15;
const TOP_Y = 800;

const COLUMNS = [
  { title: 'Date', x: 40, isRightAligned: false },
  { title: 'Description', x: 120, isRightAligned: false },
  { title: 'Money out', x: 420, isRightAligned: true },
  { title: 'Money in', x: 485, isRightAligned: true },
  { title: 'Balance', x: 555, isRightAligned: true },
];

function drawLine(page: PDFPage, font: PDFFont, cells: readonly string[], lineIndex: number): void {
  for (const [index, { x, isRightAligned }] of COLUMNS.entries()) {
    const text = cells[index];
    if (text) {
      const offset = isRightAligned ? font.widthOfTextAtSize(text, FONT_SIZE) : 0;
      page.drawText(text, { x: x - offset, y: TOP_Y - lineIndex * LINE_HEIGHT, size: FONT_SIZE });
    }
  }
}

export async function renderStatementPdf({
  headingLines,
  period,
  openingBalance,
  rows,
}: PdfStatement): Promise<Uint8Array> {
  let balance = new Decimal(openingBalance);
  const tableLines = rows.map(({ date, description, amount }) => {
    balance = balance.plus(amount);
    const amountText = groupDigits(getAbsoluteAmount(amount));
    const amountCells = isNegativeAmount(amount) ? [amountText, ''] : ['', amountText];
    return [
      formatDate(date, 'dayMonthYear'),
      description,
      ...amountCells,
      groupDigits(toDecimalString(balance)),
    ];
  });
  const summaryLines = [
    ...headingLines,
    `Statement period ${formatDate(period.start, 'dayMonthYear')} to ${formatDate(period.end, 'dayMonthYear')}`,
    `Opening balance £${groupDigits(openingBalance)}`,
    `Closing balance £${groupDigits(toDecimalString(balance))}`,
    '',
  ].map((text) => [text]);

  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const [pageIndex, pageLines] of chunk(tableLines, PDF_ROWS_PER_PAGE).entries()) {
    const page = document.addPage();
    page.setFont(font);
    const lines = [
      ...(pageIndex === 0 ? summaryLines : []),
      COLUMNS.map(({ title }) => title),
      ...pageLines,
    ];
    lines.forEach((cells, lineIndex) => drawLine(page, font, cells, lineIndex));
  }
  // Without a tick limit, pdf-lib waits on timers, which screen tests replace with fakes.
  return document.save({ objectsPerTick: Infinity });
}
