import type { ReactNode } from 'react';
import { Button, Sheet, type SheetVisibilityProps } from '@/components/ui';
import type { TransferEntry } from './transferEntries';
import { TransferSides } from './TransferSides';

interface TransferSheetProps extends SheetVisibilityProps {
  entry: TransferEntry;
  onDecide: (isTransfer: boolean) => void;
}

export function TransferSheet({ entry, onDecide, ...visibility }: TransferSheetProps): ReactNode {
  const isPaired = entry.status === 'paired';
  return (
    <Sheet
      {...visibility}
      title={isPaired ? 'Paired transfer' : 'Not a transfer'}
      message={
        isPaired
          ? 'Unpair these if they are unrelated. Each goes back to its own category.'
          : 'Pair these if you moved the money between your own accounts.'
      }
    >
      <TransferSides pair={entry.pair} />
      <Button
        label={isPaired ? 'Unpair' : 'Pair as a transfer'}
        variant={isPaired ? 'secondary' : 'primary'}
        onPress={() => {
          visibility.onClose();
          onDecide(!isPaired);
        }}
      />
    </Sheet>
  );
}
