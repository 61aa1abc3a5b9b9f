import { buildTransaction } from '@test/support/builders';
import {
  addTransactions,
  listTransactions,
  listTransactionsInRange,
  updateTransactions,
} from './partitions';

function buildPartitions(...dates) {
  return addTransactions(
    {},
    dates.map((date) => buildTransaction({ date })),
  );
}

it('lists transactions oldest first, whatever order they were added in', () => {
  const partitions = buildPartitions('2026-11-09', '2026-10-05', '2026-11-01');

  const dates = listTransactions(partitions).map(({ date }) => date);

  expect(dates).toEqual(['2026-10-05', '2026-11-01', '2026-11-09']);
});

it('includes both ends of a range', () => {
  const partitions = buildPartitions('2026-10-04', '2026-10-05', '2026-11-01', '2026-11-02');

  const rows = listTransactionsInRange(partitions, { start: '2026-10-05', end: '2026-11-01' });

  expect(rows.map(({ date }) => date)).toEqual(['2026-10-05', '2026-11-01']);
});

it('keeps the identity of a partition with no changed row', () => {
  const partitions = buildPartitions('2026-10-05', '2026-11-01');

  const updated = updateTransactions(partitions, (row) =>
    row.date === '2026-11-01' ? { ...row, note: 'Edited' } : row,
  );

  expect(updated['2026-10']).toBe(partitions['2026-10']);
});

it('removes a partition whose last row is deleted', () => {
  expect(updateTransactions(buildPartitions('2026-10-05'), () => null)).toEqual({});
});
