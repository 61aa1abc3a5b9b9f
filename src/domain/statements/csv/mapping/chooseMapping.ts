import omit from 'lodash/omit';
import orderBy from 'lodash/orderBy';
import pickBy from 'lodash/pickBy';
import type { CsvLayout } from '@/types/banks';
import type { ColumnMapping } from '@/types/columnMapping';
import type { ParseOptions } from '@/types/parsedStatement';
import { StatementImportError } from '../../StatementImportError';
import { findExactIndicator } from '../../values/wording';
import type { CsvTable } from '../readCsvTable';
import { inferDateColumn } from './dateColumns';
import { inferDescriptionColumns } from './descriptionColumns';
import { matchLayout, type LayoutMatch } from './matchLayout';
import { findNamedAmountColumns, type InferredAmountMapping } from './namedAmountColumns';
import { addOptionalColumns } from './optionalColumns';
import { inferUnnamedAmountColumns } from './unnamedAmountColumns';

/** A table with the meaning of its columns. */
export interface MappedTable {
  table: CsvTable;
  mapping: ColumnMapping;
  /** The bank's layout that fits the table. */
  layout: CsvLayout | null;
  /** True when the amount columns are one of several plausible choices. */
  isMappingAssumed: boolean;
}

function findLayoutMatch(
  table: CsvTable,
  { bankProfile, locale }: ParseOptions,
): LayoutMatch | undefined {
  const matches = (bankProfile?.csvLayouts ?? []).flatMap(
    (layout) => matchLayout(table, layout) ?? [],
  );
  return orderBy(
    // A short generic header resembles many formats whose sign convention differs.
    matches.filter(({ layout, similarity }) => layout.detection !== 'generic' || similarity === 1),
    ['similarity', ({ layout }) => layout.country === locale.regionCode],
    ['desc', 'desc'],
  )[0];
}

function inferAmountColumns(table: CsvTable): InferredAmountMapping | null {
  const namedColumns = findNamedAmountColumns(table);
  if (!namedColumns) {
    return inferUnnamedAmountColumns(table);
  }
  // Numbers beyond the last header can be the fractions of amounts with an unquoted decimal comma.
  const hasSurplusNumbers = table.columns[table.headerRow?.length ?? -1]?.kind === 'number';
  return { ...namedColumns, isAssumed: namedColumns.isAssumed || hasSurplusNumbers };
}

function completeMapping(table: CsvTable, requiredMapping: ColumnMapping): ColumnMapping {
  const { dateIndex, descriptionIndexes, ...optionalIndexes } = addOptionalColumns(
    table,
    requiredMapping,
  );
  return {
    dateIndex,
    descriptionIndexes,
    ...pickBy(optionalIndexes, (index) => index !== undefined),
  };
}

/** The layout knows the signs, so a type such as `Direct debit refund` must not override them. */
function completeLayoutMapping(table: CsvTable, layoutMapping: ColumnMapping): ColumnMapping {
  const mapping = completeMapping(table, layoutMapping);
  const hasClearIndicator =
    layoutMapping.indicatorIndex !== undefined ||
    table.columns[mapping.indicatorIndex ?? -1]?.values.every(findExactIndicator);
  return hasClearIndicator ? mapping : omit(mapping, 'indicatorIndex');
}

/** Takes the mapping from the user, else from a layout of the bank that fits, else from inference. */
export function chooseMapping(table: CsvTable, options: ParseOptions): MappedTable {
  const match = findLayoutMatch(table, options);
  const knownMapping =
    options.overrides.columnMapping ?? (match && completeLayoutMapping(table, match.mapping));
  if (knownMapping) {
    return { table, mapping: knownMapping, layout: match?.layout ?? null, isMappingAssumed: false };
  }
  const dateColumn = inferDateColumn(table);
  const amountColumns = inferAmountColumns(table);
  if (!dateColumn || !amountColumns) {
    throw new StatementImportError('columns-not-found');
  }
  const mapping = completeMapping(table, {
    dateIndex: dateColumn.index,
    ...inferDescriptionColumns(table.columns.filter((column) => column !== dateColumn)),
    ...amountColumns.mapping,
  });
  return { table, mapping, layout: null, isMappingAssumed: amountColumns.isAssumed };
}
