import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { ColumnMapping } from '@/types/columnMapping';
import { isCurrencyText } from '../../values/currencyText';
import { findExactIndicator } from '../../values/wording';
import { countDistinctValues, isMostly, type CsvColumn } from '../table/describeColumns';
import { hasRole } from '../table/headerRoles';
import { rankColumns } from './rankColumns';

type DescriptionMapping = Pick<ColumnMapping, 'descriptionIndexes' | 'payeeIndex' | 'payerIndex'>;

/** A second unnamed column joins the description when it has this share of the first one's text. */
const MIN_SECOND_COLUMN_TEXT_RATIO = 0.3;

/** Matches each token that holds a digit, and each separator: all but `Rent` in `Rent, A1-22`. */
const NON_WORD_PATTERN = /[A-Za-z]{0,8}\d\S*|[\s,.*/-]/g;

function isDescriptionColumn({ values }: CsvColumn): boolean {
  return !values.every((value) => findExactIndicator(value) !== null || isCurrencyText(value));
}

function measureDistinctText({ values }: CsvColumn): number {
  return sumBy([...new Set(values)], (value) => value.replace(NON_WORD_PATTERN, '').length);
}

function holdsOnlyIdentifiers(column: CsvColumn): boolean {
  return hasRole(column, 'memo') && column.kind === 'text' && measureDistinctText(column) === 0;
}

/** Lists the columns that hold words, the one with the most distinct text first. */
export function rankTextColumns(columns: readonly CsvColumn[]): CsvColumn[] {
  const textColumns = columns.filter(
    (column) =>
      column.kind === 'text' &&
      measureDistinctText(column) > 0 &&
      !isMostly(column.values, isCurrencyText),
  );
  return sortBy(
    textColumns,
    (column) => !isDescriptionColumn(column),
    (column) => -measureDistinctText(column),
  );
}

function inferFromValues(columns: readonly CsvColumn[]): number[] {
  const [first, second] = rankTextColumns(columns);
  if (!first) {
    return [];
  }
  const isSecondUseful =
    second &&
    isDescriptionColumn(second) &&
    countDistinctValues(second) * 2 > countDistinctValues(first) &&
    measureDistinctText(second) >= measureDistinctText(first) * MIN_SECOND_COLUMN_TEXT_RATIO;
  return isSecondUseful ? sortBy([first.index, second.index]) : [first.index];
}

/** Chooses the columns that name the counterparty and the purpose, in that order. */
export function inferDescriptionColumns(allColumns: readonly CsvColumn[]): DescriptionMapping {
  const columns = allColumns.filter(
    (column) => column.kind === 'empty' || isDescriptionColumn(column),
  );
  const [payee] = rankColumns(columns, 'payee', ['text']);
  const payer = rankColumns(columns, 'payer', ['text']).find((column) => !hasRole(column, 'payee'));
  // An empty column keeps its rank, so that a row has the same description in every file.
  const purposeColumns = (['description', 'memo'] as const)
    .flatMap((role) =>
      sortBy(rankColumns(columns, role, ['text', 'empty']), `roleRanks.${role}`, 'index'),
    )
    .filter((column) => column !== payee && column !== payer && !holdsOnlyIdentifiers(column));
  const hasPayeeHeader = columns.some((column) => hasRole(column, 'payee'));
  // Numbered columns, such as `Description 1` and `Description 2`, share a base name.
  const purposeNames = [...new Set(purposeColumns.map(({ baseName }) => baseName))];
  const selectedColumns = [
    payee,
    payer,
    ...purposeNames
      .slice(0, hasPayeeHeader ? 1 : 2)
      .flatMap((name) => columns.filter(({ baseName }) => baseName === name)),
  ];
  const descriptionIndexes = selectedColumns.flatMap((column) => column?.index ?? []);
  return selectedColumns.some((column) => column?.kind === 'text')
    ? { descriptionIndexes, payeeIndex: payee?.index, payerIndex: payer?.index }
    : { descriptionIndexes: inferFromValues(allColumns) };
}
