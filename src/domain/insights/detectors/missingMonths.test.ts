import { buildStatement, buildTransaction } from '@test/support/builders';
import { findInsightsOfKind } from '@test/support/subscriptionBuilders';

function findGaps(earlierStatement = {}, laterStatement = {}) {
  const statements = [
    buildStatement({ periodStart: '2026-09-01', periodEnd: '2026-09-30', ...earlierStatement }),
    buildStatement({ id: 'november', ...laterStatement }),
  ];
  const rows = [
    buildTransaction({ date: '2026-09-10', amount: '-600.00' }),
    buildTransaction({ date: '2026-11-01', amount: '-10.00' }),
  ];
  return findInsightsOfKind('statement_gap', rows, { statements });
}

it('reports a missing month, with an estimate of its spend', () => {
  expect(findGaps()).toMatchObject([
    {
      message:
        'Nothing covers October 2026, so about £620.00 of spending may be missing from your figures.',
      link: { type: 'import' },
    },
  ]);
});

it('reports a gap over which the balance changed', () => {
  expect(findGaps({ closingBalance: '500.00' }, { closingBalance: '120.00' })).toHaveLength(1);
});

it('ignores a gap over which no money moved', () => {
  expect(findGaps({ closingBalance: '500.00' }, { closingBalance: '490.00' })).toEqual([]);
});

it('ignores a gap shorter than a month', () => {
  expect(findGaps({ periodEnd: '2026-10-20' })).toEqual([]);
});

it('ignores a gap from more than a year ago', () => {
  expect(
    findGaps({ periodStart: '2025-01-01', periodEnd: '2025-01-31' }, { periodStart: '2025-04-01' }),
  ).toEqual([]);
});
