import range from 'lodash/range';
import { listTransactions } from '@/domain/transactions/partitions';
import { removeTransaction } from '@/domain/transactions/removeTransaction';
import { addDaysToDate } from '@/utils/dates';
import { buildAccount, buildSnapshot, buildTransaction } from '@test/support/builders';
import {
  buildRow,
  buildSection,
  importSection,
  importSections,
  planImport,
} from '@test/support/importBuilders';

function buildDailyRows(firstDate, dayCount, overrides = {}) {
  return range(dayCount).map((index) =>
    buildRow({ date: addDaysToDate(firstDate, index), ...overrides }),
  );
}

function buildPdfSection(rows, overrides = {}) {
  return buildSection({ format: 'pdf', rows, ...overrides });
}

async function planAfter(storedSection, section, choices = {}) {
  return planImport(await importSections(storedSection), section, choices);
}

async function importAndDeleteRow(section = buildSection()) {
  const snapshot = await importSections(section);
  return removeTransaction(snapshot, listTransactions(snapshot.transactionsByMonth)[0]);
}

describe('rows of the same format', () => {
  it('keeps two identical rows from the same file', async () => {
    const plan = await planImport(
      buildSnapshot(),
      buildSection({ rows: [buildRow(), buildRow()] }),
    );

    expect(plan.newTransactions).toHaveLength(2);
  });

  it('skips both identical rows when the file is imported again', async () => {
    const section = buildSection({ rows: [buildRow(), buildRow()] });

    expect((await planAfter(section, section)).exactDuplicates).toHaveLength(2);
  });

  it('adds the second identical row from a later export', async () => {
    const plan = await planAfter(buildSection(), buildSection({ rows: [buildRow(), buildRow()] }));

    expect(plan.newTransactions).toHaveLength(1);
  });

  it('keeps a row that only another account holds', async () => {
    const account = buildAccount({ id: 'joint' });

    const plan = await planAfter(buildSection(), buildSection(), { account });

    expect(plan.newTransactions).toHaveLength(1);
  });

  it('skips a row that the user deleted', async () => {
    const plan = await planImport(await importAndDeleteRow(), buildSection());

    expect(plan.newTransactions).toEqual([]);
  });

  it('recognises an identical file', async () => {
    expect((await planAfter(buildSection(), buildSection())).isAlreadyImported).toBe(true);
  });

  it('treats a subset of a stored statement as a different file', async () => {
    const storedSection = buildSection({ rows: buildDailyRows('2026-11-10', 2) });

    expect((await planAfter(storedSection, buildSection())).isAlreadyImported).toBe(false);
  });

  it('reports a conflict when the account covers the dates with other rows', async () => {
    const section = buildSection({ rows: buildDailyRows('2026-11-01', 5, { amount: '-9.00' }) });

    expect((await planAfter(buildSection(), section)).hasConflictingRows).toBe(true);
  });

  it.each([
    ['2026-11-15', true],
    ['2026-11-30', false],
  ])('takes one missing row dated %s as a conflict: %s', async (date, expected) => {
    const section = buildSection({ rows: [buildRow({ date })] });

    expect((await planAfter(buildSection(), section)).hasConflictingRows).toBe(expected);
  });

  it('reports no conflict for the next month', async () => {
    const section = buildSection({ rows: buildDailyRows('2026-12-01', 5), printedPeriod: null });

    expect((await planAfter(buildSection(), section)).hasConflictingRows).toBe(false);
  });
});

describe('rows with a changed description', () => {
  const rewordedRow = buildRow({ description: 'COSTA 4411 LONDON' });
  const rewordedSection = buildSection({ rows: [rewordedRow] });

  it('lists the row as a likely duplicate', async () => {
    const plan = await planAfter(buildSection(), rewordedSection);

    expect(plan).toMatchObject({ newTransactions: [], likelyDuplicates: [{ row: rewordedRow }] });
  });

  it('recognises the file when it is imported again', async () => {
    const snapshot = await importSections(buildSection(), rewordedSection);

    expect((await planImport(snapshot, rewordedSection)).isAlreadyImported).toBe(true);
  });

  it('skips a row that the user deleted', async () => {
    const plan = await planImport(await importAndDeleteRow(), rewordedSection);

    expect(plan.newTransactions).toEqual([]);
  });

  it('keeps the row when the file also has the stored one', async () => {
    const plan = await planAfter(buildSection(), buildSection({ rows: [rewordedRow, buildRow()] }));

    expect(plan.newTransactions).toMatchObject([rewordedRow]);
  });

  it('keeps the row when the exports share only its day', async () => {
    const printedPeriod = { start: '2026-11-10', end: '2026-11-30' };
    const section = buildSection({ rows: [rewordedRow], printedPeriod });

    const plan = await planAfter(buildSection({ printedPeriod: null }), section);

    expect(plan.newTransactions).toMatchObject([rewordedRow]);
  });

  it('keeps the row when the exports disagree on most rows', async () => {
    const section = buildSection({ rows: [rewordedRow, ...buildDailyRows('2026-11-20', 2)] });

    expect((await planAfter(buildSection(), section)).newTransactions).toHaveLength(3);
  });
});

describe('rows that another account holds', () => {
  it.each([
    [2, undefined],
    [3, 'current'],
  ])('with %i such rows, names the account %s', async (rowCount, expectedId) => {
    const section = buildSection({ rows: buildDailyRows('2026-11-10', rowCount) });

    const plan = await planAfter(section, section, { account: buildAccount({ id: 'new-card' }) });

    expect(plan.duplicateAccount?.id).toBe(expectedId);
  });
});

describe('rows of the other format', () => {
  it.each([
    ['2026-11-06', 0],
    ['2026-11-07', 1],
    ['2026-11-13', 1],
    ['2026-11-14', 0],
  ])('matches a row dated %s with %i rows dated 2026-11-10', async (date, expectedCount) => {
    const section = buildPdfSection([buildRow({ date, description: 'CARD 4411' })]);

    const plan = await planAfter(buildSection(), section);

    expect(plan.likelyDuplicates).toHaveLength(expectedCount);
  });

  it('keeps a row with another amount', async () => {
    const plan = await planAfter(buildSection(), buildPdfSection([buildRow({ amount: '-3.86' })]));

    expect(plan.newTransactions).toHaveLength(1);
  });

  it('matches one to one', async () => {
    const plan = await planAfter(buildSection(), buildPdfSection([buildRow(), buildRow()]));

    expect(plan.newTransactions).toHaveLength(1);
  });

  it('does not match a stored row with a second PDF row', async () => {
    const snapshot = await importSections(buildSection(), buildPdfSection([buildRow()]));

    const plan = await planImport(snapshot, buildPdfSection([buildRow({ date: '2026-11-11' })]));

    expect(plan.newTransactions).toHaveLength(1);
  });

  it('matches every one of a run of daily charges that post a day late', async () => {
    const storedSection = buildSection({ rows: buildDailyRows('2026-11-02', 10) });

    const plan = await planAfter(storedSection, buildPdfSection(buildDailyRows('2026-11-03', 10)));

    expect(plan.newTransactions).toEqual([]);
  });

  it('keeps the daily charges that follow the shared dates', async () => {
    const storedSection = buildSection({ rows: buildDailyRows('2026-11-01', 30) });
    const section = buildPdfSection(buildDailyRows('2026-11-21', 15), { printedPeriod: null });

    expect((await planAfter(storedSection, section)).newTransactions).toHaveLength(5);
  });

  it("matches a charge that posts within the window of the period's next charge", async () => {
    const rows = [buildRow({ date: '2026-10-31' }), buildRow({ date: '2026-11-04' })];
    const printedPeriod = { start: '2026-01-01', end: '2026-12-31' };
    const postedRows = [buildRow({ date: '2026-11-02' }), buildRow({ date: '2026-11-06' })];

    const plan = await planAfter(
      buildSection({ rows, printedPeriod }),
      buildPdfSection(postedRows),
    );

    expect(plan.newTransactions).toEqual([]);
  });

  it('matches a run of daily charges of which the user deleted the first', async () => {
    const rows = buildDailyRows('2026-11-02', 10);
    const snapshot = await importAndDeleteRow(buildSection({ rows }));

    expect((await planImport(snapshot, buildPdfSection(rows))).newTransactions).toEqual([]);
  });

  it('matches a deleted row with the row of its own day', async () => {
    const rows = buildDailyRows('2026-11-02', 3);
    const snapshot = await importAndDeleteRow(buildSection({ rows }));

    const { likelyDuplicates } = await planImport(snapshot, buildPdfSection(rows));

    expect(likelyDuplicates[0]).toMatchObject({ row: rows[0], transaction: null });
  });

  it('keeps the next equal charge after a deleted row has its match', async () => {
    const snapshot = await importSection(await importAndDeleteRow(), buildPdfSection([buildRow()]));

    const plan = await planImport(
      snapshot,
      buildSection({ rows: buildDailyRows('2026-11-10', 2) }),
    );

    expect(plan.newTransactions).toMatchObject([{ date: '2026-11-11' }]);
  });

  it('keeps an equal charge in an adjacent period', async () => {
    const storedSection = buildSection({ rows: [buildRow({ date: '2026-11-30' })] });
    const section = buildPdfSection([buildRow({ date: '2026-12-01' })], { printedPeriod: null });

    expect((await planAfter(storedSection, section)).newTransactions).toHaveLength(1);
  });

  it('prefers the stored row of the same merchant', async () => {
    const storedSection = buildSection({
      rows: [buildRow({ description: 'NETFLIX.COM' }), buildRow({ description: 'SPOTIFY' })],
    });
    const section = buildPdfSection([buildRow({ description: 'CARD PAYMENT TO SPOTIFY' })]);

    const { likelyDuplicates } = await planAfter(storedSection, section);

    expect(likelyDuplicates[0].transaction.description).toBe('SPOTIFY');
  });

  it('does not match a manually entered transaction', async () => {
    const transactions = [buildTransaction({ ...buildRow(), statementIds: [] })];

    const plan = await planImport(buildSnapshot({ transactions }), buildPdfSection([buildRow()]));

    expect(plan.newTransactions).toHaveLength(1);
  });

  it('skips a row that the user deleted in the other format', async () => {
    const section = buildPdfSection([buildRow({ date: '2026-11-11', description: 'CARD 4411' })]);

    expect((await planImport(await importAndDeleteRow(), section)).newTransactions).toEqual([]);
  });

  it('imports a matched row that the user forces', async () => {
    const section = buildPdfSection([buildRow()]);

    const plan = await planAfter(buildSection(), section, { forcedHashes: [section.rows[0].hash] });

    expect(plan.newTransactions).toHaveLength(1);
  });
});
