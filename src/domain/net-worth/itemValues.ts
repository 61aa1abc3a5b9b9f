import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import { convertToHome } from '@/domain/currency/convertToHome';
import type { RateTables } from '@/domain/currency/homeRates';
import type { AssetItem, ItemFields, ItemValue } from '@/types/netWorth';
import type { DecimalString, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { getCurrency } from '@/utils/currencies';
import { negateAmount, type Decimal } from '@/utils/money';
import { findRecord } from '@/utils/records';

type ValueTables = Pick<Snapshot, 'accounts' | 'statements' | 'valuePoints'>;

export type NetWorthTables = ValueTables & RateTables & Pick<Snapshot, 'assetItems'>;

/** Sorts `values` by date. Of two values with the same date, the later element is kept. */
function keepLastPerDate(values: readonly ItemValue[]): ItemValue[] {
  const valuesByDate = new Map(values.map((value) => [value.date, value]));
  return sortBy([...valuesByDate.values()], ({ date }) => date);
}

/** Lists the closing balances of the linked account, oldest first. */
export function listStatementValues(
  { accounts, statements }: Pick<Snapshot, 'accounts' | 'statements'>,
  { linkedAccountId, currency, isDebt }: ItemFields,
): ItemValue[] {
  if (linkedAccountId === null || findRecord(accounts, linkedAccountId)?.currency !== currency) {
    return [];
  }
  const values = statements.flatMap(({ accountId, periodEnd, closingBalance }) =>
    accountId === linkedAccountId && closingBalance !== null
      ? {
          date: periodEnd,
          value: isDebt ? negateAmount(closingBalance) : closingBalance,
          valuePointId: null,
        }
      : [],
  );
  return keepLastPerDate(values);
}

/** Lists one value per date, oldest first. An entered value overrides a statement's balance. */
export function listItemValues(
  tables: ValueTables,
  item: ItemFields & { id?: string },
): ItemValue[] {
  const enteredValues = tables.valuePoints
    .filter(({ itemId }) => itemId === item.id)
    .map(({ id, date, value }) => ({ date, value, valuePointId: id }));
  return keepLastPerDate([...listStatementValues(tables, item), ...enteredValues]);
}

/** Returns the latest of the sorted `values` that is dated `date` or earlier. */
export function findValueAsOf(values: readonly ItemValue[], date: IsoDate): ItemValue | undefined {
  return findLast(values, (value) => value.date <= date);
}

/**
 * Returns what `value` adds to net worth: negative for a debt, and null without a rate. It is
 * rounded to the home currency's minor units, so the rows on screen add up to the total.
 */
export function calculateContribution(
  tables: RateTables,
  item: AssetItem,
  value: DecimalString,
): Decimal | null {
  const { minorUnits } = getCurrency(tables.settings.homeCurrency);
  const signedValue = item.isDebt ? negateAmount(value) : value;
  return convertToHome(tables, signedValue, item.currency)?.toDecimalPlaces(minorUnits) ?? null;
}
