import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { createRandomGenerator } from '@dev/samples/createRandomGenerator';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { addDaysToDate } from '@/utils/dates';

/*
 * Nine months of a US checking account, card and savings account with fortnightly pay. Each row
 * states its own flow, so the expected figures use none of the app's classification.
 */

const FIRST_DATE = '2026-03-01';
const DAY_COUNT = 275;
const FIRST_PAYDAY = '2026-03-13';
const PAYDAY_COUNT = 19;
const CYCLE = { start: '2026-11-20', end: '2026-12-03' };
const MONTHS = range(3, 12).map((month) => `2026-${String(month).padStart(2, '0')}`);
const HOLIDAYS = ['2026-05-25', '2026-06-19', '2026-07-03', '2026-09-07', '2026-11-26'];

const MONTHLY_CHARGES = [
  {
    account: 'checking',
    day: '01',
    cents: 165000,
    description: 'OAKWOOD APARTMENTS RENT PPD ID: 9000123',
  },
  { account: 'checking', day: '09', cents: 11240, description: 'GEICO *AUTO 800-841-3000 DC' },
  {
    account: 'checking',
    day: '15',
    cents: 31200,
    description: 'TOYOTA FINANCIAL LOAN PAYMENT PPD ID: 9000456',
  },
  { account: 'checking', day: '23', cents: 7999, description: 'COMCAST CABLE COMM 800-266-2278' },
  { account: 'card', day: '02', cents: 1799, description: 'HULU 877-8244858 CA' },
  { account: 'card', day: '04', cents: 2499, description: 'PLANET FITNESS CLUB FEES' },
];

const SHOPS = [
  'TRADER JOE S #552 PORTLAND OR',
  'STARBUCKS STORE 08812',
  'SHELL OIL 57444',
  'TARGET 00012345',
  'SQ *JUNIPER & PINE',
];

function moveToWorkingDay(date, stepDays) {
  const isWorkingDay = new Date(date).getUTCDay() % 6 !== 0 && !HOLIDAYS.includes(date);
  return isWorkingDay ? date : moveToWorkingDay(addDaysToDate(date, stepDays), stepDays);
}

function createRow(account, date, description, cents, flow = null) {
  return { account, date, description, cents, flow };
}

function listMonthlyRows(month, monthIndex) {
  const repaymentDate = moveToWorkingDay(`${month}-24`, 1);
  const repaymentCents = 52000 + monthIndex * 3137;
  const savingDate = moveToWorkingDay(`${month}-21`, 1);
  return [
    ...MONTHLY_CHARGES.map(({ account, day, description, cents }) => {
      const dueDate = `${month}-${day}`;
      const date = account === 'card' ? dueDate : moveToWorkingDay(dueDate, 1);
      return createRow(account, date, description, -cents, 'spend');
    }),
    createRow(
      'checking',
      repaymentDate,
      'CAPITAL ONE CRCARDPMT 3XK29 WEB ID: 9541719',
      -repaymentCents,
    ),
    createRow('card', addDaysToDate(repaymentDate, -1), 'CAPITAL ONE AUTOPAY PYMT', repaymentCents),
    createRow('checking', savingDate, 'ALLY BANK $TRANSFER PPD ID: 2201001', -30000),
    createRow('savings', addDaysToDate(savingDate, 2), 'Requested transfer from checking', 30000),
    createRow('savings', `${month}-27`, 'Interest Paid', 2100 + monthIndex * 95, 'income'),
  ];
}

function listRows() {
  const getRandomInteger = createRandomGenerator(5);
  const purchases = range(DAY_COUNT).map((dayIndex) => {
    const account = getRandomInteger(1, 5) <= 2 ? 'checking' : 'card';
    const shop = SHOPS[getRandomInteger(0, SHOPS.length - 1)];
    const cents = -getRandomInteger(400, 6400);
    return createRow(account, addDaysToDate(FIRST_DATE, dayIndex), shop, cents, 'spend');
  });
  const paychecks = range(PAYDAY_COUNT).map((index) => {
    const date = moveToWorkingDay(addDaysToDate(FIRST_PAYDAY, index * 14), -1);
    return createRow(
      'checking',
      date,
      'CONTOSO INC PPD ID: 9111111',
      index < 14 ? 215000 : 223650,
      'income',
    );
  });
  const oneOffRows = [
    createRow('checking', '2026-08-05', 'CONTOSO INC PPD ID: 9111111', 400000, 'income'),
    createRow('checking', '2026-09-22', 'Zelle payment to A FRIEND JPM99a1b2c3', -30000, 'spend'),
    createRow('card', '2026-09-28', 'BEST BUY 00004507', -24999, 'spend'),
    createRow('card', '2026-10-06', 'BEST BUY 00004507', 24999, 'spend'),
  ];
  return sortBy(
    [...purchases, ...paychecks, ...oneOffRows, ...MONTHS.flatMap(listMonthlyRows)],
    'date',
  );
}

function formatCents(cents) {
  return (cents / 100).toFixed(2);
}

const LAYOUTS = {
  checking: {
    header: 'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #',
    listCells: ({ date, description, cents }, balanceCents) => {
      const [year, month, day] = date.split('-');
      const direction = cents < 0 ? 'DEBIT' : 'CREDIT';
      return [
        direction,
        `${month}/${day}/${year}`,
        description,
        formatCents(cents),
        `ACH_${direction}`,
        formatCents(balanceCents),
        '',
      ];
    },
  },
  card: {
    header: 'Transaction Date,Posted Date,Card No.,Description,Category,Debit,Credit',
    listCells: ({ date, description, cents }) => {
      const amounts = cents < 0 ? [formatCents(-cents), ''] : ['', formatCents(cents)];
      return [date, date, '4417', description, '', ...amounts];
    },
  },
  savings: {
    header: 'Date, Time, Amount, Type, Description',
    listCells: ({ date, description, cents }) => [
      date,
      '02:10:00',
      formatCents(cents),
      'Deposit',
      description,
    ],
  },
};

function createFile(rows, account, start = FIRST_DATE, end = CYCLE.end) {
  const { header, listCells } = LAYOUTS[account];
  const lines = [header];
  let balanceCents = 500000;
  for (const row of rows.filter((item) => item.account === account)) {
    balanceCents += row.cents;
    if (row.date >= start && row.date <= end) {
      lines.push(listCells(row, balanceCents).join());
    }
  }
  return createMemoryFile(`${account}-${start}.csv`, lines.join('\n'));
}

function sumFlow(rows, flow) {
  return sumBy(rows, (row) => (row.flow === flow ? row.cents : 0));
}

function calculateExpectedFigures(rows) {
  const cycleRows = rows.filter(({ date }) => date >= CYCLE.start);
  const upcomingCents = sumBy(
    MONTHLY_CHARGES.filter(({ day }) => `2026-12-${day}` <= CYCLE.end),
    'cents',
  );
  return {
    monthlyTotals: Object.entries(groupBy(rows, ({ date }) => date.slice(0, 7))).map(
      ([month, monthRows]) => ({
        month,
        spend: formatCents(-sumFlow(monthRows, 'spend')),
        income: formatCents(sumFlow(monthRows, 'income')),
      }),
    ),
    safeToSpend: formatCents(
      sumFlow(cycleRows, 'income') + sumFlow(cycleRows, 'spend') - upcomingCents,
    ),
    salary: { amount: '2236.50', cadence: 'fortnightly', nextExpected: '2026-12-04' },
  };
}

export function createFortnightlyScenario() {
  const rows = listRows();
  return {
    locale: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' },
    files: [
      createFile(rows, 'checking', FIRST_DATE, '2026-08-10'),
      createFile(rows, 'card'),
      createFile(rows, 'checking', '2026-07-15'),
      createFile(rows, 'savings'),
    ],
    expected: calculateExpectedFigures(rows),
  };
}
