import type { ColumnMapping } from '@/types/columnMapping';
import { parseAmountText } from '../../values/amountText';
import type { CsvTable } from '../readCsvTable';
import type { CsvColumn } from '../table/describeColumns';
import { hasRole } from '../table/headerRoles';
import { rankColumns } from './rankColumns';

export type AmountMapping = Pick<
  ColumnMapping,
  'amountIndex' | 'debitIndex' | 'creditIndex' | 'balanceIndex'
>;

function isNegativeText(text: string): boolean {
  return parseAmountText(text)?.sign === '-';
}

/** True for `Debit/Credit`, which is a signed amount when it holds numbers. */
function namesBothDirections(column: CsvColumn): boolean {
  return hasRole(column, 'debit') && hasRole(column, 'credit');
}

/** Finds the amount column, or the debit and credit columns, by their headers. */
export function findNamedAmountColumns({ columns, sampleRows }: CsvTable): AmountMapping | null {
  const candidates = columns.filter((column) => !hasRole(column, 'balance', 'fee'));
  const directedColumns = candidates.filter((column) => !namesBothDirections(column));
  const [debit] = rankColumns(directedColumns, 'debit', ['number', 'empty']);
  const [credit] = rankColumns(directedColumns, 'credit', ['number', 'empty']);
  const amountColumns = [
    ...rankColumns(candidates, 'amount', ['number']),
    ...candidates.filter((column) => column.kind === 'number' && namesBothDirections(column)),
  ].filter((column) => !(debit && credit) || (column !== debit && column !== credit));
  const amount =
    amountColumns.find(({ values }) => values.length === sampleRows.length) ??
    amountColumns.find(({ values }) => values.length * 2 >= sampleRows.length) ??
    amountColumns[0];

  const pairValueCount = debit && credit ? debit.values.length + credit.values.length : 0;
  // An unsigned amount beside debit and credit columns is the amount in the purchase's currency.
  const isAmountSufficient =
    amount !== undefined &&
    amount.values.length >= Math.min(pairValueCount, sampleRows.length) &&
    amount.values.some(isNegativeText);
  if (pairValueCount > 0 && !isAmountSufficient) {
    return { debitIndex: debit?.index, creditIndex: credit?.index };
  }
  const onlyColumn =
    amount ?? [debit, credit].find((column) => column?.values.length === sampleRows.length);
  return onlyColumn ? { amountIndex: onlyColumn.index } : null;
}
