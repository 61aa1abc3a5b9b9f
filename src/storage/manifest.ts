import { z } from 'zod';

const fileEntrySchema = z.strictObject({ fileName: z.string(), sizeBytes: z.int() });

export const manifestSchema = z.strictObject({
  formatVersion: z.int(),
  generation: z.int(),
  /** Keyed by table name. */
  tables: z.record(z.string(), fileEntrySchema),
  /** Keyed by month. */
  partitions: z.record(z.string(), fileEntrySchema),
});

export type FileEntry = z.infer<typeof fileEntrySchema>;

/** Lists the files that make up one generation of the store. */
export type Manifest = z.infer<typeof manifestSchema>;

export const FIRST_GENERATION = 1;

/** Matches a store file name and captures its generation: `accounts.12.json`. */
const GENERATION_PATTERN = /\.(\d+)\.json$/;

export function getFileName(baseName: string, generation: number): string {
  return `${baseName}.${generation}.json`;
}

export function getManifestFileName(generation: number): string {
  return getFileName('manifest', generation);
}

/** Lists the distinct generations that `fileNames` belong to, newest first. */
export function listGenerations(fileNames: readonly string[]): number[] {
  const generations = fileNames.flatMap((fileName) => GENERATION_PATTERN.exec(fileName)?.[1] ?? []);
  return [...new Set(generations)].map(Number).sort((left, right) => right - left);
}

export function listManifestFileNames({ generation, tables, partitions }: Manifest): string[] {
  const entries = [...Object.values(tables), ...Object.values(partitions)];
  return [getManifestFileName(generation), ...entries.map(({ fileName }) => fileName)];
}
