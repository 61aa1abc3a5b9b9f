import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import type { DocumentPicker, PickedFile, ShareFile } from '@/types/files';

async function pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? [])
    .flatMap(({ file }) => file ?? [])
    .map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: async () => {},
    }));
}

export const browserDocumentPicker: DocumentPicker = {
  pickStatements: () => pickFiles({ type: ['.csv', '.pdf'], multiple: true }),
  pickBackup: async () => (await pickFiles({}))[0] ?? null,
};

export const downloadFile: ShareFile = async ({ name, mimeType, contents }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};
