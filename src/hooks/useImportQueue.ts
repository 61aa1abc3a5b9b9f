import { ImportQueueContext, type ImportQueue } from '@/contexts/ImportQueueContext';
import { useRequiredContext } from './useRequiredContext';
import { useServiceMutation, type ServiceMutation } from './useService';

export function useImportQueue(): ImportQueue {
  return useRequiredContext(ImportQueueContext, 'ImportQueueContext');
}

/** Opens the file picker and queues the files. The result is false when the user cancels. */
export function useStartImport(): ServiceMutation<void, boolean> {
  const { setFiles } = useImportQueue();
  return useServiceMutation(async ({ documentPicker }) => {
    const files = await documentPicker.pickStatements();
    if (files.length > 0) {
      setFiles(files);
    }
    return files.length > 0;
  });
}
