import type { ReactNode } from 'react';
import { Button, Sheet, type SheetVisibilityProps } from '@/components/ui';

interface ApplyToAllSheetProps extends SheetVisibilityProps {
  message: string;
  isSaving: boolean;
  onApplyToAll: () => void;
  onApplyToOne: () => void;
}

export function ApplyToAllSheet({
  isSaving,
  onApplyToAll,
  onApplyToOne,
  ...sheetProps
}: ApplyToAllSheetProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      title="Apply to all from this merchant?"
      footer={
        <>
          <Button label="Apply to all" isLoading={isSaving} onPress={onApplyToAll} />
          <Button
            label="Just this one"
            variant="secondary"
            disabled={isSaving}
            onPress={onApplyToOne}
          />
        </>
      }
    />
  );
}
