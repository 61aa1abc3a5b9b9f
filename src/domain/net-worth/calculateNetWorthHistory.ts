import type { IsoDate, IsoMonth } from '@/types/primitives';
import { getMonthOfDate, getMonthRange, listMonthsBetween } from '@/utils/dates';
import { ZERO, type Decimal } from '@/utils/money';
import { calculateContribution, listItemValues, type NetWorthTables } from './itemValues';

interface NetWorthPoint {
  month: IsoMonth;
  /** The month's last day, or `today` in the current month. */
  date: IsoDate;
  total: Decimal;
}

/** Returns how much the values dated in each month moved the total. */
function calculateMonthlyDeltas(tables: NetWorthTables): Map<IsoMonth, Decimal> {
  const deltas = new Map<IsoMonth, Decimal>();
  for (const item of tables.assetItems) {
    let previousContribution = ZERO;
    for (const { date, value } of listItemValues(tables, item)) {
      const contribution = calculateContribution(tables, item, value);
      if (contribution) {
        const month = getMonthOfDate(date);
        deltas.set(month, contribution.minus(previousContribution).plus(deltas.get(month) ?? ZERO));
        previousContribution = contribution;
      }
    }
  }
  return deltas;
}

/**
 * Lists the total at each month end from the first value to `today`, oldest first. Each value is
 * carried forward until the item's next one, and converted at the current rates.
 */
export function calculateNetWorthHistory(tables: NetWorthTables, today: IsoDate): NetWorthPoint[] {
  const deltas = calculateMonthlyDeltas(tables);
  const valueMonths = [...deltas.keys()].sort();
  const [firstMonth] = valueMonths;
  const lastValueMonth = valueMonths.at(-1);
  if (!firstMonth || !lastValueMonth) {
    return [];
  }
  const currentMonth = getMonthOfDate(today);
  const lastMonth = lastValueMonth > currentMonth ? lastValueMonth : currentMonth;
  let total = ZERO;
  return listMonthsBetween(firstMonth, lastMonth).map((month) => {
    total = total.plus(deltas.get(month) ?? ZERO);
    return { month, date: month === currentMonth ? today : getMonthRange(month).end, total };
  });
}
