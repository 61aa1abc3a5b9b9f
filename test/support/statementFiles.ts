import { PDFDocument } from '@cantoo/pdf-lib';
import range from 'lodash/range';
import { renderStatementPdf } from '@dev/samples/renderStatementPdf';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';

const MONZO_HEADER =
  'Transaction ID,Date,Time,Type,Name,Emoji,Category,Amount,Currency,Local amount,Local currency,Notes and #tags,Address,Receipt,Description,Category split';

/** `release` is a mock function. */
export function buildFile(name, contents) {
  return { ...createMemoryFile(name, contents), release: jest.fn(async () => {}) };
}

export function buildCsvFile(...lines) {
  return buildFile('statement.csv', lines.join('\n'));
}

/** A statement of an unknown bank with one row at Tesco. */
export function buildPlainCsvFile(date = '2026-11-20') {
  return buildCsvFile('Date,Description,Amount', `${date},TESCO STORES,-46.20`);
}

/** The row at index `n` is a payment of `n + 1` pounds and 50 pence at Tesco in November 2026. */
export function buildMonzoFile(rowCount) {
  const lines = range(rowCount).map((index) => {
    const day = String(Math.floor((index * 30) / rowCount) + 1).padStart(2, '0');
    const amount = `-${index + 1}.50`;
    return `tx_${index},${day}/11/2026,12:00:00,Card payment,Tesco,,Groceries,${amount},GBP,${amount},GBP,,,,TESCO STORES,`;
  });
  return buildCsvFile(MONZO_HEADER, ...lines);
}

/** A November 2026 statement that opens at £1,000.00 and has the row of `buildPlainCsvFile`. */
export async function buildPdfFile() {
  const bytes = await renderStatementPdf({
    headingLines: ['Current Account'],
    period: { start: '2026-11-01', end: '2026-11-30' },
    openingBalance: '1000.00',
    rows: [{ date: '2026-11-21', description: 'CARD PAYMENT TO TESCO', amount: '-46.20' }],
  });
  return buildFile('statement.pdf', bytes);
}

/** A PDF with a drawing and no text layer. */
export async function buildScannedPdfFile() {
  const document = await PDFDocument.create();
  document.addPage().drawRectangle({ x: 40, y: 40, width: 500, height: 700 });
  return buildFile('scan.pdf', await document.save({ objectsPerTick: Infinity }));
}
