import type { Categorizer } from '@/domain/statements/import/Categorizer';
import type { PreviewRow, SectionPlan } from '@/types/statementImport';

const PREVIEW_ROW_COUNT = 20;

/** Lists the first rows of the file, in the file's own order. */
export function listPreviewRows(
  { section, account, exactDuplicates, likelyDuplicates, forcedHashes }: SectionPlan,
  categorizeRow: Categorizer,
): PreviewRow[] {
  const rows = section.isNewestFirst
    ? section.rows.slice(-PREVIEW_ROW_COUNT).reverse()
    : section.rows.slice(0, PREVIEW_ROW_COUNT);
  const rowSet = new Set(rows);
  const duplicates = exactDuplicates
    .concat(likelyDuplicates)
    .filter(({ row }) => rowSet.has(row) && !forcedHashes.has(row.hash));
  return rows.map((row) => {
    const duplicate = duplicates.find((candidate) => candidate.row === row);
    const { merchant, categoryId } = duplicate?.transaction ?? categorizeRow(row, account.type);
    const { date, amount } = row;
    const isDuplicate = duplicate !== undefined;
    return { date, amount, currency: account.currency, merchant, categoryId, isDuplicate };
  });
}
