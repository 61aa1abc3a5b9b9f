import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareFile } from '@/types/files';
import { getExportDirectory } from './cacheDirectories';

/** The file stays cached until the next launch, because an Android target can read it later. */
export const shareFile: ShareFile = async ({ name, mimeType, contents }) => {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.write(contents);
  await shareAsync(file.uri, { mimeType });
};
