import { buildHousehold, buildPeriod } from '@test/support/cashFlowBuilders';
import { getAccountCoverage, getLatestImportedDate, isMonthComplete } from './coverage';

const buildTables = (...statements) => buildHousehold([], { statements });

describe('getAccountCoverage', () => {
  it('keeps a printed period as printed', () => {
    const tables = buildTables(buildPeriod('2026-11-03', '2026-11-28'));

    expect(getAccountCoverage(tables, 'current')).toEqual([
      { start: '2026-11-03', end: '2026-11-28' },
    ]);
  });

  it('extends rows to a month boundary 5 days away but not 6', () => {
    const tables = buildTables(
      buildPeriod('2026-11-06', '2026-11-24', { hasPrintedPeriod: false }),
    );

    expect(getAccountCoverage(tables, 'current')).toEqual([
      { start: '2026-11-01', end: '2026-11-24' },
    ]);
  });

  it.each(['savings', 'loan'])('extends the rows of a %s account to whole months', (accountId) => {
    const tables = buildTables(
      buildPeriod('2026-10-15', '2026-11-15', { accountId, hasPrintedPeriod: false }),
    );

    expect(getAccountCoverage(tables, accountId)).toEqual([
      { start: '2026-10-01', end: '2026-11-30' },
    ]);
  });

  it('merges adjacent and nested periods and keeps a gap', () => {
    const tables = buildTables(
      buildPeriod('2026-11-01', '2026-11-30'),
      buildPeriod('2026-08-01', '2026-08-31'),
      buildPeriod('2026-09-01', '2026-09-30'),
      buildPeriod('2026-09-10', '2026-09-20'),
    );

    expect(getAccountCoverage(tables, 'current')).toEqual([
      { start: '2026-08-01', end: '2026-09-30' },
      { start: '2026-11-01', end: '2026-11-30' },
    ]);
  });
});

describe('isMonthComplete', () => {
  it.each([
    ['a card covers it too', 'card', '2026-10-01', '2026-11-30', true],
    ['a card covers half of it', 'card', '2026-09-01', '2026-10-15', false],
    ['a card stopped the month before', 'card', '2026-09-01', '2026-09-30', false],
    ['a card was closed long before', 'card', '2026-01-01', '2026-03-31', true],
    ['a card starts after it', 'card', '2026-11-01', '2026-11-30', true],
    ['only a loan misses it', 'loan', '2026-09-01', '2026-09-30', true],
  ])('handles October when %s', (_name, accountId, start, end, expected) => {
    const tables = buildTables(
      buildPeriod('2026-01-01', '2026-11-30'),
      buildPeriod(start, end, { accountId }),
    );

    expect(isMonthComplete(tables, '2026-10')).toBe(expected);
  });

  it('is false before the first statement', () => {
    expect(isMonthComplete(buildTables(buildPeriod('2026-11-01', '2026-11-30')), '2026-10')).toBe(
      false,
    );
  });
});

it('ignores a loan statement for the latest imported date', () => {
  const tables = buildTables(
    buildPeriod('2026-10-01', '2026-10-31'),
    buildPeriod('2026-11-01', '2026-11-30', { accountId: 'loan' }),
  );

  expect(getLatestImportedDate(tables)).toBe('2026-10-31');
});
