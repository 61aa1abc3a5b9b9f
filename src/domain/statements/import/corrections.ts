import omitBy from 'lodash/omitBy';
import type { ColumnMapping } from '@/types/columnMapping';
import type { ParsedStatement, ParseOverrides } from '@/types/parsedStatement';

export type DateReading = NonNullable<ParsedStatement['dateReading']>;

export type SingleColumnField = Exclude<keyof ColumnMapping, 'descriptionIndexes'>;

/** `ParseOverrides` while the user edits them. */
export interface Corrections extends Omit<ParseOverrides, 'columnMapping'> {
  columnMapping?: Partial<ColumnMapping>;
}

/** The amount comes from one column, or from a debit and a credit column. */
const CONFLICTING_FIELDS: Partial<Record<SingleColumnField, string[]>> = {
  amountIndex: ['debitIndex', 'creditIndex'],
  debitIndex: ['amountIndex'],
  creditIndex: ['amountIndex'],
};

/** Gives `field` the column at `columnIndex`, which no other single field keeps. Null clears it. */
export function assignColumn(
  mapping: Partial<ColumnMapping>,
  field: SingleColumnField,
  columnIndex: number | null,
): Partial<ColumnMapping> {
  if (columnIndex === null) {
    return omitBy(mapping, (_index, name) => name === field);
  }
  const keptFields = omitBy(
    mapping,
    (index, name) => index === columnIndex || CONFLICTING_FIELDS[field]?.includes(name),
  );
  return { ...keptFields, [field]: columnIndex };
}

function isMappingComplete(mapping: Partial<ColumnMapping>): mapping is ColumnMapping {
  const { dateIndex, descriptionIndexes = [], amountIndex, debitIndex, creditIndex } = mapping;
  const hasAmount =
    amountIndex !== undefined || (debitIndex !== undefined && creditIndex !== undefined);
  return dateIndex !== undefined && descriptionIndexes.length > 0 && hasAmount;
}

/** Returns null while the column mapping lacks a date, a description or an amount. */
export function toParseOverrides({
  columnMapping,
  flipSigns,
  ...otherOverrides
}: Corrections): ParseOverrides | null {
  const overrides = flipSigns ? { ...otherOverrides, flipSigns } : otherOverrides;
  if (!columnMapping) {
    return overrides;
  }
  return isMappingComplete(columnMapping) ? { ...overrides, columnMapping } : null;
}

/** Returns how the same text reads with its day and month exchanged. */
export function swapDateReading({ order, sampleText, sampleDate }: DateReading): DateReading {
  const [year, month, day] = sampleDate.split('-');
  return {
    order: order === 'day-first' ? 'month-first' : 'day-first',
    sampleText,
    sampleDate: `${year}-${day}-${month}`,
  };
}
