import type { AccountType } from '@/types/accounts';
import type { ParsedAccount, StatementRow } from '@/types/parsedStatement';
import type { Checkpoint, DateRange } from '@/types/primitives';
import { mapInChunks } from '@/utils/chunks';
import { countDaysBetween, sortByDate } from '@/utils/dates';
import { isNegativeAmount } from '@/utils/money';
import { isNewestFirst } from '../../balanceChain';
import type { MappedTable } from '../mapping/chooseMapping';
import { ZERO_AMOUNT } from '../rows/createMoneyReader';
import { createRowDescriber } from '../rows/createRowDescriber';
import type { CsvEntry } from '../rows/readEntries';
import { findEntryChain } from './entryChain';
import { identifyAccount } from './identifyAccount';
import type { PrintedFigures } from './printedFigures';
import { reconcileEntries } from './reconcileEntries';

/** What is known about the file that an account's entries come from. */
interface FileFacts {
  mappedTable: MappedTable;
  accountType: AccountType | null;
  isInverted: boolean;
  printedPeriod: DateRange | null;
  printedFigures: PrintedFigures;
}

/** How far a row can lie outside the printed period, and a current balance after its end. */
const PERIOD_TOLERANCE_DAYS = 10;

/** Returns null when every amount is zero. The signs and fees of `entries` must be final. */
export async function buildAccount(
  entries: readonly CsvEntry[],
  { mappedTable, accountType, isInverted, printedPeriod, printedFigures }: FileFacts,
  checkpoint: Checkpoint,
): Promise<ParsedAccount | null> {
  const chain = findEntryChain(entries);
  await checkpoint(0);
  const nonZeroEntries = entries.filter(({ amount }) => amount !== ZERO_AMOUNT);
  const isReversed = chain?.isReversed ?? isNewestFirst(entries);
  const describeRow = createRowDescriber(mappedTable);
  const rows = await mapInChunks(
    sortByDate(isReversed ? nonZeroEntries.reverse() : nonZeroEntries),
    ({ row, date, amount, continuationText }): StatementRow => {
      const { description, payee, typeLabel } = describeRow(
        row,
        !isNegativeAmount(amount),
        continuationText,
      );
      return { date, description, amount, payee, typeLabel };
    },
    checkpoint,
  );
  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  if (!firstRow || !lastRow) {
    return null;
  }

  const coversRows =
    printedPeriod !== null &&
    countDaysBetween(firstRow.date, printedPeriod.start) <= PERIOD_TOLERANCE_DAYS &&
    countDaysBetween(printedPeriod.end, lastRow.date) <= PERIOD_TOLERANCE_DAYS;
  const endDate = coversRows ? printedPeriod.end : lastRow.date;
  const isCurrentBalanceLater =
    countDaysBetween(endDate, printedFigures.current?.date ?? endDate) > PERIOD_TOLERANCE_DAYS;
  const figures = isCurrentBalanceLater ? { ...printedFigures, current: null } : printedFigures;
  const identity = identifyAccount(entries, mappedTable, accountType);
  const { amountIndex, indicatorIndex } = mappedTable.mapping;
  const hasNegativePurchases =
    !isInverted && amountIndex !== undefined && indicatorIndex === undefined;
  return {
    ...identity,
    ...reconcileEntries(
      entries,
      chain,
      figures,
      identity.accountType === 'credit_card' && !hasNegativePurchases,
    ),
    printedPeriod: coversRows ? printedPeriod : null,
    rows,
    isNewestFirst: isReversed,
  };
}
