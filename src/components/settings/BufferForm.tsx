import { useState, type ReactNode } from 'react';
import { Button, TextField } from '@/components/ui';
import { parseBufferField } from '@/domain/currency/amountFields';
import { useDependencies } from '@/hooks/useDependencies';
import type { CurrencyCode, DecimalString } from '@/types/primitives';
import { formatAmountInput } from '@/utils/parseAmountInput';

interface BufferFormProps {
  currency: CurrencyCode;
  /** Null and zero both start with an empty field. */
  initialAmount: DecimalString | null;
  hint?: string;
  autoFocus?: boolean;
  submitLabel: string;
  isSaving: boolean;
  onSubmit: (bufferAmount: DecimalString) => void;
}

export function BufferForm({
  currency,
  initialAmount,
  submitLabel,
  isSaving,
  onSubmit,
  ...fieldProps
}: BufferFormProps): ReactNode {
  const { decimalSeparator } = useDependencies().locale;
  const hasInitialAmount = initialAmount !== null && initialAmount !== '0.00';
  const [text, setText] = useState(
    hasInitialAmount ? formatAmountInput(initialAmount, decimalSeparator) : '',
  );
  const [showsError, setShowsError] = useState(false);
  const { amount, error } = parseBufferField(text, currency, decimalSeparator);

  function submitForm(): void {
    setShowsError(true);
    if (amount) {
      onSubmit(amount);
    }
  }

  return (
    <>
      <TextField
        {...fieldProps}
        label="Buffer"
        placeholder="0"
        unit={currency}
        value={text}
        onChangeText={setText}
        error={showsError ? error : undefined}
        keyboardType="decimal-pad"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} isLoading={isSaving} onPress={submitForm} />
    </>
  );
}
