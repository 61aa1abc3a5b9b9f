import mapValues from 'lodash/mapValues';
import type { CsvLayout } from '@/types/banks';
import type { ColumnMapping } from '@/types/columnMapping';
import { memoizeByIdentity } from '@/utils/memoize';
import type { CsvTable } from '../readCsvTable';
import { toHeaderKey, toHeaderKeys } from '../table/headerRoles';

export interface LayoutMatch {
  layout: CsvLayout;
  /** The layout's columns, as indexes into the file. */
  mapping: ColumnMapping;
  /** The number of header names that the file and the layout share. */
  sharedCount: number;
  /** The Dice coefficient of the two sets of names, from 0 to 1. */
  similarity: number;
  /** Whether the names are equal and in the same order, or the layout's constant cell is present. */
  isExact: boolean;
  /** Whether the file has every column of the layout, and possibly more. */
  hasEveryName: boolean;
}

/** Banks add and rename columns over time. Below this, the headers are of different formats. */
const MIN_HEADER_SIMILARITY = 0.75;

const getLayoutKeys = memoizeByIdentity((layout: CsvLayout) => toHeaderKeys(layout.header ?? ''));

const getTableKeys = memoizeByIdentity(({ columns }: CsvTable) =>
  columns.map(({ header }) => toHeaderKey(header ?? '')),
);

/** Whether the mapped columns exist, and the amount columns hold numbers. */
function fitsValues({ columns }: CsvTable, mapping: ColumnMapping): boolean {
  const { dateIndex, amountIndex, debitIndex = -1, creditIndex = -1 } = mapping;
  const amountKinds = (amountIndex === undefined ? [debitIndex, creditIndex] : [amountIndex]).map(
    (index) => columns[index]?.kind,
  );
  return (
    columns[dateIndex] !== undefined &&
    mapping.descriptionIndexes.length > 0 &&
    amountKinds.includes('number') &&
    amountKinds.every((kind) => kind === 'number' || kind === 'empty')
  );
}

function translateMapping(
  { dateIndex, descriptionIndexes, ...optionalIndexes }: ColumnMapping,
  layoutKeys: readonly string[],
  tableKeys: readonly string[],
): ColumnMapping {
  const findTableIndex = (layoutIndex = -1): number | undefined => {
    const key = layoutKeys[layoutIndex] ?? '';
    const tableIndex = tableKeys[layoutIndex] === key ? layoutIndex : tableKeys.indexOf(key);
    if (tableIndex !== -1) {
      return tableIndex;
    }
    const isRenamed =
      tableKeys.length === layoutKeys.length && !layoutKeys.includes(tableKeys[layoutIndex] ?? '');
    return isRenamed ? layoutIndex : undefined;
  };
  return {
    ...mapValues(optionalIndexes, (index) => findTableIndex(index)),
    dateIndex: findTableIndex(dateIndex) ?? -1,
    descriptionIndexes: descriptionIndexes.flatMap((index) => findTableIndex(index) ?? []),
  };
}

function matchByPosition(table: CsvTable, layout: CsvLayout): LayoutMatch | null {
  const { columns: mapping, columnCount, constantCell } = layout;
  const isMatch =
    table.columns.length === columnCount &&
    table.columns[mapping.dateIndex]?.kind === 'date' &&
    mapping.descriptionIndexes.some((index) => table.columns[index]?.kind === 'text') &&
    fitsValues(table, mapping);
  const isExact =
    constantCell !== undefined &&
    table.sampleRows.every((row) => row[constantCell.index] === constantCell.text);
  return isMatch
    ? { layout, mapping, sharedCount: 0, similarity: 1, isExact, hasEveryName: false }
    : null;
}

function matchByHeader(table: CsvTable, layout: CsvLayout): LayoutMatch | null {
  const layoutNames = getLayoutKeys(layout).filter(Boolean);
  const tableNames = getTableKeys(table).filter(Boolean);
  const sharedCount = layoutNames.filter((name) => tableNames.includes(name)).length;
  const similarity = (2 * sharedCount) / (layoutNames.length + tableNames.length);
  if (sharedCount === 0 || similarity < MIN_HEADER_SIMILARITY) {
    return null;
  }
  const mapping = translateMapping(layout.columns, getLayoutKeys(layout), getTableKeys(table));
  const hasEveryName = sharedCount === layoutNames.length;
  const isExact = layoutNames.join() === tableNames.join();
  return fitsValues(table, mapping)
    ? { layout, mapping, sharedCount, similarity, isExact, hasEveryName }
    : null;
}

/** Returns null when `table` is not in the format that `layout` describes. */
export function matchLayout(table: CsvTable, layout: CsvLayout): LayoutMatch | null {
  return table.headerRow ? matchByHeader(table, layout) : matchByPosition(table, layout);
}
