import fc from 'fast-check';
import { renderStatementPdf } from '@dev/samples/renderStatementPdf';
import { buildPdfText, listRowValues, parsePdfText } from '@test/support/pdfText';
import {
  layoutArbitrary,
  renderPdfText,
  statementArbitrary,
} from '@test/support/renderRandomPdfText';
import { extractPdfText } from '@/adapters/pdf/extractPdfText';
import { StatementImportError } from '../StatementImportError';

const SEED = 20260315;

/** Resolves to null when `promise` fulfils or rejects with a `StatementImportError`. */
function findUnexpectedError(promise) {
  return promise.then(
    () => null,
    (error) => (error instanceof StatementImportError ? null : error),
  );
}

function renderFile(rowCount) {
  return renderStatementPdf({
    headingLines: ['Example Bank'],
    period: { start: '2026-03-01', end: '2026-03-31' },
    openingBalance: '5000.00',
    rows: Array.from({ length: rowCount }, (_, index) => ({
      date: '2026-03-15',
      description: `SHOP ${index}`,
      amount: '-64.50',
    })),
  });
}

it('reads a random statement in a random layout exactly and with no warning', async () => {
  const property = fc.asyncProperty(
    statementArbitrary,
    layoutArbitrary,
    async (statement, layout) => {
      const { accounts, warnings } = await parsePdfText(renderPdfText(statement, layout));

      expect(
        accounts[0].rows.map((row) => `${row.date} ${row.amount} ${row.description}`).sort(),
      ).toEqual(
        statement.rows.map((row) => `${row.date} ${row.amount} ${row.lines.join(' ')}`).sort(),
      );
      expect(accounts).toMatchObject([
        { openingBalance: statement.opening, closingBalance: statement.closing },
      ]);
      expect(warnings).toEqual([]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 400 });
});

it('reads a real file whose last page has one row', async () => {
  const statement = await parsePdfText(await extractPdfText(await renderFile(41)));

  expect(listRowValues(statement, 'amount')).toEqual(Array(41).fill('-64.50'));
  expect(statement.warnings).toEqual([]);
});

it('fails only with an import error when text items are altered', async () => {
  const change = fc.record(
    {
      text: fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-\d.,/ ]{1,12}$/)),
      x: fc.integer({ min: -100, max: 700 }),
      y: fc.nat(400),
      width: fc.nat(600),
      height: fc.nat(40),
    },
    { requiredKeys: [] },
  );
  const changes = fc.array(fc.tuple(fc.nat(), change), { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(
    statementArbitrary,
    layoutArbitrary,
    changes,
    async (statement, layout, itemChanges) => {
      const pdfText = renderPdfText(statement, layout);
      const items = pdfText.pages.flat();
      itemChanges.forEach(([index, fields]) => Object.assign(items[index % items.length], fields));

      expect(await findUnexpectedError(parsePdfText(pdfText))).toBeNull();
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 300 });
});

it('fails only with an import error when bytes are altered', async () => {
  const original = await renderFile(5);
  const changes = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { minLength: 1 });
  const property = fc.asyncProperty(changes, async (byteChanges) => {
    const bytes = original.slice();
    byteChanges.forEach(([offset, value]) => bytes.fill(value, offset, offset + 1));

    expect(await findUnexpectedError(extractPdfText(bytes).then(parsePdfText))).toBeNull();
  });

  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

it.each([
  '1',
  '1,',
  '1 ',
  '- ',
  'Date  ',
  'Total ',
  '64.50  ',
  '15/03/2026  ',
  '15/03/2026  64.50\n',
  'Opening balance 64.50\n',
])('finishes on a page that repeats %j', async (text) => {
  expect(await findUnexpectedError(parsePdfText(buildPdfText(text.repeat(5000))))).toBeNull();
});
