import { truncateCsvTable } from '@/domain/statements/csv/readCsvTable';
import { listPreviewRows } from '@/domain/statements/import/listPreviewRows';
import type { ParsedStatement, ParseOverrides } from '@/types/parsedStatement';
import type { PreviewRow } from '@/types/statementImport';
import type { ImportDraft, StatementSource } from './importReview';
import { prepareReview, type ReviewContext } from './reviewStatement';

/** Parses in a fraction of a second, so the preview follows each tap. */
const SAMPLE_ROW_COUNT = 1000;

export interface DraftPreview {
  overrides: ParseOverrides;
  statement: ParsedStatement;
  rows: PreviewRow[];
}

function sampleSource(source: StatementSource): StatementSource {
  return source.format === 'csv'
    ? { ...source, content: truncateCsvTable(source.content, SAMPLE_ROW_COUNT) }
    : source;
}

/** Shows how the start of the file reads with `draft.overrides`. */
export async function previewDraft(
  context: ReviewContext,
  draft: ImportDraft,
  signal: AbortSignal,
): Promise<DraftPreview> {
  const sample = { ...draft, source: sampleSource(draft.source) };
  const { statement, plans, categorizeRow } = await prepareReview(context, sample, { signal });
  const rows = plans.flatMap((plan) => listPreviewRows(plan, categorizeRow));
  return { overrides: draft.overrides, statement, rows };
}
