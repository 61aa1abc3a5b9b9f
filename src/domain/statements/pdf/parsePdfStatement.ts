import compact from 'lodash/compact';
import type {
  ParsedStatement,
  ParseOptions,
  SkippedRow,
  StatementWarning,
} from '@/types/parsedStatement';
import type { DateOrder } from '@/types/primitives';
import { flipAccountSigns } from '../flipAccountSigns';
import { StatementImportError } from '../StatementImportError';
import { listDateLines } from './accounts/findReferenceDates';
import { mergeAccounts } from './accounts/mergeAccounts';
import { readAccount, type AccountResult } from './accounts/readAccount';
import { chooseDateOrder, readCalendar } from './accounts/readCalendar';
import { splitAccounts } from './accounts/splitAccounts';
import type { PdfLayout } from './readPdfLayout';
import type { StatementPart } from './types';

function isMatched({ account }: AccountResult): boolean {
  return account?.reconciliation.status === 'matched';
}

/** Reads each account, unless the split was false and only the whole file reconciles. */
async function readAccounts(
  layout: PdfLayout,
  order: DateOrder,
  { today, checkpoint }: ParseOptions,
): Promise<AccountResult[]> {
  const dateLines = listDateLines(layout);
  const readPart = (part: StatementPart, followsCard = false): Promise<AccountResult> =>
    readAccount(part, readCalendar(part, dateLines, order, today), followsCard, () =>
      checkpoint(layout.rows.length),
    );
  const results: AccountResult[] = [];
  for (const part of splitAccounts(layout)) {
    results.push(await readPart(part, results.at(-1)?.account?.accountType === 'credit_card'));
  }
  const currencies = new Set(results.flatMap(({ account }) => account?.currency ?? []));
  if (results.length < 2 || results.every(isMatched) || currencies.size > 1) {
    return results;
  }
  const wholeResult = await readPart(layout);
  return isMatched(wholeResult) && wholeResult.skippedRows.length === 0 ? [wholeResult] : results;
}

/** Decides the dates, accounts and signs of the rows in `layout`, and reconciles them. */
export async function parsePdfStatement(
  layout: PdfLayout,
  options: ParseOptions,
): Promise<ParsedStatement> {
  const { order, isAmbiguous, dateReading } = chooseDateOrder(layout, options);
  const results = await readAccounts(layout, order, options);
  const accounts = mergeAccounts(results.flatMap(({ account }) => account ?? []));

  const unreadableLines = results.every(isMatched) ? [] : layout.unreadableLines;
  const skippedRows = [
    ...results.flatMap((result) => result.skippedRows),
    ...unreadableLines.map(({ text }): SkippedRow => ({ reason: 'unreadable', text })),
  ];
  if (accounts.length === 0) {
    const hasPendingRows = skippedRows.some(({ reason }) => reason === 'pending');
    throw new StatementImportError(hasPendingRows ? 'only-pending-rows' : 'no-rows');
  }

  return {
    accounts: options.overrides.flipSigns ? accounts.map(flipAccountSigns) : accounts,
    skippedRows,
    warnings: compact<StatementWarning>([
      accounts.some(({ reconciliation }) => reconciliation.status === 'mismatched') &&
        'balance-mismatch',
      skippedRows.some(({ reason }) => reason === 'unreadable') && 'unreadable-rows',
      isAmbiguous && 'ambiguous-date-order',
      results.some(({ isUnverified }) => isUnverified) && 'unverified',
    ]),
    dateReading,
    columnMapping: null,
  };
}
