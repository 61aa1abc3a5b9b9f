import type { ServiceContext } from '@/types/dependencies';
import type { PickedFile } from '@/types/files';

export async function importWithDefaults(
  _context: ServiceContext,
  _file: PickedFile,
): Promise<void> {}
