import { useState, type ReactNode } from 'react';
import { Button, Sheet, TextField, type SheetVisibilityProps } from '@/components/ui';
import { useEraseAllData } from '@/hooks/useStoreLifecycle';

const CONFIRMATION_WORD = 'ERASE';

function EraseForm({ onCancel }: { onCancel: () => void }): ReactNode {
  const [confirmation, setConfirmation] = useState('');
  const eraseAllData = useEraseAllData();
  return (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label="Erase everything"
        variant="destructive"
        disabled={confirmation.trim() !== CONFIRMATION_WORD}
        isLoading={eraseAllData.isPending}
        onPress={eraseAllData.mutate}
      />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

export function EraseSheet(props: SheetVisibilityProps): ReactNode {
  return (
    <Sheet
      {...props}
      title="Erase all data?"
      message="This removes every statement, transaction, net worth item, chat and setting from this phone. It can't be undone."
    >
      <EraseForm onCancel={props.onClose} />
    </Sheet>
  );
}
