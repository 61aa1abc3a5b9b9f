import { parseCsv } from '@test/support/parseCsv';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';
import { addDaysToDate, isIsoDate, toLocalDate } from '@/utils/dates';
import { toDecimalString } from '@/utils/money';
import { groupDigits } from '@/utils/text';
import { StatementImportError } from '../StatementImportError';

const SEED = 20260316;

const HEADER_NAMES = [
  {
    date: 'Date',
    text: 'Description',
    amount: 'Amount',
    debit: 'Paid out',
    credit: 'Paid in',
    flag: 'Dr/Cr',
    balance: 'Balance',
  },
  {
    date: 'Buchungstag',
    text: 'Verwendungszweck',
    amount: 'Betrag',
    debit: 'Soll',
    credit: 'Haben',
    flag: 'S/H',
    balance: 'Saldo',
  },
  {
    date: 'DATE',
    text: 'LIBELLÉ',
    amount: 'MONTANT',
    debit: 'DÉBIT',
    credit: 'CRÉDIT',
    flag: 'SENS',
    balance: 'SOLDE',
  },
];

/** Each returns the amount cells of a row from its unsigned `digits`. */
const SIGN_STYLES = {
  minus: (digits, isOutflow) => ({ amount: isOutflow ? `-${digits}` : digits }),
  unicodeMinus: (digits, isOutflow) => ({ amount: `${isOutflow ? '\u2212' : '+'}${digits}` }),
  trailingMinus: (digits, isOutflow) => ({ amount: isOutflow ? `${digits}-` : digits }),
  parentheses: (digits, isOutflow) => ({ amount: isOutflow ? `(${digits})` : digits }),
  marker: (digits, isOutflow) => ({ amount: `${digits} ${isOutflow ? 'DR' : 'CR'}` }),
  indicator: (digits, isOutflow) => ({ amount: digits, flag: isOutflow ? 'DR' : 'CR' }),
  twoColumns: (digits, isOutflow) => ({
    debit: isOutflow ? digits : '',
    credit: isOutflow ? '' : digits,
  }),
};

const purchaseArbitrary = fc.record({
  dayOffset: fc.nat(90),
  description: fc.constantFrom(
    'Alder Books',
    'Birch, Leeds',
    'Café "Cedar"',
    'DUNE 0421; GB',
    'Elm | Fern',
  ),
  cents: fc.integer({ min: -500_000, max: -1 }),
});

/** The salary on the 16th fixes the order of day and month. */
const transactionsArbitrary = fc
  .array(purchaseArbitrary, { minLength: 2, maxLength: 25 })
  .map((purchases) =>
    sortBy(
      [{ dayOffset: 0, description: 'Salary', cents: 250_075 }, ...purchases],
      'dayOffset',
    ).map(({ dayOffset, description, cents }) => ({
      date: addDaysToDate('2026-03-16', dayOffset),
      description,
      cents,
    })),
  );

const layoutArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  encoding: fc.constantFrom('utf8', 'utf16le'),
  headerNames: fc.constantFrom(...HEADER_NAMES, null),
  columnOrder: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  dateFormat: fc.constantFrom(
    'dd/MM/yyyy',
    'M/d/yy',
    'dd.MM.yyyy',
    'yyyyMMdd',
    "yyyy-MM-dd'T'HH:mm:ss",
    'd MMM yyyy',
    'MMMM d, yyyy',
  ),
  separators: fc.constantFrom(['', '.'], [',', '.'], ["'", '.'], ['', ','], ['.', ','], [' ', ',']),
  symbol: fc.constantFrom('', '€', 'EUR '),
  signStyle: fc.constantFrom(...Object.keys(SIGN_STYLES)),
  hasBalance: fc.boolean(),
  hasPreamble: fc.boolean(),
  isNewestFirst: fc.boolean(),
});

function renderStatement(transactions, layout) {
  const { delimiter, newline, quotes, headerNames, separators } = layout;
  const formatCents = (cents) => {
    const [integer, fraction] = groupDigits((Math.abs(cents) / 100).toFixed(2)).split('.');
    return layout.symbol + integer.replaceAll(',', separators[0]) + separators[1] + fraction;
  };
  let balance = 100_000;
  const records = transactions.map(({ date, description, cents }) => {
    balance += cents;
    const columnGroups = [
      { date: format(toLocalDate(date), layout.dateFormat) },
      { text: description },
      SIGN_STYLES[layout.signStyle](formatCents(cents), cents < 0),
      layout.hasBalance ? { balance: (balance < 0 ? '-' : '') + formatCents(balance) } : {},
    ];
    return Object.assign({}, ...layout.columnOrder.map((index) => columnGroups[index]));
  });
  const rows = [
    ...(layout.hasPreamble ? [['Example Bank'], ['Account', '12345678'], []] : []),
    ...(headerNames ? [Object.keys(records[0]).map((key) => headerNames[key])] : []),
    ...(layout.isNewestFirst ? records.reverse() : records).map(Object.values),
  ];
  return Buffer.from(
    `\ufeff${Papa.unparse(rows, { delimiter, newline, quotes })}`,
    layout.encoding,
  );
}

it('reads back a random statement in a random layout', async () => {
  const property = fc.asyncProperty(
    transactionsArbitrary,
    layoutArbitrary,
    async (transactions, layout) => {
      const { rows, warnings } = await parseCsv(renderStatement(transactions, layout));

      const expectedRows = transactions.map(({ date, description, cents }) => ({
        date,
        description,
        amount: (cents / 100).toFixed(2),
      }));
      const sortKeys = ['date', 'description', 'amount'];
      expect(sortBy(rows, sortKeys)).toEqual(sortBy(expectedRows, sortKeys));
      expect(warnings).toEqual([]);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 400 });
});

const mutationArbitrary = fc.record({
  offset: fc.nat(),
  deletedCount: fc.nat(30),
  insertedBytes: fc.oneof(
    fc.uint8Array({ maxLength: 8 }),
    fc
      .constantFrom('"', '\n', ',', ';', '-', '0', '99999999999', '__proto__')
      .map((text) => Buffer.from(text)),
  ),
});

function mutateBytes(bytes, { offset, deletedCount, insertedBytes }) {
  const start = offset % (bytes.length + 1);
  return Buffer.concat([
    bytes.subarray(0, start),
    insertedBytes,
    bytes.subarray(start + deletedCount),
  ]);
}

function isValidRow({ date, amount }) {
  return isIsoDate(date) && amount === toDecimalString(amount) && amount !== '0.00';
}

function hasValidParseOutcome(content) {
  return parseCsv(content).then(
    ({ accounts }) => accounts.every(({ rows }) => rows.length > 0 && rows.every(isValidRow)),
    (error) => error instanceof StatementImportError || Promise.reject(error),
  );
}

it('gives valid rows or an import error for a mutated statement', async () => {
  const property = fc.asyncProperty(
    transactionsArbitrary,
    layoutArbitrary,
    fc.array(mutationArbitrary, { minLength: 1, maxLength: 8 }),
    async (transactions, layout, mutations) => {
      const bytes = mutations.reduce(mutateBytes, renderStatement(transactions, layout));

      expect(await hasValidParseOutcome(bytes)).toBe(true);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 400 });
});

it.each(['"', '"a', ',', ',"', ' ', '1', '1,', '\n"', "'", '\nTotal,,1', '\nDate,Text,Amount'])(
  'finishes on %j repeated 20,000 times',
  async (text) => {
    const lines = [
      'Date,Description,Amount',
      '16/03/2026,Alder,-4.50',
      `17/03/2026,${text.repeat(20_000)}`,
    ];

    expect(await hasValidParseOutcome(lines)).toBe(true);
  },
);

it('reads a header whose labels are right of their values, on every page', async () => {
  const header = ',Date,,Description,,Debit,Credit';

  const statement = await parseCsv([
    header,
    '16/03/2026,,Card,,4.50,,',
    ',,Alder,,,,',
    header,
    '17/03/2026,,Birch,,,,9.00',
  ]);

  expect(statement).toMatchObject({
    amounts: ['-4.50', '9.00'],
    descriptions: ['Card Alder', 'Birch'],
    warnings: [],
  });
});

it('reads the account summary above rows with no header as a preamble', async () => {
  const statement = await parseCsv([
    '2026-03-20,A CUSTOMER,PLN,100.00,104.50',
    '16-03-2026,Alder,,-4.50,95.50',
    '17-03-2026,Birch,,9.00,104.50',
  ]);

  expect(statement).toMatchObject({ amounts: ['-4.50', '9.00'], currency: 'PLN', warnings: [] });
});
