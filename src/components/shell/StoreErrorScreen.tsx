import { useState, type ReactNode } from 'react';
import { EraseSheet } from '@/components/settings/EraseSheet';
import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { StoreError, type StoreErrorCode } from '@/storage/StoreError';

interface StoreErrorScreenProps {
  error: Error;
  isRetrying: boolean;
  onRetry: () => void;
}

const DEFAULT_WORDING = {
  title: "Your data couldn't be opened",
  message:
    'Nothing has been deleted. Try again, or restart your phone. If you have a backup, you can erase and then restore it.',
};

const WORDING_BY_CODE: Partial<Record<StoreErrorCode, typeof DEFAULT_WORDING>> = {
  'newer-format': {
    title: 'Pocketfold needs an update',
    message: 'Your data was saved by a newer version. Update the app and it will all be here.',
  },
  'erase-incomplete': {
    title: "Erasing didn't finish",
    message: "Some of your data couldn't be removed yet. Try again, or restart your phone.",
  },
};

export function StoreErrorScreen({ error, isRetrying, onRetry }: StoreErrorScreenProps): ReactNode {
  const [isEraseVisible, setIsEraseVisible] = useState(false);
  const wording = (error instanceof StoreError && WORDING_BY_CODE[error.code]) || DEFAULT_WORDING;
  return (
    <Screen header={<ScreenHeader overline="Pocketfold" title="Can't open" />}>
      <EmptyState icon="alert-circle-outline" tone="warning" {...wording}>
        <Button label="Try again" isLoading={isRetrying} onPress={onRetry} />
        <Button
          label="Erase and start again"
          variant="secondary"
          onPress={() => setIsEraseVisible(true)}
        />
      </EmptyState>
      <EraseSheet isVisible={isEraseVisible} onClose={() => setIsEraseVisible(false)} />
    </Screen>
  );
}
