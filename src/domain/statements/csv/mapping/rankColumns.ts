import sortBy from 'lodash/sortBy';
import type { ColumnKind, CsvColumn } from '../table/describeColumns';
import { hasRole, type HeaderRole } from '../table/headerRoles';

/** Lists the columns whose header has `role`, best first. `kinds` is in order of preference. */
export function rankColumns(
  columns: readonly CsvColumn[],
  role: HeaderRole,
  kinds: readonly ColumnKind[],
): CsvColumn[] {
  return sortBy(
    columns.filter((column) => hasRole(column, role) && kinds.includes(column.kind)),
    (column) => kinds.indexOf(column.kind),
    (column) => column.roleRanks[role],
    // Beside `Amount`, `Amount in EUR` is the one in the account's currency.
    (column) => column.currency === null,
  );
}
