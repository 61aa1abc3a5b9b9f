import { useState, type ReactNode } from 'react';
import { Button, Sheet, TextField, ValueRow } from '@/components/ui';

interface TextEditRowProps {
  label: string;
  value: string;
  placeholder?: string;
  maxLength: number;
  /** Returns the error for `text`, or undefined when it is valid. */
  validateText?: (text: string) => string | undefined;
  /** Receives the trimmed text, and only when it differs from `value`. */
  onSave: (text: string) => void;
}

/** The draft outlives the sheet, so a stray tap on the backdrop or a failed save loses no text. */
export function TextEditRow({
  label,
  value,
  placeholder,
  maxLength,
  validateText,
  onSave,
}: TextEditRowProps): ReactNode {
  const [draft, setDraft] = useState(value);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const error = validateText?.(draft);

  function saveDraft(): void {
    if (error) {
      return;
    }
    setIsSheetVisible(false);
    if (draft.trim() !== value) {
      onSave(draft.trim());
    }
  }

  return (
    <>
      <ValueRow
        label={label}
        value={value}
        placeholder={placeholder}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={`Edit ${label.toLowerCase()}`}
        footer={<Button label="Save" onPress={saveDraft} />}
      >
        <TextField
          label={label}
          value={draft}
          onChangeText={setDraft}
          error={error}
          maxLength={maxLength}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={saveDraft}
        />
      </Sheet>
    </>
  );
}
