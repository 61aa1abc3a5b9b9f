import { z } from 'zod';
import type { FileSystem } from '@/types/files';
import type { Snapshot } from '@/types/store';
import type { TransactionsByMonth } from '@/types/transactions';
import {
  FIRST_GENERATION,
  getManifestFileName,
  listGenerations,
  listManifestFileNames,
  manifestSchema,
  type FileEntry,
  type Manifest,
} from './manifest';
import { StoreError } from './StoreError';
import { FORMAT_VERSION, INITIAL_SNAPSHOT, tablesSchema } from './tables';

export interface Generation {
  /** Null until the first commit. */
  manifest: Manifest | null;
  snapshot: Snapshot;
}

/** A missing, truncated or garbled file, which a power loss during a commit can leave. */
class DamagedFileError extends Error {}

const versionSchema = z.object({ formatVersion: z.int() });

function parseJson(contents: string, fileName: string): unknown {
  try {
    return JSON.parse(contents);
  } catch {
    // The SyntaxError quotes the file's contents, so it is not attached as the cause.
    throw new DamagedFileError(`File "${fileName}" is not valid JSON`);
  }
}

async function readManifest(fileSystem: FileSystem, generation: number): Promise<Manifest> {
  const fileName = getManifestFileName(generation);
  const json = parseJson(await fileSystem.readFile(fileName), fileName);
  if (versionSchema.parse(json).formatVersion > FORMAT_VERSION) {
    throw new StoreError('newer-format');
  }
  return manifestSchema.parse(json);
}

async function readTableFiles(
  fileSystem: FileSystem,
  entries: Record<string, FileEntry>,
): Promise<Record<string, unknown>> {
  const pairs = Object.entries(entries).map(async ([key, { fileName, sizeBytes }]) => {
    const contents = await fileSystem.readFile(fileName);
    if (contents.length !== sizeBytes) {
      throw new DamagedFileError(
        `File "${fileName}" has size ${contents.length}, expected ${sizeBytes}`,
      );
    }
    return [key, parseJson(contents, fileName)] as const;
  });
  return Object.fromEntries(await Promise.all(pairs));
}

async function readGeneration(
  fileSystem: FileSystem,
  generation: number,
  existingFileNames: ReadonlySet<string>,
): Promise<Generation> {
  const manifest = await readManifest(fileSystem, generation);
  const missingName = listManifestFileNames(manifest).find((name) => !existingFileNames.has(name));
  if (missingName) {
    throw new DamagedFileError(`File "${missingName}" does not exist`);
  }
  const tables = tablesSchema.parse(await readTableFiles(fileSystem, manifest.tables));
  // Schema validation of every transaction would add seconds to each launch.
  const partitions = (await readTableFiles(fileSystem, manifest.partitions)) as TransactionsByMonth;
  return { manifest, snapshot: { ...tables, transactionsByMonth: partitions } };
}

/**
 * Reads the newest generation whose files are intact. An I/O error may be transient, so it rejects
 * instead of selecting an older generation, which would discard the last commit.
 */
export async function readLatestGeneration(fileSystem: FileSystem): Promise<Generation> {
  const fileNames = await fileSystem.listFileNames();
  const existingFileNames = new Set(fileNames);
  const generations = listGenerations(fileNames);
  const committedGenerations = generations.filter((generation) =>
    existingFileNames.has(getManifestFileName(generation)),
  );
  const isNewStore =
    committedGenerations.length === 0 &&
    generations.every((generation) => generation === FIRST_GENERATION);
  if (isNewStore) {
    return { manifest: null, snapshot: INITIAL_SNAPSHOT };
  }

  const errors: DamagedFileError[] = [];
  for (const generation of committedGenerations) {
    try {
      return await readGeneration(fileSystem, generation, existingFileNames);
    } catch (error) {
      if (!(error instanceof DamagedFileError)) {
        throw error;
      }
      errors.push(error);
    }
  }
  throw new StoreError('unreadable', { cause: errors });
}
