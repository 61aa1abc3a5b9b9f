import { MAX_FILE_SIZE_BYTES, MAX_PAGE_COUNT, MAX_ROW_COUNT } from '@/constants/importLimits';
import type { StatementImportErrorCode } from '@/domain/statements/StatementImportError';
import type { IconName } from '@/types/icons';
import { formatCount } from '@/utils/text';

interface ErrorWording {
  icon: IconName;
  title: string;
  /** Names the cause and the next step. */
  message: string;
}

const MAX_FILE_SIZE_MEGABYTES = MAX_FILE_SIZE_BYTES / 1024 / 1024;
const SHORTER_PERIOD_ADVICE = 'Export a shorter period from your bank, then import each part.';

export const IMPORT_ERROR_WORDING: Record<StatementImportErrorCode | 'unexpected', ErrorWording> = {
  'unsupported-type': {
    icon: 'document-outline',
    title: "This isn't a PDF or CSV",
    message: 'Only .pdf and .csv files can be read. Export one of those from your bank.',
  },
  'file-too-large': {
    icon: 'expand-outline',
    title: 'This file is too large',
    message: `The limit is ${MAX_FILE_SIZE_MEGABYTES} MB. ${SHORTER_PERIOD_ADVICE}`,
  },
  'too-many-rows': {
    icon: 'list-outline',
    title: 'This file has too many rows',
    message: `The limit is ${formatCount(MAX_ROW_COUNT, 'row')}. ${SHORTER_PERIOD_ADVICE}`,
  },
  'too-many-pages': {
    icon: 'documents-outline',
    title: 'This PDF has too many pages',
    message: `The limit is ${formatCount(MAX_PAGE_COUNT, 'page')}. ${SHORTER_PERIOD_ADVICE}`,
  },
  'empty-file': {
    icon: 'document-outline',
    title: 'This file is empty',
    message: 'The download may not have finished. Export the statement from your bank again.',
  },
  'unreadable-file': {
    icon: 'cloud-offline-outline',
    title: "This file couldn't be opened",
    message:
      'It may have moved, or still be downloading. Save it to this phone, then pick it again.',
  },
  'corrupt-file': {
    icon: 'bandage-outline',
    title: 'This file is damaged',
    message:
      "What's inside isn't a readable PDF or CSV. Export the statement from your bank again.",
  },
  'password-required': {
    icon: 'lock-closed',
    title: 'This PDF is locked',
    message: "Your bank's email or app says what the password is. It's used once and never stored.",
  },
  'password-incorrect': {
    icon: 'lock-closed',
    title: 'This PDF is locked',
    message: "That password didn't work. Check the capitals and try again.",
  },
  'no-text': {
    icon: 'scan-outline',
    title: 'This looks like a scan',
    message: 'This PDF has no readable text; export CSV from your bank instead.',
  },
  'no-rows': {
    icon: 'search-outline',
    title: 'No transactions found',
    message:
      'This file has no rows with a date and an amount. Export a period with some activity, as CSV if you can.',
  },
  'only-pending-rows': {
    icon: 'time-outline',
    title: 'Nothing has cleared yet',
    message: 'Every row is pending or declined. Export the statement again in a few days.',
  },
  'columns-not-found': {
    icon: 'grid-outline',
    title: "The columns weren't recognised",
    message: "The dates and amounts couldn't be found. Export CSV from your bank instead.",
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: "This file couldn't be read",
    message: "Its layout isn't one Pocketfold understands. Export it again, as CSV if you can.",
  },
};
