import sortBy from 'lodash/sortBy';
import type { CsvTable } from '../readCsvTable';
import { isDateCell } from '../table/cells';
import type { CsvColumn } from '../table/describeColumns';
import { PARTIAL_MATCH_RANK } from '../table/headerRoles';
import { rankColumns } from './rankColumns';

/** Prefers the day of the purchase to the booking date, and both to the value date. */
export function inferDateColumn({ columns, sampleRows }: CsvTable): CsvColumn | undefined {
  const namedColumns = sortBy(
    (['date', 'bookingDate', 'valueDate'] as const).flatMap((role) =>
      // A date column is mostly text when most of its rows are pending.
      rankColumns(columns, role, ['date', 'text']).map((column) => ({ column, role })),
    ),
    ({ column, role }) => column.roleRanks[role] === PARTIAL_MATCH_RANK,
  ).map(({ column }) => column);
  const candidates = [
    ...namedColumns.filter(({ kind, values }) => kind === 'date' || values.some(isDateCell)),
    ...columns.filter(({ kind }) => kind === 'date'),
  ];
  return (
    candidates.find(({ values }) => values.length * 2 >= sampleRows.length) ??
    candidates[0] ??
    namedColumns[0]
  );
}
