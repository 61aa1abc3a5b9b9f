import { buildAccount, buildStatement } from '@test/support/builders';
import { listMonthCoverage } from './monthCoverage';

it('grades each month between the first and the last statement', () => {
  const statements = [
    buildStatement({ periodStart: '2026-09-15', periodEnd: '2026-09-30' }),
    buildStatement(),
  ];

  expect(listMonthCoverage({ accounts: [buildAccount()], statements }, 'current')).toEqual([
    { month: '2026-09', level: 'partial' },
    { month: '2026-10', level: 'missing' },
    { month: '2026-11', level: 'full' },
  ]);
});

it('lists no months for an account with no statements', () => {
  expect(listMonthCoverage({ accounts: [buildAccount()], statements: [] }, 'current')).toEqual([]);
});
