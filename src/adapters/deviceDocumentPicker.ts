import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker, PickedFile } from '@/types/files';
import { deleteIfExists, deletePickerInboxCopies } from './cacheDirectories';

/** Android providers report CSV files under each of the first four types. */
const STATEMENT_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'application/pdf',
];

async function pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
  // With this option every URI is the app's own copy, so `release` cannot delete an original.
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
  deletePickerInboxCopies();
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return {
      name,
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      release: async () => deleteIfExists(file),
    };
  });
}

export const deviceDocumentPicker: DocumentPicker = {
  pickStatements: () => pickFiles({ type: STATEMENT_MIME_TYPES, multiple: true }),
  pickBackup: async () => (await pickFiles({ type: '*/*' }))[0] ?? null,
};
