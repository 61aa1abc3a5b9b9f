import { assignColumn, swapDateReading, toParseOverrides } from './corrections';

it('replaces the debit and credit columns with an amount column', () => {
  expect(assignColumn({ debitIndex: 2, creditIndex: 3 }, 'amountIndex', 4)).toEqual({
    amountIndex: 4,
  });
});

it('unassigns a column from the field that had it', () => {
  expect(assignColumn({ amountIndex: 2, balanceIndex: 3 }, 'amountIndex', 3)).toEqual({
    amountIndex: 3,
  });
});

it('clears an optional column', () => {
  expect(assignColumn({ dateIndex: 0, feeIndex: 3 }, 'feeIndex', null)).toEqual({ dateIndex: 0 });
});

it.each([
  { descriptionIndexes: [1], amountIndex: 2 },
  { dateIndex: 0, descriptionIndexes: [], amountIndex: 2 },
  { dateIndex: 0, descriptionIndexes: [1], debitIndex: 2 },
])('rejects the incomplete mapping %j', (columnMapping) => {
  expect(toParseOverrides({ columnMapping })).toBeNull();
});

it('treats signs that were flipped back as no correction', () => {
  expect(toParseOverrides({ flipSigns: false })).toEqual({});
});

it('exchanges the day and the month of a date reading', () => {
  const reading = { order: 'day-first', sampleText: '03/11/26', sampleDate: '2026-11-03' };

  expect(swapDateReading(reading)).toMatchObject({
    order: 'month-first',
    sampleDate: '2026-03-11',
  });
});
