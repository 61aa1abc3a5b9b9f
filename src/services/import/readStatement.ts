import findLast from 'lodash/findLast';
import { MAX_FILE_SIZE_BYTES } from '@/constants/importLimits';
import { detectCsvBank } from '@/domain/statements/banks/detectCsvBank';
import { detectPdfBank } from '@/domain/statements/banks/detectPdfBank';
import { readCsvTable } from '@/domain/statements/csv/readCsvTable';
import { readPdfLayout } from '@/domain/statements/pdf/readPdfLayout';
import { isPasswordError, StatementImportError } from '@/domain/statements/StatementImportError';
import type { StatementFormat } from '@/types/accounts';
import type { BankProfile } from '@/types/banks';
import type { ServiceContext } from '@/types/dependencies';
import type { PickedFile } from '@/types/files';
import type { Checkpoint } from '@/types/primitives';
import { createStepStarter, type ProgressOptions, type StartStep } from './importProgress';
import type { ImportDraft, StatementSource } from './importReview';

type ReadContext = Pick<ServiceContext, 'store' | 'extractPdfText' | 'bankProfiles' | 'locale'>;

export interface ReadOptions extends ProgressOptions {
  password?: string;
}

const FORMATS: readonly StatementFormat[] = ['csv', 'pdf'];

/** Never rejects: the next launch deletes a cached copy that could not be deleted now. */
export async function releaseFiles(files: readonly PickedFile[]): Promise<void> {
  await Promise.allSettled(files.map((file) => file.release()));
}

function getFormat({ name }: PickedFile): StatementFormat {
  const format = FORMATS.find((extension) => name.toLowerCase().endsWith(`.${extension}`));
  if (!format) {
    throw new StatementImportError('unsupported-type');
  }
  return format;
}

function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new StatementImportError('file-too-large');
  }
}

async function readFileBytes(file: PickedFile): Promise<Uint8Array> {
  checkFileSize(file.sizeBytes);
  const bytes = await file.readBytes().catch((cause: unknown) => {
    throw new StatementImportError('unreadable-file', { cause });
  });
  // A provider may report a size of zero for a file that it has yet to download.
  checkFileSize(bytes.length);
  if (bytes.length === 0) {
    throw new StatementImportError('empty-file');
  }
  return bytes;
}

async function readSource(
  { extractPdfText }: ReadContext,
  file: PickedFile,
  password: string | undefined,
  startStep: StartStep,
): Promise<StatementSource> {
  const checkpoint = startStep('reading');
  const format = getFormat(file);
  const bytes = await readFileBytes(file);
  if (format === 'csv') {
    return { format, content: await readCsvTable(bytes, checkpoint) };
  }
  let pageCheckpoint: Checkpoint | undefined;
  const text = await extractPdfText(bytes, {
    password,
    onPageExtracted: async (pageNumber, pageCount) => {
      pageCheckpoint ??= startStep('reading', pageCount);
      await pageCheckpoint(pageNumber);
    },
  });
  return { format, content: await readPdfLayout(text, startStep('detecting')) };
}

/** Files of one layout need one profile: it decides the descriptions, and so the rows' hashes. */
function findPreviousBank(
  { store, bankProfiles }: ReadContext,
  layoutKey: string,
): BankProfile | null {
  const statement = findLast(store.getSnapshot().statements, { layoutKey });
  return bankProfiles.find(({ bankId }) => bankId === statement?.bankId) ?? null;
}

function detectBank(
  context: ReadContext,
  { format, content }: StatementSource,
): BankProfile | null {
  const { bankProfiles, locale } = context;
  if (format === 'pdf') {
    return detectPdfBank(content, bankProfiles, locale.regionCode);
  }
  return (
    detectCsvBank(content, bankProfiles, locale.regionCode) ??
    findPreviousBank(context, content.layoutKey)
  );
}

/** Reads `file` and detects its bank. Releases `file`, unless it needs another `password`. */
export async function readStatement(
  context: ReadContext,
  file: PickedFile,
  options: ReadOptions = {},
): Promise<ImportDraft> {
  const startStep = createStepStarter(options);
  const source = await readSource(context, file, options.password, startStep).catch(
    async (error: unknown) => {
      await releaseFiles(isPasswordError(error) ? [] : [file]);
      throw error;
    },
  );
  await releaseFiles([file]);
  const checkpoint = startStep('detecting');
  await checkpoint(0);
  const savedLayout = context.store
    .getSnapshot()
    .savedLayouts.find(({ layoutKey }) => layoutKey === source.content.layoutKey);
  return {
    fileName: file.name,
    source,
    bankProfile: detectBank(context, source),
    overrides: savedLayout?.overrides ?? {},
    accountsBySectionIndex: new Map(),
    forcedHashes: new Set(),
    modelCategories: [],
  };
}
