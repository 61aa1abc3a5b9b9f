/** The store's private directory, which has no subdirectories. */
export interface FileSystem {
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  writeFile(fileName: string, contents: string): Promise<void>;
  /** Atomic. Rejects when `targetName` exists. */
  renameFile(sourceName: string, targetName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
  /** Deletes the cached copies of picked and shared files. */
  clearCache(): Promise<void>;
}

export interface KeyValueStore {
  setItems(items: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's cached copy, never the user's original. Safe to call more than once. */
  release(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickStatements(): Promise<PickedFile[]>;
  /** Resolves to null when the user cancels. */
  pickBackup(): Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  contents: string | Uint8Array;
}

/** Opens the system share sheet for `file`. */
export type ShareFile = (file: SharedFile) => Promise<void>;
