import once from 'lodash/once';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { AccountType } from '@/types/accounts';
import type { ParsedAccount, SkippedRow } from '@/types/parsedStatement';
import type { DecimalString } from '@/types/primitives';
import { negateAmount } from '@/utils/money';
import { fromThousandths, toThousandths } from '../../balanceChain';
import { classifyWording } from '../../values/wording';
import { joinTexts } from '../geometry';
import type { CandidateRow, DatedRow, StatementPart } from '../types';
import { chooseReading, type CheckedReading } from './chooseReading';
import { isReadingConfirmed, resemblesCard } from './confirmReading';
import { demoteExampleTables } from './demoteExampleTables';
import { identifyAccount } from './identifyAccount';
import type { Calendar } from './readCalendar';

export interface AccountResult {
  /** Null when every row is skipped. */
  account: ParsedAccount | null;
  skippedRows: SkippedRow[];
  isUnverified: boolean;
}

function skipRows(rows: readonly CandidateRow[], reason: SkippedRow['reason']): SkippedRow[] {
  return rows
    .filter(({ confidence }) => confidence !== 'unlikely')
    .map(({ lines }) => ({ reason, text: joinTexts(lines) }));
}

/** Recognizes a card that no text names, by a repayment marked as the exception among purchases. */
function hasCardRows(rows: readonly CandidateRow[]): boolean {
  const markedRows = rows.filter(({ amount }) => amount.sign === '-' || amount.marker === 'credit');
  return (
    markedRows.length * 2 < rows.length &&
    markedRows.some(({ description }) => classifyWording(description) === 'cardRepayment')
  );
}

/** A dropped table that only repeats other rows, such as a cheque summary, hides nothing. */
function listDroppedRows(allRows: readonly DatedRow[], keptRows: readonly DatedRow[]): DatedRow[] {
  const getKey = ({ date, size, balance }: DatedRow): string =>
    `${date} ${size} ${balance?.magnitude}`;
  const keptRowSet = new Set(keptRows);
  const getKeptKeys = once(
    () => new Set(keptRows.flatMap((row) => [getKey(row), getKey({ ...row, balance: null })])),
  );
  return allRows.filter(
    (row) =>
      row.confidence === 'certain' && !keptRowSet.has(row) && !getKeptKeys().has(getKey(row)),
  );
}

function toAmountText({ size, amount }: DatedRow, signedSize: number): DecimalString {
  if (Math.abs(signedSize) !== size) {
    return fromThousandths(signedSize);
  }
  return signedSize < 0 ? negateAmount(amount.magnitude) : amount.magnitude;
}

function toFigures(
  reading: CheckedReading,
): Pick<ParsedAccount, 'rows' | 'openingBalance' | 'closingBalance' | 'reconciliation'> {
  const { amounts, opening, closing, difference, evidence } = reading;
  const rows = reading.rows
    .map((row, index) => ({
      date: row.date,
      description: row.description,
      amount: toAmountText(row, amounts[index] ?? 0),
    }))
    .filter(({ amount }) => amount !== '0.00');
  return {
    rows: sortBy(reading.isReversed ? rows.reverse() : rows, 'date'),
    openingBalance: opening === null ? null : fromThousandths(opening),
    closingBalance: closing === null ? null : fromThousandths(closing),
    reconciliation: difference
      ? { status: 'mismatched', difference: fromThousandths(difference) }
      : { status: evidence ? 'matched' : 'unavailable' },
  };
}

/** The direction of the balance outranks the text, which may advertise a card or name none. */
function correctAccountType(
  statedType: AccountType | null,
  { balanceSign, closing, evidence }: CheckedReading,
): AccountType | null {
  if (balanceSign === -1) {
    return statedType ?? 'credit_card';
  }
  return statedType === 'credit_card' && evidence && closing !== null && closing > 0
    ? null
    : statedType;
}

/** `followsCard` is true after a card's account, where an account with no stated type is a card. */
export async function readAccount(
  part: StatementPart,
  calendar: Calendar,
  followsCard: boolean,
  yieldThread: () => Promise<void>,
): Promise<AccountResult> {
  const [pendingRows, bookedRows] = partition(part.rows, 'isPending');
  const datedRows = bookedRows.flatMap((row) => {
    const date = calendar.readDate(row);
    return date ? { ...row, date, size: toThousandths(row.amount.magnitude) } : [];
  });
  const rows = calendar.period ? demoteExampleTables(datedRows, calendar.period) : datedRows;
  const undatedRows = bookedRows.filter((row) => !calendar.readDate(row));
  const skippedRows = [...skipRows(pendingRows, 'pending'), ...skipRows(undatedRows, 'unreadable')];
  if (rows.every(({ confidence }) => confidence === 'unlikely')) {
    return { account: null, skippedRows, isUnverified: false };
  }

  const identity = identifyAccount(part);
  const accountType =
    identity.accountType ?? (followsCard || hasCardRows(rows) ? 'credit_card' : null);
  const isDebt = accountType === 'credit_card' || accountType === 'loan';
  await yieldThread();
  const reading = await chooseReading(rows, part.figures, isDebt, yieldThread);
  // Swapped debit and credit columns reconcile in the same way as a card that no text names.
  const isDirectionAssumed =
    (!isDebt && reading.balanceSign === -1) || (accountType === null && resemblesCard(reading));
  return {
    account: {
      ...identity,
      accountType: correctAccountType(accountType, reading),
      printedPeriod: calendar.period,
      isNewestFirst: reading.isReversed,
      ...toFigures(reading),
    },
    skippedRows: [...skippedRows, ...skipRows(listDroppedRows(rows, reading.rows), 'unreadable')],
    isUnverified:
      calendar.isYearAssumed ||
      isDirectionAssumed ||
      (!reading.difference && !isReadingConfirmed(reading, part)),
  };
}
