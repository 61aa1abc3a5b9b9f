import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useStartImport } from '@/hooks/useImportQueue';

export function ImportButton(): ReactNode {
  const startImport = useStartImport();
  return <Button label="Import a statement" icon="add" onPress={startImport.submit} />;
}
