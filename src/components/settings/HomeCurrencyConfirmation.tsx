import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { previewHomeCurrency } from '@/domain/currency/previewHomeCurrency';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useSnapshot } from '@/hooks/useStore';
import type { CurrencyCode, DecimalString } from '@/types/primitives';
import { formatMoney } from '@/utils/formatMoney';
import { formatList } from '@/utils/text';
import { BufferForm } from './BufferForm';

interface HomeCurrencyConfirmationProps {
  currency: CurrencyCode;
  onSaved: () => void;
}

/** Names the rates that will be missing, asks for the buffer again and saves both settings. */
export function HomeCurrencyConfirmation({
  currency,
  onSaved,
}: HomeCurrencyConfirmationProps): ReactNode {
  // Read once, so the text does not change while the screen closes after the save.
  const [snapshot] = useState(useSnapshot());
  const updateSettings = useUpdateSettings();
  const { convertedBuffer, missingCurrencies } = previewHomeCurrency(snapshot, currency);
  const { settings } = snapshot;

  function saveHomeCurrency(bufferAmount: DecimalString): void {
    updateSettings.submit({ homeCurrency: currency, bufferAmount }, onSaved);
  }

  return (
    <>
      {missingCurrencies.length > 0 && (
        <Banner
          tone="warning"
          title={`No rate yet for ${formatList(missingCurrencies)}`}
          message="Those amounts are left out of your totals until you add one in Exchange rates."
        />
      )}
      <BufferForm
        currency={currency}
        initialAmount={convertedBuffer}
        hint={`Your safe-to-spend buffer was ${formatMoney(settings.bufferAmount, settings.homeCurrency)}`}
        submitLabel={`Switch to ${currency}`}
        isSaving={updateSettings.isPending || updateSettings.isSuccess}
        onSubmit={saveHomeCurrency}
      />
    </>
  );
}
