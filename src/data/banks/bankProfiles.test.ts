import { parseCsv, readCsv } from '@test/support/parseCsv';
import Papa from 'papaparse';
import { z } from 'zod';
import { detectCsvBank } from '@/domain/statements/banks/detectCsvBank';
import { detectPdfBank } from '@/domain/statements/banks/detectPdfBank';
import { columnMappingSchema } from '@/storage/schemas/savedLayouts';
import { isCurrencyCode } from '@/utils/currencies';
import { BANK_PROFILES } from './bankProfiles';

const countrySchema = z.string().regex(/^[A-Z]{2}$/);

function createListSchema(pattern) {
  return z.array(z.string().regex(pattern)).nonempty().optional();
}

function countColumns({ header, columnCount }) {
  return columnCount ?? header.split('|').length;
}

const layoutSchema = z
  .strictObject({
    header: z.string().optional(),
    columnCount: z.int().min(3).optional(),
    constantCell: z.strictObject({ index: z.int(), text: z.string() }).optional(),
    detection: z.enum(['regional', 'generic']).optional(),
    country: countrySchema.optional(),
    columns: columnMappingSchema,
    accountType: z.enum(['current', 'savings', 'credit_card', 'loan']).optional(),
    dateOrder: z.enum(['day-first', 'month-first']).optional(),
    decimalSeparator: z.enum(['.', ',']).optional(),
    hasPositivePurchases: z.literal(true).optional(),
    hasSeparateFee: z.literal(true).optional(),
    hasAmountsInCents: z.literal(true).optional(),
    paymentRequestType: z.string().optional(),
  })
  .refine((layout) => 'header' in layout !== 'columnCount' in layout, {
    message: 'Expected either header or columnCount',
    abort: true,
  })
  .refine(
    (layout) => Math.max(...Object.values(layout.columns).flat()) < countColumns(layout),
    'A column index is out of range',
  );

const profileSchema = z
  .strictObject({
    bankId: z.string().regex(/^[a-z\d]+(-[a-z\d]+)*$/),
    displayName: z.string().min(2),
    shortName: z.string().min(2).max(14).optional(),
    countries: z.array(countrySchema).nonempty(),
    currency: z.string().refine(isCurrencyCode).nullable(),
    signatures: z
      .strictObject({
        names: createListSchema(/^.{3,}$/),
        legalNames: createListSchema(/^.{6,}$/),
        domains: createListSchema(/^[a-z\d-]+(\.[a-z\d-]+)+$/),
        bankCodes: createListSchema(/^[A-Z]{4}[A-Z\d]{1,7}$/),
        ibanPrefixes: createListSchema(/^[A-Z]{2}[A-Z\d]{2,8}$/),
      })
      .optional(),
    csvLayouts: z.array(layoutSchema).nonempty().optional(),
  })
  .refine(
    ({ countries, currency }) => countries.length > 1 === (currency === null),
    'Expected a currency for exactly the banks of one country',
  );

const LAYOUT_CASES = BANK_PROFILES.flatMap((profile) =>
  (profile.csvLayouts ?? []).map((layout, index) => [
    `${profile.bankId} ${index}`,
    profile,
    layout,
  ]),
);

/** Renders a purchase of 12.50 and then a refund of 3.00. */
function renderStatement(layout) {
  const { columns, header, constantCell } = layout;
  const formatAmount = (amount) =>
    layout.hasAmountsInCents ? String(amount * 100) : amount.toFixed(2);
  const rows = [
    ['2026-03-16', -12.5, 87.5],
    ['2026-03-17', 3, 90.5],
  ].map(([date, amount, balance]) => {
    const signedAmount = layout.hasPositivePurchases ? -amount : amount;
    const cells = new Map([
      [constantCell?.index, constantCell?.text],
      [columns.dateIndex, date],
      ...columns.descriptionIndexes.map((index) => [index, 'Alder Books']),
      [
        columns.amountIndex,
        formatAmount('indicatorIndex' in columns ? Math.abs(amount) : signedAmount),
      ],
      [amount < 0 ? columns.debitIndex : columns.creditIndex, formatAmount(Math.abs(amount))],
      [columns.indicatorIndex, amount < 0 ? 'Debit' : 'Credit'],
      [columns.balanceIndex, formatAmount(balance)],
    ]);
    return Array.from({ length: countColumns(layout) }, (_, index) => cells.get(index) ?? '');
  });
  return Buffer.from(Papa.unparse(header ? [header.split('|'), ...rows] : rows));
}

it('matches the schema', () => {
  expect(z.array(profileSchema).safeParse(BANK_PROFILES).error?.issues).toBeUndefined();
});

it.each(['bankId', 'displayName'])('has a unique %s for each bank', (field) => {
  expect(new Set(BANK_PROFILES.map((profile) => profile[field])).size).toBe(BANK_PROFILES.length);
});

it.each(LAYOUT_CASES)('reads a statement in layout %s', async (_, { bankId }, layout) => {
  const statement = await parseCsv(renderStatement(layout), { bankId });

  expect(statement).toMatchObject({
    amounts: ['-12.50', '3.00'],
    descriptions: ['Alder Books', 'Alder Books'],
    columnMapping: layout.columns,
    warnings: [],
  });
});

it.each(LAYOUT_CASES.filter(([, , { header, detection }]) => header && detection !== 'generic'))(
  'detects a bank with the header of layout %s',
  async (_, { countries }, layout) => {
    const table = await readCsv(renderStatement(layout));

    const { csvLayouts } = detectCsvBank(table, BANK_PROFILES, countries[0]);

    expect(csvLayouts.map(({ header }) => header)).toContain(layout.header);
  },
);

it('detects each bank from a page with its own signatures, in any region', () => {
  const undetectedProfiles = BANK_PROFILES.filter(({ signatures }) => signatures).filter(
    (profile) => {
      const { names = [], legalNames = [], domains = [] } = profile.signatures;
      const pageTexts = [[...names, ...legalNames, ...domains].join('\n')];
      return detectPdfBank({ pageTexts, metadata: [] }, BANK_PROFILES, null) !== profile;
    },
  );

  expect(undetectedProfiles.map(({ bankId }) => bankId)).toEqual([]);
});
