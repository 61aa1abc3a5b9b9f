import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { BackupError, type BackupErrorCode } from '@/storage/backup/BackupError';

const ERROR_WORDING: Record<BackupErrorCode | 'unreadable', { title: string; advice: string }> = {
  'too-large': {
    title: 'This file is too large to be a backup',
    advice: 'Look for a file named pocketfold-backup.',
  },
  'not-a-backup': {
    title: "This isn't a Pocketfold backup",
    advice: 'Look for a file named pocketfold-backup.',
  },
  'newer-format': {
    title: 'This backup is from a newer Pocketfold',
    advice: 'Update the app, then try again.',
  },
  damaged: {
    title: 'This backup is damaged',
    advice: 'Copy it to this phone again, or choose another one.',
  },
  'wrong-code': {
    title: "This code doesn't open this backup",
    advice: 'Each backup has its own code.',
  },
  unreadable: {
    title: "Couldn't read this file",
    advice: "Check that it's saved on this phone, then try again.",
  },
};

export function BackupErrorBanner({ error }: { error: Error | null }): ReactNode {
  if (!error) {
    return null;
  }
  const { title, advice } = ERROR_WORDING[error instanceof BackupError ? error.code : 'unreadable'];
  return <Banner tone="error" title={title} message={`${advice} Nothing was changed.`} />;
}
