import { Decimal, toDecimalString } from '@/utils/money';
import { toThousandths } from '../../balanceChain';
import type { MappedTable } from '../mapping/chooseMapping';
import { ZERO_AMOUNT, type MoneyReader } from '../rows/createMoneyReader';
import type { CsvEntry } from '../rows/readEntries';
import { findEntryChain } from './entryChain';

/**
 * Adds the fee to each entry's amount where the balance, else the layout, shows that it is on top.
 * `isAssumed` is true when the only fees are on rows that the balance cannot check.
 */
export function applyFees(
  entries: readonly CsvEntry[],
  { mapping, layout }: MappedTable,
  moneyReader: MoneyReader,
): { isAssumed: boolean } {
  const fees =
    mapping.feeIndex === undefined ? [] : entries.map(({ row }) => moneyReader.readFee(row));
  if (fees.every((fee) => fee === ZERO_AMOUNT)) {
    return { isAssumed: false };
  }
  const chain = findEntryChain(entries);
  const chainWithFees = findEntryChain(entries, fees.map(toThousandths));
  const repairedBreakCount = (chain?.breakCount ?? 0) - (chainWithFees?.breakCount ?? 0);
  if (repairedBreakCount > 0 || (repairedBreakCount === 0 && layout?.hasSeparateFee)) {
    entries.forEach((entry, index) => {
      const fee = fees[index] ?? ZERO_AMOUNT;
      if (fee !== ZERO_AMOUNT) {
        entry.amount = toDecimalString(new Decimal(entry.amount).minus(fee));
      }
    });
  }
  return { isAssumed: chain !== null && repairedBreakCount === 0 && !layout };
}
