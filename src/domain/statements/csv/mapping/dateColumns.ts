import sortBy from 'lodash/sortBy';
import { findOrderByValidity } from '../../values/dateOrder';
import type { CsvTable } from '../readCsvTable';
import { isDateCell, parseDateCell } from '../table/cells';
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

/** Compares the first and the last sample row. Returns null when their dates are equal. */
export function inferRowOrder(table: CsvTable): 'oldest-first' | 'newest-first' | null {
  const dates = (inferDateColumn(table)?.values ?? []).flatMap(
    (value) => parseDateCell(value) ?? [],
  );
  const isMonthFirst = findOrderByValidity(dates) === 'month-first';
  const timestamps = dates.map(({ year, month, day }) =>
    isMonthFirst ? Date.UTC(year ?? 0, day - 1, month) : Date.UTC(year ?? 0, month - 1, day),
  );
  const durationMs = (timestamps.at(-1) ?? 0) - (timestamps[0] ?? 0);
  if (durationMs === 0) {
    return null;
  }
  return durationMs > 0 ? 'oldest-first' : 'newest-first';
}
