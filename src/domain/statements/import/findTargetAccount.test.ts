import times from 'lodash/times';
import { buildAccount, buildSnapshot, buildStatement } from '@test/support/builders';
import {
  buildBankProfile,
  buildRow,
  buildSection,
  importSection,
} from '@test/support/importBuilders';
import { findTargetAccount } from './findTargetAccount';

function findTargetId(snapshot, sectionOverrides = {}) {
  return findTargetAccount(snapshot, buildSection(sectionOverrides), (row) => row.description)?.id;
}

/** Each account has a statement whose layout key is `stored`. */
function buildAccountSnapshot(...accountOverrides) {
  const accounts = accountOverrides.map(buildAccount);
  const statements = accounts.map(({ id }) =>
    buildStatement({ id, accountId: id, layoutKey: 'stored' }),
  );
  return buildSnapshot({ accounts, statements });
}

it('picks the account with the same last digits', () => {
  const snapshot = buildAccountSnapshot({ id: 'other' }, { lastFourDigits: '1234' });

  expect(findTargetId(snapshot, { lastFourDigits: '1234' })).toBe('current');
});

it('picks by currency among accounts that share their last digits', () => {
  const snapshot = buildAccountSnapshot(
    { lastFourDigits: '1234' },
    { id: 'euro', lastFourDigits: '1234', currency: 'EUR' },
  );

  expect(findTargetId(snapshot, { lastFourDigits: '1234', currency: 'EUR' })).toBe('euro');
});

it.each(['csv', 'pdf'])('picks the account that holds the rows of a %s file', async (format) => {
  const snapshot = await importSection(buildAccountSnapshot({ id: 'joint' }), buildSection());

  expect(findTargetId(snapshot, { format })).toBe('current');
});

it('rejects an account that holds a minority of the rows for the shared dates', async () => {
  const snapshot = await importSection(buildAccountSnapshot({ id: 'joint' }), buildSection());
  const rows = [buildRow(), buildRow({ amount: '-1.00' }), buildRow({ amount: '-2.00' })];

  expect(findTargetId(snapshot, { rows })).toBeUndefined();
});

it('picks the only account with the same bank, type and currency', () => {
  const snapshot = buildAccountSnapshot({ id: 'card', type: 'credit_card' }, {});

  expect(findTargetId(snapshot)).toBe('current');
});

it('picks neither of two accounts that fit equally', () => {
  expect(findTargetId(buildAccountSnapshot({}, { id: 'joint' }))).toBeUndefined();
});

it.each([
  ['bank', { bankProfile: buildBankProfile({ bankId: 'lloyds' }), lastFourDigits: '1234' }],
  ['last digits', { lastFourDigits: '9999' }],
  ['type', { accountType: 'savings' }],
  ['currency', { currency: 'EUR' }],
])('rejects an account with a different %s', (_attribute, sectionOverrides) => {
  const snapshot = buildAccountSnapshot({ lastFourDigits: '1234' });

  expect(findTargetId(snapshot, sectionOverrides)).toBeUndefined();
});

it('picks by column layout for an unknown bank', () => {
  const snapshot = buildAccountSnapshot({ bankId: null });

  expect(findTargetId(snapshot, { bankProfile: null, layoutKey: 'stored' })).toBe('current');
});

it("picks an unknown bank's account after its last statement is deleted", () => {
  const accounts = [buildAccount({ bankId: null, layoutKey: 'stored' })];
  const snapshot = buildSnapshot({ accounts, statements: [] });

  expect(findTargetId(snapshot, { bankProfile: null, layoutKey: 'stored' })).toBe('current');
});

it('rejects another column layout for an unknown bank', () => {
  const snapshot = buildAccountSnapshot({ bankId: null });

  expect(findTargetId(snapshot, { bankProfile: null })).toBeUndefined();
});

it('keeps to an account whose type and currency the user chose for this layout', () => {
  const snapshot = buildAccountSnapshot({ type: 'savings', currency: 'EUR' });

  expect(findTargetId(snapshot, { layoutKey: 'stored' })).toBe('current');
});

it('picks the account that an earlier statement of a replaced card went to', async () => {
  const snapshot = await importSection(
    buildAccountSnapshot({ lastFourDigits: '1234' }),
    buildSection({ lastFourDigits: '9999' }),
  );

  expect(findTargetId(snapshot, { lastFourDigits: '9999' })).toBe('current');
});

it('rejects the only account of the bank when it lacks five rows on dates that it covers', async () => {
  const snapshot = await importSection(buildSnapshot(), buildSection());
  const rows = times(5, () => buildRow({ amount: '-1.00' }));

  expect(findTargetId(snapshot, { rows })).toBeUndefined();
});

it.each([
  ['812.40', 'current'],
  ['0.00', undefined],
])('of two accounts, picks for a continued balance of %s: %s', async (balance, expectedId) => {
  const snapshot = await importSection(
    buildAccountSnapshot({ id: 'joint' }),
    buildSection({ closingBalance: balance }),
  );
  const december = { rows: [buildRow({ date: '2026-12-01' })], printedPeriod: null };

  expect(findTargetId(snapshot, { ...december, openingBalance: balance })).toBe(expectedId);
});
