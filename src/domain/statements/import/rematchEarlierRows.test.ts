import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { removeStatement } from '@/domain/accounts/removeStatement';
import { createCategorizer } from '@/domain/categorization/createCategorizer';
import { listTransactions } from '@/domain/transactions/partitions';
import { addDaysToDate, getMonthOfDate, getMonthRange } from '@/utils/dates';
import {
  buildRow,
  buildSection,
  importSection,
  importSections,
} from '@test/support/importBuilders';

const MONTHS = ['2026-01', '2026-02', '2026-03'];
const CSV_PERIOD = { start: '2026-01-01', end: '2026-03-31' };
const DAY_COUNT = 85;

/** One CSV with a charge on each day, then monthly PDFs that print each charge's posting date. */
function buildSections(postingDelays) {
  const rows = postingDelays.map((_delay, index) =>
    buildRow({ date: addDaysToDate('2026-01-01', index) }),
  );
  const postedRows = rows.map(({ date }, index) =>
    buildRow({ date: addDaysToDate(date, postingDelays[index]) }),
  );
  const pdfSections = MONTHS.map((month) =>
    buildSection({
      format: 'pdf',
      printedPeriod: getMonthRange(month),
      rows: sortBy(postedRows, 'date').filter(({ date }) => getMonthOfDate(date) === month),
    }),
  );
  return [buildSection({ rows, printedPeriod: CSV_PERIOD }), ...pdfSections];
}

const shuffledSections = fc
  .array(fc.nat(3), { minLength: DAY_COUNT, maxLength: DAY_COUNT })
  .map(buildSections)
  .chain((sections) => fc.shuffledSubarray(sections, { minLength: sections.length }));

function checkEveryOrder(checkSections) {
  return fc.assert(fc.asyncProperty(shuffledSections, checkSections), { seed: 1, numRuns: 40 });
}

function listStoredHashes({ transactionsByMonth }) {
  return listTransactions(transactionsByMonth)
    .map(({ hash }) => hash)
    .sort();
}

function listFileHashes(sections, format) {
  return sections
    .filter(({ origin }) => origin.format === format)
    .flatMap(({ rows }) => rows.map(({ hash }) => hash))
    .sort();
}

it('stores exactly the CSV rows of daily charges, in any import order', async () => {
  await checkEveryOrder(async (sections) => {
    const snapshot = await importSections(...sections);

    expect(listStoredHashes(snapshot)).toEqual(listFileHashes(sections, 'csv'));
  });
});

it('leaves exactly the PDF rows when the CSV is then deleted', async () => {
  await checkEveryOrder(async (sections) => {
    const stored = await importSections(...sections);
    const { id } = stored.statements.find(({ format }) => format === 'csv');

    const snapshot = removeStatement(stored, id, createCategorizer(stored, 'GB'));

    expect(listStoredHashes(snapshot)).toEqual(listFileHashes(sections, 'pdf'));
  });
});

it("stores each file's rows once when the last file's matches are imported anyway", async () => {
  await checkEveryOrder(async (sections) => {
    const stored = await importSections(...sections.slice(1));
    const forcedHashes = sections[0].rows.map(({ hash }) => hash);

    const { transactionsByMonth } = await importSection(stored, sections[0], { forcedHashes });

    const hashes = listTransactions(transactionsByMonth).flatMap(({ hash, pdfRow }) =>
      pdfRow ? [hash, pdfRow.hash] : hash,
    );
    expect(hashes.sort()).toEqual(
      ['csv', 'pdf'].flatMap((format) => listFileHashes(sections, format)),
    );
  });
});
