import compact from 'lodash/compact';
import type { ParsedAccount, StatementWarning } from '@/types/parsedStatement';
import { findStatus } from '../values/wording';
import { findEntryChain } from './accounts/entryChain';
import type { MappedTable } from './mapping/chooseMapping';
import type { MoneyReader } from './rows/createMoneyReader';
import type { SeparatorDecision } from './rows/decimalSeparator';
import type { DateColumnReading } from './rows/readDateColumn';
import type { CsvEntry, TableEntries } from './rows/readEntries';
import type { SignConvention } from './rows/signConvention';
import { SAMPLE_ROW_COUNT } from './table/describeColumns';

/** The result of each parsing step. */
interface Readings {
  mappedTable: MappedTable;
  dates: DateColumnReading;
  decimals: SeparatorDecision;
  moneyReader: MoneyReader;
  tableEntries: TableEntries;
  signs: SignConvention;
  fees: { isAssumed: boolean }[];
}

/** A balance that rises with spending is right for a debt. Elsewhere the signs are inverted. */
function hasContraryBalance(
  accounts: readonly ParsedAccount[],
  entries: readonly CsvEntry[],
): boolean {
  const chain = findEntryChain(entries.slice(0, SAMPLE_ROW_COUNT));
  const isDebt = accounts.some(
    ({ accountType }) => accountType === 'credit_card' || accountType === 'loan',
  );
  return chain?.balanceSign === -1 && chain.breakCount === 0 && !isDebt;
}

/** Beside `Completed`, a status that is in no word list can mean that the row was declined. */
function hasUnknownStatus({ table, mapping }: MappedTable): boolean {
  const values = table.columns[mapping.statusIndex ?? -1]?.values ?? [];
  const statuses = [...new Set(values)].map(findStatus);
  return statuses.includes('booked') && statuses.includes(null);
}

export function listWarnings(
  accounts: readonly ParsedAccount[],
  { mappedTable, dates, decimals, moneyReader, tableEntries, signs, fees }: Readings,
): StatementWarning[] {
  const { entries, skippedRows, hasUnreadAmount, hasInheritedDates } = tableEntries;
  const statuses = accounts.map(({ reconciliation }) => reconciliation.status);
  const hasUnreadableRows =
    skippedRows.some(({ reason }) => reason === 'unreadable') &&
    (hasUnreadAmount || statuses.some((status) => status !== 'matched'));
  // Balances can confirm these assumptions. They add up with every sign inverted too.
  const needsBalances =
    mappedTable.isMappingAssumed ||
    moneyReader.hasReversals ||
    hasInheritedDates ||
    hasUnknownStatus(mappedTable);
  const isUnverified =
    (needsBalances && statuses.includes('unavailable')) ||
    [signs, ...fees].some(({ isAssumed }) => isAssumed) ||
    dates.isYearAssumed ||
    hasContraryBalance(accounts, entries);
  return compact<StatementWarning>([
    statuses.includes('mismatched') && 'balance-mismatch',
    hasUnreadableRows && 'unreadable-rows',
    dates.isAmbiguous && 'ambiguous-date-order',
    decimals.isAmbiguous && 'ambiguous-decimal-separator',
    isUnverified && 'unverified',
  ]);
}
