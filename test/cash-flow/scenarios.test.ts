import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import omit from 'lodash/omit';
import { importWithDefaults } from '@dev/importWithDefaults';
import { inspectSnapshot } from '@dev/inspectSnapshot';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { listCompleteMonths } from '@/domain/cash-flow/coverage';
import { calculateHomeOverview } from '@/domain/cash-flow/homeOverview';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import { deleteStatement } from '@/services/accounts';
import { sumAmounts } from '@/utils/money';
import { buildSnapshot, TODAY } from '@test/support/builders';
import { createTestContext } from '@test/support/createTestContext';
import { createFortnightlyScenario } from '@test/support/fortnightlyScenario';

const PROPERTY_OPTIONS = { seed: 20261202, numRuns: 12 };

function readFixture(fileName) {
  return readFileSync(path.join('test/fixtures/scenario', fileName));
}

function readMonthlyScenario() {
  const { files, monthlyTotals, safeToSpend } = JSON.parse(readFixture('expected.json'));
  return {
    locale: { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' },
    files: files.map((fileName) => createMemoryFile(fileName, readFixture(fileName))),
    expected: {
      monthlyTotals,
      safeToSpend,
      salary: { amount: '3290.40', cadence: 'monthly', nextExpected: '2026-12-25' },
    },
  };
}

/** Account names and the order of same-day rows follow the order of imports, and are no figures. */
function sortRecords(records) {
  return records.map((record) => JSON.stringify(omit(record, 'account'))).sort();
}

function getFigures({ store }) {
  const snapshot = store.getSnapshot();
  const { transactions, subscriptions, insights, monthlyTotals, safeToSpend } = inspectSnapshot(
    snapshot,
    TODAY,
  );
  return {
    monthlyTotals,
    safeToSpend,
    salary: omit(snapshot.salary, 'accountId'),
    completeMonths: listCompleteMonths(snapshot),
    transactions: sortRecords(transactions),
    subscriptions: sortRecords(subscriptions),
    insights: sortRecords(insights),
  };
}

describe.each([
  ['monthly pay at UK banks', readMonthlyScenario()],
  ['fortnightly pay at US banks', createFortnightlyScenario()],
])('%s', (_name, { locale, files, expected }) => {
  const fileIndexes = files.map((_file, index) => index);
  const importOrders = fc.shuffledSubarray(fileIndexes, { minLength: 2 });

  async function importFiles(indexes) {
    const snapshot = buildSnapshot({ settings: { homeCurrency: locale.currencyCode } });
    const context = await createTestContext({ locale, snapshot });
    for (const index of indexes) {
      await importWithDefaults(context, files[index]);
    }
    return context;
  }

  function assertForImportOrders(assertProperty) {
    return fc.assert(fc.asyncProperty(importOrders, assertProperty), PROPERTY_OPTIONS);
  }

  it.each(['monthlyTotals', 'safeToSpend', 'salary'])('has the expected %s', async (figure) => {
    expect(getFigures(await importFiles(fileIndexes))).toMatchObject({
      [figure]: expected[figure],
    });
  });

  it('gives the same figures in any import order', () =>
    assertForImportOrders(async (indexes) => {
      const expectedFigures = getFigures(await importFiles([...indexes].sort()));

      expect(getFigures(await importFiles(indexes))).toEqual(expectedFigures);
    }));

  it('restores every figure when an imported statement is deleted', () =>
    assertForImportOrders(async ([extraIndex, ...indexes]) => {
      const context = await importFiles(indexes);
      const expectedFigures = getFigures(context);
      await importWithDefaults(context, files[extraIndex]);

      await deleteStatement(context, context.store.getSnapshot().statements.at(-1).id);

      expect(getFigures(context)).toEqual(expectedFigures);
    }));

  it("has category totals that add up to each month's spend", () =>
    assertForImportOrders(async (indexes) => {
      const snapshot = (await importFiles(indexes)).store.getSnapshot();

      for (const month of listTransactionMonths(snapshot.transactionsByMonth)) {
        const { categories, totals } = calculateHomeOverview(snapshot, TODAY, month);
        expect(sumAmounts(categories.map(({ spend }) => spend.toFixed(2))).toFixed(2)).toBe(
          totals.spend.toFixed(2),
        );
      }
    }));
});
