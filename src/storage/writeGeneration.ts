import partition from 'lodash/partition';
import type { FileSystem } from '@/types/files';
import type { Snapshot } from '@/types/store';
import { createYieldingCheckpoint } from '@/utils/createYieldingCheckpoint';
import { toAsciiJson } from '@/utils/toAsciiJson';
import {
  FIRST_GENERATION,
  getFileName,
  getManifestFileName,
  listManifestFileNames,
  type FileEntry,
  type Manifest,
} from './manifest';
import type { Generation } from './readGeneration';
import { FORMAT_VERSION, TABLE_NAMES } from './tables';

const TEMPORARY_MANIFEST_NAME = 'manifest.tmp';

/** Deletes manifests first, so no remaining manifest lists a name that the next write reuses. */
async function deleteUnlistedFiles(
  fileSystem: FileSystem,
  manifest: Manifest | null,
): Promise<void> {
  const listedNames = new Set(manifest ? listManifestFileNames(manifest) : []);
  const unlistedNames = (await fileSystem.listFileNames()).filter((name) => !listedNames.has(name));
  for (const fileName of partition(unlistedNames, (name) => name.startsWith('manifest.')).flat()) {
    await fileSystem.deleteFile(fileName);
  }
}

/**
 * Writes what differs between `previous.snapshot` and `snapshot` under new file names. The final
 * rename commits them together. The files of `previous` stay, because nothing calls fsync.
 */
export async function writeGeneration(
  fileSystem: FileSystem,
  previous: Generation,
  snapshot: Snapshot,
): Promise<Generation> {
  const generation = previous.manifest ? previous.manifest.generation + 1 : FIRST_GENERATION;
  const manifest: Manifest = {
    formatVersion: FORMAT_VERSION,
    generation,
    tables: {},
    partitions: {},
  };

  // The device's writes are synchronous, so awaiting them does not yield the thread.
  const checkpoint = createYieldingCheckpoint();

  async function writeEntry(baseName: string, value: unknown): Promise<FileEntry> {
    const fileName = getFileName(baseName, generation);
    const contents = toAsciiJson(value);
    await fileSystem.writeFile(fileName, contents);
    await checkpoint(0);
    return { fileName, sizeBytes: contents.length };
  }

  await deleteUnlistedFiles(fileSystem, previous.manifest);
  for (const name of TABLE_NAMES) {
    const entry = previous.manifest?.tables[name];
    const isUnchanged = snapshot[name] === previous.snapshot[name];
    manifest.tables[name] = entry && isUnchanged ? entry : await writeEntry(name, snapshot[name]);
  }
  for (const [month, rows] of Object.entries(snapshot.transactionsByMonth)) {
    const entry = previous.manifest?.partitions[month];
    const isUnchanged = rows === previous.snapshot.transactionsByMonth[month];
    manifest.partitions[month] =
      entry && isUnchanged ? entry : await writeEntry(`transactions-${month}`, rows);
  }
  await fileSystem.writeFile(TEMPORARY_MANIFEST_NAME, toAsciiJson(manifest));
  await fileSystem.renameFile(TEMPORARY_MANIFEST_NAME, getManifestFileName(generation));
  return { manifest, snapshot };
}
