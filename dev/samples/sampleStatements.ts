import Papa from 'papaparse';
import type { PickedFile } from '@/types/files';
import type { IsoDate } from '@/types/primitives';
import { addDaysToDate, getMonthOfDate } from '@/utils/dates';
import { negateAmount } from '@/utils/money';
import { createMemoryFile } from '../stand-ins/memoryFile';
import { renderStatementPdf } from './renderStatementPdf';
import { generateSampleLedger, type SampleAccount, type SampleRow } from './sampleLedger';

interface SampleStatement {
  fileName: string;
  account: SampleAccount;
  renderFile: (rows: SampleRow[], today: IsoDate) => string | Promise<Uint8Array>;
}

const MONZO_HEADER =
  'Transaction ID,Date,Time,Type,Name,Emoji,Category,Amount,Currency,Local amount,Local currency,Notes and #tags,Address,Receipt,Description,Category split';

function formatDayFirstDate(date: IsoDate): string {
  return date.split('-').reverse().join('/');
}

function renderMonzoCsv(rows: SampleRow[]): string {
  const records = rows.map(({ date, description, amount }, index) => ({
    'Transaction ID': `tx_${index}`,
    Date: formatDayFirstDate(date),
    Time: '12:00:00',
    Name: description,
    Amount: amount,
    Currency: 'GBP',
    'Local amount': amount,
    'Local currency': 'GBP',
    Description: description,
  }));
  return Papa.unparse(records, { columns: MONZO_HEADER.split(',') });
}

function renderAmexCsv(rows: SampleRow[]): string {
  const records = rows.map(({ date, description, amount }) => ({
    Date: formatDayFirstDate(date),
    Description: description,
    'Card Member': 'CARD HOLDER',
    'Account #': '-01005',
    Amount: negateAmount(amount),
  }));
  return Papa.unparse(records.reverse());
}

function renderMarcusPdf(rows: SampleRow[], today: IsoDate): Promise<Uint8Array> {
  return renderStatementPdf({
    headingLines: [
      'Marcus by Goldman Sachs',
      'marcus.co.uk',
      'Online Savings Account',
      'Account number 00005678',
    ],
    period: {
      start: `${getMonthOfDate(rows[0]?.date ?? today)}-01`,
      end: addDaysToDate(today, -1),
    },
    openingBalance: '4800.00',
    rows,
  });
}

export const SAMPLE_STATEMENTS: readonly SampleStatement[] = [
  { fileName: 'monzo-current.csv', account: 'current', renderFile: renderMonzoCsv },
  { fileName: 'amex-card.csv', account: 'card', renderFile: renderAmexCsv },
  { fileName: 'marcus-savings.pdf', account: 'savings', renderFile: renderMarcusPdf },
];

export function createSampleFiles(
  samples: readonly SampleStatement[],
  today: IsoDate,
): Promise<PickedFile[]> {
  const ledger = generateSampleLedger(today);
  return Promise.all(
    samples.map(async ({ fileName, account, renderFile }) => {
      const rows = ledger.filter((row) => row.account === account);
      return createMemoryFile(fileName, await renderFile(rows, today));
    }),
  );
}
