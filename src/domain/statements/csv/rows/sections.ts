import { findAccountType, findLastFourDigits } from '../../values/accountDetails';
import { findStatus } from '../../values/wording';
import type { CsvTable } from '../readCsvTable';
import { joinRows, type CsvRow } from '../table/cells';
import type { CsvColumn } from '../table/describeColumns';
import { hasDateRole, parseHeader, toHeaderKey } from '../table/headerRoles';

/** The rows under one header, in a file that has several. */
interface Section {
  /** The text above the header, where it names another account than the preamble does. */
  heading: string;
  /** Where each of the table's columns is in this section. Null when they have not moved. */
  columnIndexes: number[] | null;
  isPending: boolean;
}

/** For each of `columns`, returns its index under a later header in the same file, or -1. */
function matchSectionColumns(columns: readonly CsvColumn[], sectionHeader: CsvRow): number[] {
  const sectionKeys = sectionHeader.map(toHeaderKey);
  const sectionHeaders = sectionHeader.map(parseHeader);
  return columns.map((column) => {
    const key = toHeaderKey(column.header ?? '');
    if ((sectionKeys[column.index] ?? '') === key) {
      return column.index;
    }
    const roles = Object.keys(column.roleRanks);
    return sectionKeys.includes(key)
      ? sectionKeys.indexOf(key)
      : sectionHeaders.findIndex((header) =>
          column.kind === 'date'
            ? hasDateRole(header)
            : roles.some((role) => role in header.roleRanks),
        );
  });
}

/** Returns `section` unchanged unless `row` is a heading such as `Pending transactions`. */
export function applyStatusHeading(section: Section, row: CsvRow = []): Section {
  const status = findStatus(joinRows([row]));
  return status ? { ...section, isPending: status === 'pending' } : section;
}

export function getFirstSection({ preambleRows }: CsvTable): Section {
  return applyStatusHeading(
    { heading: '', columnIndexes: null, isPending: false },
    preambleRows.at(-1),
  );
}

/** Returns null when `text` names no account, as above a header that repeats on each page. */
function findAccountHeading(text: string, preambleText: string): string | null {
  const findIdentity = findLastFourDigits(text) ? findLastFourDigits : findAccountType;
  const identity = findIdentity(text);
  if (identity === null) {
    return null;
  }
  return identity === findIdentity(preambleText) ? '' : text;
}

export function startSection(
  { columns, preambleText }: CsvTable,
  previousSection: Section,
  headingRows: readonly CsvRow[],
  headerRow: CsvRow,
): Section {
  const indexes = matchSectionColumns(columns, headerRow);
  const section = {
    heading: findAccountHeading(joinRows(headingRows), preambleText) ?? previousSection.heading,
    columnIndexes: indexes.every((sectionIndex, index) => sectionIndex === index) ? null : indexes,
    isPending: false,
  };
  return applyStatusHeading(section, headingRows.at(-1));
}
