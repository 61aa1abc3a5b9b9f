import type { ReactNode } from 'react';
import { ScreenHeader } from '@/components/ui';
import type { QueuePosition } from '@/hooks/useImportSession';

/** The props of every screen that shows one of the queued files. */
export interface QueuedFileProps {
  position: QueuePosition;
  /** Discards this file, then opens the next one or leaves the import. */
  onDiscard: () => void;
}

export function getDiscardLabel({ fileCount }: QueuePosition): string {
  return fileCount > 1 ? 'Skip file' : 'Cancel';
}

interface ImportHeaderProps {
  title: string;
  position: QueuePosition;
}

export function ImportHeader({ title, position }: ImportHeaderProps): ReactNode {
  const { fileNumber, fileCount } = position;
  const overline = fileCount > 1 ? `Import · File ${fileNumber} of ${fileCount}` : 'Import';
  return <ScreenHeader overline={overline} title={title} navigation="close" />;
}
