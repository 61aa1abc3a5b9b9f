import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';

interface DeleteActionProps {
  /** What is deleted, in lower case: `rule`. */
  subject: string;
  /** Says what else the deletion changes. */
  message: string;
  isLoading: boolean;
  onConfirm: () => void;
}

/** A header's delete button with its confirmation. */
export function DeleteAction({ subject, ...dialogProps }: DeleteActionProps): ReactNode {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${subject}`}
        variant="destructive"
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        {...dialogProps}
        isVisible={isDialogVisible}
        title={`Delete this ${subject}?`}
        confirmLabel="Delete"
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
