import { Decimal, toDecimalString } from '@/utils/money';
import type { MappedTable } from '../mapping/chooseMapping';
import { ZERO_AMOUNT, type MoneyReader } from '../rows/createMoneyReader';
import type { CsvEntry } from '../rows/readEntries';
import { findEntryChain, toThousandths } from './balanceChain';

/** Adds the fee to each entry's amount where the balance, else the layout, shows it is on top. */
export function applyFees(
  entries: readonly CsvEntry[],
  { mapping, layout }: MappedTable,
  moneyReader: MoneyReader,
): void {
  const fees =
    mapping.feeIndex === undefined ? [] : entries.map(({ row }) => moneyReader.readFee(row));
  if (fees.every((fee) => fee === ZERO_AMOUNT)) {
    return;
  }
  const repairedBreakCount =
    (findEntryChain(entries)?.breakCount ?? 0) -
    (findEntryChain(entries, fees.map(toThousandths))?.breakCount ?? 0);
  if (repairedBreakCount > 0 || (repairedBreakCount === 0 && layout?.hasSeparateFee)) {
    entries.forEach((entry, index) => {
      const fee = fees[index] ?? ZERO_AMOUNT;
      if (fee !== ZERO_AMOUNT) {
        entry.amount = toDecimalString(new Decimal(entry.amount).minus(fee));
      }
    });
  }
}
