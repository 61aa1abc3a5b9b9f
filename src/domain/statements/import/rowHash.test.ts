import { toEpochDay } from '@/utils/dates';
import { buildRow } from '@test/support/importBuilders';
import { createRowHasher, parseRowHash } from './rowHash';

function hashRow(overrides = {}) {
  return createRowHasher('csv')(buildRow(overrides)).hash;
}

it('keeps the stored format of a hash', () => {
  // 0xbf9cf968 is the published FNV-1a digest of "foobar".
  const expectedDigest = (0xbf9cf968).toString(36);

  expect(hashRow({ date: '1970-01-11', description: 'foobar' })).toBe(
    `ca:-3.85:${expectedDigest}:0`,
  );
});

it('ignores letter case and whitespace in the description', () => {
  expect(hashRow({ description: ' Costa\u00a0\t coffee ' })).toBe(hashRow());
});

it.each([{ date: '2026-11-11' }, { amount: '3.85' }, { description: 'COSTA COFFEE 2' }])(
  'changes with %j',
  (overrides) => {
    expect(hashRow(overrides)).not.toBe(hashRow());
  },
);

it('gives identical rows of one file different hashes', () => {
  const [first, second] = [buildRow(), buildRow()].map(createRowHasher('csv'));

  expect(first.hash).not.toBe(second.hash);
});

it('recovers the date and the amount from a hash', () => {
  expect(parseRowHash(hashRow())).toEqual({ epochDay: toEpochDay('2026-11-10'), amount: '-3.85' });
});

it('keeps the fields that the categoriser reads', () => {
  const row = buildRow({ payee: 'Holiday', typeLabel: 'Pot transfer' });

  expect(createRowHasher('csv')(row)).toMatchObject(row);
});
