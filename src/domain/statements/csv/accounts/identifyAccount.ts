import accountWords from '@/data/statements/accountWords.json';
import type { AccountType } from '@/types/accounts';
import type { ParsedAccount } from '@/types/parsedStatement';
import type { CurrencyCode } from '@/types/primitives';
import { isNegativeAmount } from '@/utils/money';
import {
  findAccountType,
  findLastFourDigits,
  getLastFourDigits,
} from '../../values/accountDetails';
import { findCurrency } from '../../values/currencyText';
import { classifyWording, isRepaymentWording } from '../../values/wording';
import type { MappedTable } from '../mapping/chooseMapping';
import { listSampleTexts, type CsvEntry } from '../rows/readEntries';
import { getCell, joinRows } from '../table/cells';
import { isMostly } from '../table/describeColumns';
import { hasRole } from '../table/headerRoles';

type AccountIdentity = Pick<ParsedAccount, 'currency' | 'accountType' | 'lastFourDigits'>;

/** A current account has a card number on some rows only, and usually has a balance. */
export function hasCardHeader({ table, mapping }: MappedTable): boolean {
  const hasCardOnEveryRow = table.columns.some(
    (column) =>
      hasRole(column, 'cardNumber', 'cardholder') &&
      column.values.length === table.sampleRows.length,
  );
  const balances = table.columns[mapping.balanceIndex ?? -1]?.values ?? [];
  return (
    findAccountType(table.preambleText) === 'credit_card' ||
    (hasCardOnEveryRow && balances.every((balance) => Number(balance) === 0))
  );
}

/** Returns the type of the file as a whole. The signs of `entries` must be final. */
export function findFileAccountType(
  entries: readonly CsvEntry[],
  mappedTable: MappedTable,
  isInverted: boolean,
): AccountType | null {
  const { table, layout, mapping } = mappedTable;
  // Banks export savings accounts and cards in the layout of their current accounts too.
  const layoutType = layout?.accountType === 'current' ? undefined : layout?.accountType;
  const statedType = layoutType ?? findAccountType(table.preambleText);
  if (statedType) {
    return statedType;
  }
  const inflows = entries.filter(({ amount }) => !isNegativeAmount(amount));
  const inflowTexts = listSampleTexts(inflows);
  const resemblesCard =
    (isInverted && mapping.balanceIndex === undefined) ||
    (!layout && hasCardHeader(mappedTable)) ||
    isMostly(inflowTexts, isRepaymentWording);
  const isCard = resemblesCard && !inflowTexts.map(classifyWording).includes('salary');
  return isCard ? 'credit_card' : (layout?.accountType ?? null);
}

/** Returns null when the rows have several numbers, as an account with two cardholders does. */
function findColumnDigits(entries: readonly CsvEntry[], index: number | undefined): string | null {
  const firstValue = getCell(entries.find(({ row }) => getCell(row, index))?.row ?? [], index);
  const isConstant =
    firstValue !== '' &&
    entries.every(({ row }) => (getCell(row, index) || firstValue) === firstValue);
  return isConstant ? getLastFourDigits(firstValue) : null;
}

/** Reads the symbols in the debit, credit and balance columns, which no entry records. */
function findCellCurrency({ table, mapping }: MappedTable): CurrencyCode | null {
  const values = [mapping.debitIndex, mapping.creditIndex, mapping.balanceIndex].flatMap(
    (index = -1) => table.columns[index]?.values ?? [],
  );
  return findCurrency(values.join(' '));
}

export function identifyAccount(
  entries: readonly CsvEntry[],
  mappedTable: MappedTable,
  fileAccountType: AccountType | null,
): AccountIdentity {
  const { table, mapping } = mappedTable;
  const { row = [], sectionHeading = '' } = entries[0] ?? {};
  const accountNames = table.columns
    .filter((column) => hasRole(column, 'account'))
    .map(({ index }) => getCell(row, index));
  const isCard =
    (fileAccountType === 'credit_card' && !sectionHeading) ||
    accountNames.some((name) => accountWords.cardNetworks.includes(name.toLowerCase()));
  const accountType = isCard
    ? 'credit_card'
    : (findAccountType(`${sectionHeading} ${joinRows([accountNames])}`) ?? fileAccountType);
  const cardIndex = table.columns.find((column) => hasRole(column, 'cardNumber'))?.index;
  return {
    accountType,
    currency:
      entries.find(({ currency }) => currency)?.currency ??
      findCellCurrency(mappedTable) ??
      findCurrency(sectionHeading) ??
      findCurrency(table.preambleText),
    lastFourDigits:
      findColumnDigits(entries, mapping.accountIndex) ??
      findLastFourDigits(sectionHeading || table.preambleText) ??
      (accountType === 'credit_card' ? findColumnDigits(entries, cardIndex) : null),
  };
}
