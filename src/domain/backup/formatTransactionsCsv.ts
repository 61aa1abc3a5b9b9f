import chunk from 'lodash/chunk';
import Papa from 'papaparse';
import { listTransactions } from '@/domain/transactions/partitions';
import type { Checkpoint } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { memoizeByValue } from '@/utils/memoize';
import { getRecord } from '@/utils/records';

const HEADER_LINE = 'Date,Account,Merchant,Description,Amount,Currency,Category,Excluded,Note';
const LINE_BREAK = '\r\n';
const ROWS_PER_CHUNK = 250;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Matches a run of control characters, such as a tab or a line break: `\r\n`. */
const CONTROL_CHARACTERS_PATTERN = /[\u0000-\u001f]+/g;

/**
 * Matches the position before a formula: `|=1+1`, `a;|@SUM(A1)`. A spreadsheet whose locale
 * separates fields with semicolons starts a new cell at each one.
 */
const FORMULA_START_PATTERN = /(^|;)(?=[\s"]*[=+\-@＝＋－＠])/g;

/** A leading apostrophe makes a spreadsheet treat the cell as text. */
function escapeFormulas(text: string): string {
  return text.replace(CONTROL_CHARACTERS_PATTERN, ' ').replace(FORMULA_START_PATTERN, "$1'");
}

/** Writes every transaction, oldest first, in its own currency. */
export async function formatTransactionsCsv(
  { transactionsByMonth, accounts, categories }: Snapshot,
  checkpoint: Checkpoint,
): Promise<string> {
  const escapeText = memoizeByValue(escapeFormulas);
  const parts = [BYTE_ORDER_MARK + HEADER_LINE];
  let rowCount = 0;
  for (const transactions of chunk(listTransactions(transactionsByMonth), ROWS_PER_CHUNK)) {
    const rows = transactions.map((transaction) => [
      transaction.date,
      escapeText(getRecord(accounts, transaction.accountId).name),
      escapeText(transaction.merchant),
      escapeText(transaction.description),
      transaction.amount,
      transaction.currency,
      escapeText(getRecord(categories, transaction.categoryId).name),
      transaction.excluded ? 'Yes' : 'No',
      escapeText(transaction.note),
    ]);
    parts.push(Papa.unparse(rows, { newline: LINE_BREAK }));
    rowCount += rows.length;
    await checkpoint(rowCount);
  }
  return parts.join(LINE_BREAK) + LINE_BREAK;
}
