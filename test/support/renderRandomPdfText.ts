import { format } from 'date-fns/format';
import fc from 'fast-check';
import chunk from 'lodash/chunk';
import { addDaysToDate, toLocalDate } from '@/utils/dates';
import { Decimal, toDecimalString } from '@/utils/money';
import { groupDigits } from '@/utils/text';
import { buildTextItem } from './pdfText';

const PERIOD_DAY_COUNT = 40;
const COLUMN_WIDTH = 90;
const ROW_PITCH = 15;
const WRAP_PITCH = 9;

const LABEL_KEYS = 'date|description|debit|credit|amount|balance|opening|closing'.split('|');
const LABELS = [
  'Date|Description|Paid out|Paid in|Amount|Balance|Opening balance|Closing balance',
  'Txn Date|Narration|Withdrawals|Deposits|Amount|Closing Balance|Previous balance|New balance',
  'Datum|Buchungstext|Soll|Haben|Betrag|Saldo|Alter Kontostand|Neuer Kontostand',
  'Date|Libellé|Débit|Crédit|Montant|Solde|Ancien solde|Nouveau solde',
  'Fecha|Concepto|Cargos|Abonos|Importe|Saldo|Saldo inicial|Saldo final',
  'Datum|Omschrijving|Af|Bij|Bedrag|Saldo|Beginsaldo|Eindsaldo',
].map((labels) =>
  Object.fromEntries(labels.split('|').map((text, index) => [LABEL_KEYS[index], text])),
);

const DESCRIPTIONS = [
  'CORNER SHOP 0412',
  'NEW BALANCE STORE',
  'TOTAL STATION 76',
  '7 ELEVEN',
  'Direct debit',
  'Hotel USD 45.20 at 1.2710',
  'Paid on 12/05 by card',
  'MAY FAIR LTD',
];

const SIGN_FORMATS = {
  columns: (text, isNegative) => (isNegative ? `-${text}` : text),
  leading: (text, isNegative) => (isNegative ? `-${text}` : text),
  trailing: (text, isNegative) => text + (isNegative ? '-' : '+'),
  parentheses: (text, isNegative) => (isNegative ? `(${text})` : text),
  markers: (text, isNegative) => `${text} ${isNegative ? 'DR' : 'CR'}`,
};

const alignmentArbitrary = fc.constantFrom(0, 0.5, 1);

export const layoutArbitrary = fc.record({
  labels: fc.constantFrom(...LABELS),
  dateFormat: fc.constantFrom(
    'dd/MM/yyyy',
    'MM/dd/yy',
    'yyyy-MM-dd',
    'dd.MM.',
    'MM/dd',
    'd MMM',
    'MMM d, yyyy',
    'dd-MMM-yy',
  ),
  separators: fc.constantFrom([',', '.'], ['.', ','], [' ', ','], ["'", '.'], ['', '.']),
  signStyle: fc.constantFrom(...Object.keys(SIGN_FORMATS)),
  labelAlignment: alignmentArbitrary,
  amountAlignment: alignmentArbitrary,
  rowsPerPage: fc.integer({ min: 3, max: 25 }),
  hasRunningBalance: fc.boolean(),
  repeatsHeader: fc.boolean(),
  repeatsDates: fc.boolean(),
  isNewestFirst: fc.boolean(),
});

function fromCents(cents) {
  return toDecimalString(new Decimal(cents).dividedBy(100));
}

const entryArbitrary = fc.record({
  dayOffset: fc.nat(PERIOD_DAY_COUNT),
  cents: fc.oneof(fc.integer({ min: -300_000, max: -1 }), fc.integer({ min: 1, max: 300_000 })),
  lines: fc.array(fc.constantFrom(...DESCRIPTIONS), { minLength: 1, maxLength: 3 }),
});

export const statementArbitrary = fc
  .tuple(
    fc.integer({ min: -50_000, max: 900_000 }),
    fc.array(entryArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
  )
  .map(([openingCents, entries]) => {
    const start = '2025-12-14';
    let balanceCents = openingCents;
    const rows = [...entries]
      .sort((first, second) => first.dayOffset - second.dayOffset)
      .map(({ dayOffset, cents, lines }) => {
        balanceCents += cents;
        return {
          date: addDaysToDate(start, dayOffset),
          lines,
          amount: fromCents(cents),
          balance: fromCents(balanceCents),
        };
      });
    return { start, rows, opening: fromCents(openingCents), closing: fromCents(balanceCents) };
  });

function formatAmount(amount, { separators: [groupSeparator, decimalSeparator], signStyle }) {
  const [integer, fraction] = groupDigits(amount.replace('-', '')).split('.');
  const text = integer.replaceAll(',', groupSeparator) + decimalSeparator + fraction;
  return SIGN_FORMATS[signStyle](text, amount.startsWith('-'));
}

function renderLine(cells, alignment, y, { signStyle, hasRunningBalance }) {
  const amountTexts = [
    ...(signStyle === 'columns' ? [cells.debit, cells.credit] : [cells.amount]),
    hasRunningBalance && cells.balance,
  ];
  const amountItems = amountTexts.map((text, index) => {
    const item = buildTextItem(text || '', 270 + index * (COLUMN_WIDTH + 12), y);
    return { ...item, x: item.x + (COLUMN_WIDTH - item.width) * alignment };
  });
  return [
    buildTextItem(cells.date, 30, y),
    buildTextItem(cells.description, 110, y),
    ...amountItems,
  ].filter(({ text }) => text);
}

/** Positions the text of `statement` as a PDF with `layout` would. */
export function renderPdfText({ start, rows, opening, closing }, layout) {
  const { labels } = layout;
  const printedRows = layout.isNewestFirst ? [...rows].reverse() : rows;
  const summaryItems = [
    `${start} - ${addDaysToDate(start, PERIOD_DAY_COUNT)}`,
    `${labels.opening}: ${formatAmount(opening, layout)}`,
    `${labels.closing}: ${formatAmount(closing, layout)}`,
  ].map((text, index) => buildTextItem(text, 30, 40 + index * ROW_PITCH));

  let previousDate;
  const pages = chunk(printedRows, layout.rowsPerPage).map((pageRows, pageIndex) => {
    let y = 110;
    const items = [buildTextItem('Example Bank', 30, 20), ...(pageIndex === 0 ? summaryItems : [])];
    if (pageIndex === 0 || layout.repeatsHeader) {
      items.push(...renderLine(labels, layout.labelAlignment, y, layout));
    }
    for (const { date, lines, amount, balance } of pageRows) {
      const cells = {
        date:
          layout.repeatsDates || date !== previousDate
            ? format(toLocalDate(date), layout.dateFormat)
            : '',
        description: lines[0],
        amount: formatAmount(amount, layout),
        [amount.startsWith('-') ? 'debit' : 'credit']: formatAmount(
          amount.replace('-', ''),
          layout,
        ),
        balance: formatAmount(balance, layout),
      };
      previousDate = date;
      y += ROW_PITCH;
      items.push(...renderLine(cells, layout.amountAlignment, y, layout));
      for (const text of lines.slice(1)) {
        y += WRAP_PITCH;
        items.push(buildTextItem(text, 110, y));
      }
    }
    return [...items, buildTextItem(`Page ${pageIndex + 1}`, 110, y + ROW_PITCH)];
  });
  return { pages, metadata: [] };
}
