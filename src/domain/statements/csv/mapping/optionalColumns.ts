import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import type { ColumnMapping } from '@/types/columnMapping';
import { getLastFourDigits } from '../../values/accountDetails';
import { parseCurrencyText } from '../../values/currencyText';
import { findExactIndicator, findIndicator, findStatus } from '../../values/wording';
import type { CsvTable } from '../readCsvTable';
import { countDistinctValues, isMostly, type CsvColumn } from '../table/describeColumns';
import { hasDateRole, hasRole } from '../table/headerRoles';
import { rankColumns } from './rankColumns';

const MAX_ACCOUNT_COUNT = 10;

/** Matches a cell that holds one IBAN: `NL00ASNB9999999999`. */
const IBAN_CELL_PATTERN = /^[A-Z]{2}\d\d[A-Z\d ]{11,38}$/;

export function hasIbanColumn({ columns }: CsvTable): boolean {
  // The header is required because a reference such as `AT261230001000` has the same shape.
  return columns.some(
    ({ baseName, sampleValue }) => baseName.includes('iban') && IBAN_CELL_PATTERN.test(sampleValue),
  );
}

/** Prefers the leftmost column, because a later `Dr/Cr` describes the balance. */
function findIndicatorColumn(columns: readonly CsvColumn[]): CsvColumn | undefined {
  const candidates = columns.filter((column) => {
    const findDirection = hasRole(column, 'type') ? findIndicator : findExactIndicator;
    return (
      column.kind === 'text' && isMostly(column.values, (value) => findDirection(value) !== null)
    );
  });
  return maxBy(candidates, ({ values }) => values.filter(findExactIndicator).length);
}

function hasPendingDateCell(column: CsvColumn): boolean {
  return hasDateRole(column) && column.values.some((value) => findStatus(value) === 'pending');
}

function findStatusColumn(columns: readonly CsvColumn[]): CsvColumn | undefined {
  const namedColumns = rankColumns(columns, 'status', ['text', 'empty']);
  return (
    [...namedColumns, ...columns].find(
      ({ kind, values }) =>
        kind === 'text' && isMostly(values, (value) => findStatus(value) !== null),
    ) ??
    namedColumns[0] ??
    columns.find(hasPendingDateCell)
  );
}

function findCurrencyColumn(
  columns: readonly CsvColumn[],
  amountIndex: number,
): CsvColumn | undefined {
  const candidates = columns.filter(
    (column) =>
      (!column.header || hasRole(column, 'currency')) &&
      isMostly(column.values, (value) => parseCurrencyText(value.toUpperCase()) !== null),
  );
  return sortBy(
    candidates,
    ({ values }) => -values.length,
    ({ roleRanks }) => roleRanks.currency,
    ({ index }) => Math.abs(index - (amountIndex + 1)),
  )[0];
}

/** `Account number` is the user's own in some formats, and the counterparty's in others. */
export function findAccountColumn({ columns, sampleRows }: CsvTable): CsvColumn | undefined {
  const partyColumn = columns.find((column) => hasRole(column, 'payee', 'payer'));
  const candidates = [
    ...sortBy(rankColumns(columns, 'account', ['number', 'text']), 'roleRanks.account'),
    ...columns.filter(({ header, sampleValue }) => !header && IBAN_CELL_PATTERN.test(sampleValue)),
  ].filter(({ values }) => values.length === sampleRows.length);
  return candidates.find((column) => {
    const distinctCount = countDistinctValues(column);
    const precedesCounterparty = !partyColumn || column.index < partyColumn.index;
    if (distinctCount === 1) {
      return precedesCounterparty || countDistinctValues(partyColumn) > 1;
    }
    const isOwnAccount = IBAN_CELL_PATTERN.test(column.sampleValue)
      ? column.index === 0
      : precedesCounterparty || getLastFourDigits(column.sampleValue) === null;
    return isOwnAccount && distinctCount <= Math.min(MAX_ACCOUNT_COUNT, sampleRows.length - 1);
  });
}

/** Adds the columns that `mapping` lacks and that the headers or the values identify. */
export function addOptionalColumns(table: CsvTable, mapping: ColumnMapping): ColumnMapping {
  const mappedIndexes = new Set(Object.values(mapping).flat());
  const columns = table.columns.filter(({ index }) => !mappedIndexes.has(index));
  const amountIndex = mapping.amountIndex ?? mapping.creditIndex ?? 0;
  const hasCurrencyInHeader = Boolean(table.columns[amountIndex]?.currency);
  const hasSingleAmount = mapping.amountIndex !== undefined;
  return {
    ...mapping,
    balanceIndex: mapping.balanceIndex ?? rankColumns(columns, 'balance', ['number'])[0]?.index,
    feeIndex: mapping.feeIndex ?? rankColumns(columns, 'fee', ['number'])[0]?.index,
    statusIndex: mapping.statusIndex ?? findStatusColumn(columns)?.index,
    accountIndex: mapping.accountIndex ?? findAccountColumn(table)?.index,
    indicatorIndex:
      mapping.indicatorIndex ?? (hasSingleAmount ? findIndicatorColumn(columns)?.index : undefined),
    currencyIndex:
      mapping.currencyIndex ??
      (hasCurrencyInHeader ? undefined : findCurrencyColumn(columns, amountIndex)?.index),
  };
}
