import { listRowValues, parsePages } from '@test/support/pdfText';

it('reads two-digit years first when the last number varies like a day', async () => {
  const statement = await parsePages(`
26-03-02   ALPHA   -10.00
26-03-11   BETA    -20.00
26-03-25   GAMMA   -40.00`);

  expect(listRowValues(statement, 'date')).toEqual(['2026-03-02', '2026-03-11', '2026-03-25']);
});

it('reads two-digit years last when one day recurs in consecutive years', async () => {
  const statement = await parsePages(`
26-03-24   ALPHA   -10.00
26-03-25   BETA    -20.00
26-03-26   GAMMA   -40.00`);

  expect(listRowValues(statement, 'date')).toEqual(['2024-03-26', '2025-03-26', '2026-03-26']);
});

it.each(['N', 'C ', '`'])('reads the prefix "%s" of every amount as a currency', async (prefix) => {
  const statement = await parsePages(`
15/03/2026   ALPHA   ${prefix}10.00
16/03/2026   BETA    ${prefix}20.00
17/03/2026   GAMMA   ${prefix}40.00`);

  expect(listRowValues(statement, 'amount')).toEqual(['-10.00', '-20.00', '-40.00']);
});

it('reads two different letters before the amounts as markers', async () => {
  const statement = await parsePages(`
15/03/2026   ALPHA   D 10.00
16/03/2026   BETA    C 20.00
17/03/2026   GAMMA   D 40.00`);

  expect(listRowValues(statement, 'amount')).toEqual(['-10.00', '20.00', '-40.00']);
});
