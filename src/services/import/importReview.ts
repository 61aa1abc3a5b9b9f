import type { Categorizer } from '@/domain/statements/import/Categorizer';
import type { CsvTable } from '@/domain/statements/csv/readCsvTable';
import type { PdfLayout } from '@/domain/statements/pdf/readPdfLayout';
import type { Account } from '@/types/accounts';
import type { BankProfile } from '@/types/banks';
import type { ModelCategory } from '@/types/categories';
import type { ParsedStatement, ParseOverrides } from '@/types/parsedStatement';
import type { SectionPlan } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';

export type StatementSource =
  { format: 'csv'; content: CsvTable } | { format: 'pdf'; content: PdfLayout };

/** What the user, or the language model, can change before the import is confirmed. */
export interface ImportChoices {
  bankProfile: BankProfile | null;
  overrides: ParseOverrides;
  /** A section with no entry gets its default account. */
  accountsBySectionIndex: ReadonlyMap<number, Account>;
  /** Hashes of the likely duplicates to import anyway. */
  forcedHashes: ReadonlySet<string>;
  modelCategories: readonly ModelCategory[];
}

/** A file that has been read. It can be parsed again without the picked file. */
export interface ImportDraft extends ImportChoices {
  fileName: string;
  source: StatementSource;
}

export interface ImportReview {
  draft: ImportDraft;
  statement: ParsedStatement;
  /** One for each account in the file. */
  plans: SectionPlan[];
  /** The snapshot that `plans` and `categorizeRow` were computed from. */
  snapshot: Snapshot;
  categorizeRow: Categorizer;
}

/** Returns the change that sends the rows of `plan` to `account`. */
export function chooseAccount(
  { draft, plans }: ImportReview,
  plan: SectionPlan,
  account: Account,
): Partial<ImportChoices> {
  const accounts = new Map(draft.accountsBySectionIndex);
  return { accountsBySectionIndex: accounts.set(plans.indexOf(plan), account) };
}
