import { parseCsvStatement } from '@/domain/statements/csv/parseCsvStatement';
import { createSections } from '@/domain/statements/import/createSections';
import { findSharedSymbol } from '@/domain/statements/import/sectionCurrency';
import { parsePdfStatement } from '@/domain/statements/pdf/parsePdfStatement';
import type { ServiceContext } from '@/types/dependencies';
import type { ParsedStatement } from '@/types/parsedStatement';
import type { StatementSection } from '@/types/statementImport';
import { toIsoDate } from '@/utils/dates';
import type { StartStep } from './importProgress';
import type { ImportDraft, StatementSource } from './importReview';

export interface ParsedDraft {
  draft: ImportDraft;
  statement: ParsedStatement;
  sections: StatementSection[];
}

/** Returns the headers and samples of a CSV's amount columns, or the first page of a PDF. */
function getAmountSampleText(
  { format, content }: StatementSource,
  { columnMapping }: ParsedStatement,
): string {
  if (format === 'pdf') {
    return content.pageTexts[0] ?? '';
  }
  const { amountIndex, debitIndex, creditIndex, balanceIndex } = columnMapping ?? {};
  return content.columns
    .filter((_column, index) =>
      [amountIndex, debitIndex, creditIndex, balanceIndex].includes(index),
    )
    .map(({ header, sampleValue }) => `${header} ${sampleValue}`)
    .join(' ');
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
  const sharedSymbol = findSharedSymbol(getAmountSampleText(source, statement));
  const origin = { fileName, format, layoutKey: content.layoutKey, bankProfile, sharedSymbol };
  const sections = await createSections(statement.accounts, origin, () => checkpoint(rowCount));
  return { draft, statement, sections };
}
