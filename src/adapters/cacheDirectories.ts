import { Directory, Paths, type File } from 'expo-file-system';

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** The iOS picker puts its own copy in `tmp/<bundle ID>-Inbox`, besides the one in the cache. */
export function deletePickerInboxCopies(): void {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  const entries = temporaryDirectory.exists ? temporaryDirectory.list() : [];
  for (const entry of entries) {
    if (entry instanceof Directory && entry.name.endsWith('-Inbox')) {
      entry.list().forEach(deleteIfExists);
    }
  }
}

/** The rest of the cache holds fonts and system files, some of which the app cannot delete. */
export function clearCacheDirectories(): void {
  deleteIfExists(new Directory(Paths.cache, 'DocumentPicker'));
  deleteIfExists(getExportDirectory());
  deletePickerInboxCopies();
}
