import { getMonthRange, isDateInRange } from '@/utils/dates';
import { renderStatementPdf } from '@dev/samples/renderStatementPdf';
import { generateSampleLedger } from '@dev/samples/sampleLedger';
import { SAMPLE_STATEMENTS } from '@dev/samples/sampleStatements';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { TODAY } from '@test/support/builders';

const OVERLAPPING_PERIODS = [
  { start: '2026-08-01', end: '2026-10-31' },
  { start: '2026-10-15', end: '2026-11-30' },
];
const PDF_MONTHS = ['2026-10', '2026-11'];

function listLedgerRows(account, period) {
  return generateSampleLedger(TODAY).filter(
    (row) => row.account === account && isDateInRange(row.date, period),
  );
}

async function createExport({ fileName, account, renderFile }, period) {
  return createMemoryFile(fileName, await renderFile(listLedgerRows(account, period), period.end));
}

/** The current account's rows for `month`, with other descriptions than its CSV exports have. */
async function createMonthlyPdf(month) {
  const period = getMonthRange(month);
  const bytes = await renderStatementPdf({
    headingLines: ['Monzo Bank Limited', 'Current Account', 'Account number 00001234'],
    period,
    openingBalance: '5000.00',
    rows: listLedgerRows('current', period).map((row) => ({
      ...row,
      description: `${row.description} GBR`,
    })),
  });
  return createMemoryFile(`${month}.pdf`, bytes);
}

/** Returns the first export of each sample account, then overlapping ones, then monthly PDFs. */
export function createStatementFiles() {
  return Promise.all([
    ...OVERLAPPING_PERIODS.flatMap((period) =>
      SAMPLE_STATEMENTS.map((sample) => createExport(sample, period)),
    ),
    ...PDF_MONTHS.map(createMonthlyPdf),
  ]);
}
