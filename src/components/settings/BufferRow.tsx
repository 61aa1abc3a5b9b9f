import { useState, type ReactNode } from 'react';
import { Sheet, showSuccessToast } from '@/components/ui';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useTable } from '@/hooks/useStore';
import type { DecimalString } from '@/types/primitives';
import { formatMoney } from '@/utils/formatMoney';
import { BufferForm } from './BufferForm';
import { SettingsRow } from './SettingsRow';

export function BufferRow(): ReactNode {
  const settings = useTable('settings');
  const updateSettings = useUpdateSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function saveBuffer(bufferAmount: DecimalString): void {
    updateSettings.submit({ bufferAmount }, () => {
      setIsSheetVisible(false);
      showSuccessToast('Buffer saved');
    });
  }

  return (
    <>
      <SettingsRow
        icon="umbrella-outline"
        title="Safe-to-spend buffer"
        trailing={formatMoney(settings.bufferAmount, settings.homeCurrency)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Safe-to-spend buffer"
        message="Money to keep untouched until payday. It's taken off what is safe to spend."
      >
        <BufferForm
          currency={settings.homeCurrency}
          initialAmount={settings.bufferAmount}
          autoFocus
          submitLabel="Save"
          isSaving={updateSettings.isPending}
          onSubmit={saveBuffer}
        />
      </Sheet>
    </>
  );
}
