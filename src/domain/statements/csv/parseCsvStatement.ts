import type {
  ParsedAccount,
  ParsedStatement,
  ParseOptions,
  SkippedRow,
} from '@/types/parsedStatement';
import { flipAccountSigns } from '../flipAccountSigns';
import { StatementImportError, type StatementImportErrorCode } from '../StatementImportError';
import { applyFees } from './accounts/applyFees';
import { buildAccount } from './accounts/buildAccount';
import { groupByAccount } from './accounts/groupEntries';
import { findFileAccountType } from './accounts/identifyAccount';
import { NO_PRINTED_FIGURES, readPrintedFigures } from './accounts/printedFigures';
import { listWarnings } from './listWarnings';
import { chooseMapping } from './mapping/chooseMapping';
import type { CsvTable } from './readCsvTable';
import { applySigns } from './rows/applySigns';
import { createMoneyReader } from './rows/createMoneyReader';
import { chooseDecimalSeparator } from './rows/decimalSeparator';
import { readDateColumn } from './rows/readDateColumn';
import { readEntries } from './rows/readEntries';

function getEmptyResultErrorCode(skippedRows: readonly SkippedRow[]): StatementImportErrorCode {
  if (skippedRows.some(({ reason }) => reason === 'unreadable')) {
    return 'columns-not-found';
  }
  return skippedRows.length > 0 ? 'only-pending-rows' : 'no-rows';
}

/** Rejects with the code `columns-not-found` when a mapping from the user could help. */
export async function parseCsvStatement(
  table: CsvTable,
  options: ParseOptions,
): Promise<ParsedStatement> {
  const yieldThread = (): Promise<void> => options.checkpoint(table.rowCount);
  const mappedTable = chooseMapping(table, options);
  const dates = await readDateColumn(mappedTable, options);
  const decimals = await chooseDecimalSeparator(mappedTable, options);
  const moneyReader = createMoneyReader(mappedTable, decimals.separator);
  const tableEntries = await readEntries(mappedTable, dates, moneyReader, options.checkpoint);

  const { entries, summaryLines, skippedRows } = tableEntries;
  const printedFigures = readPrintedFigures(summaryLines, mappedTable, dates, moneyReader);
  const signs = applySigns(entries, mappedTable, printedFigures.opening);
  await yieldThread();
  const accountType = findFileAccountType(entries, mappedTable, signs.isInverted);
  // The account column of a card holds one number for each cardholder.
  const groups = groupByAccount(
    entries,
    accountType === 'credit_card' ? undefined : mappedTable.mapping.accountIndex,
  );
  const fees = groups.map((group) => applyFees(group, mappedTable, moneyReader));
  const fileFacts = {
    mappedTable,
    accountType,
    isInverted: signs.isInverted,
    printedPeriod: dates.printedPeriod,
    printedFigures: groups.length === 1 ? printedFigures : NO_PRINTED_FIGURES,
  };
  const accounts: ParsedAccount[] = [];
  for (const group of groups) {
    await yieldThread();
    const account = await buildAccount(group, fileFacts, yieldThread);
    if (account) {
      accounts.push(options.overrides.flipSigns ? flipAccountSigns(account) : account);
    }
  }
  if (accounts.length === 0) {
    throw new StatementImportError(getEmptyResultErrorCode(skippedRows));
  }

  const readings = { mappedTable, dates, decimals, moneyReader, tableEntries, signs, fees };
  return {
    accounts,
    skippedRows,
    warnings: listWarnings(accounts, readings),
    dateReading: dates.dateReading,
    columnMapping: mappedTable.mapping,
  };
}
