import { parseCsvStatement } from '@/domain/statements/csv/parseCsvStatement';
import { createSections } from '@/domain/statements/import/createSections';
import { parsePdfStatement } from '@/domain/statements/pdf/parsePdfStatement';
import type { ServiceContext } from '@/types/dependencies';
import type { ParsedStatement } from '@/types/parsedStatement';
import type { StatementSection } from '@/types/statementImport';
import { toIsoDate } from '@/utils/dates';
import type { StartStep } from './importProgress';
import type { ImportDraft } from './importReview';

export interface ParsedDraft {
  draft: ImportDraft;
  statement: ParsedStatement;
  sections: StatementSection[];
}

export async function parseDraft(
  { locale, clock }: Pick<ServiceContext, 'locale' | 'clock'>,
  draft: ImportDraft,
  startStep: StartStep,
): Promise<ParsedDraft> {
  const { fileName, source, bankProfile, overrides } = draft;
  const { format, content } = source;
  const checkpoint = startStep('parsing', format === 'csv' ? content.rowCount : undefined);
  const today = toIsoDate(clock.getCurrentTime());
  const options = { bankProfile, overrides, locale, today, checkpoint };
  const statement = await (format === 'csv'
    ? parseCsvStatement(content, options)
    : parsePdfStatement(content, options));
  const rowCount = statement.accounts.reduce((count, { rows }) => count + rows.length, 0);
  const origin = { fileName, format, layoutKey: content.layoutKey, bankProfile };
  const sections = await createSections(statement.accounts, origin, () => checkpoint(rowCount));
  return { draft, statement, sections };
}
