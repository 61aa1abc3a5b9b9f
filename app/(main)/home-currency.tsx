import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CurrencyList } from '@/components/currency/CurrencyList';
import { HomeCurrencyConfirmation } from '@/components/settings/HomeCurrencyConfirmation';
import {
  navigateBackWithToast,
  runAfterSheetCloses,
  Screen,
  ScreenHeader,
  Sheet,
} from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import type { CurrencyCode } from '@/types/primitives';

export default function HomeCurrencyScreen(): ReactNode {
  const { homeCurrency } = useTable('settings');
  const [newCurrency, setNewCurrency] = useState(homeCurrency);
  const [isConfirming, setIsConfirming] = useState(false);

  function selectCurrency(currency: CurrencyCode): void {
    Keyboard.dismiss();
    setNewCurrency(currency);
    setIsConfirming(currency !== homeCurrency);
  }

  function closeScreen(): void {
    setIsConfirming(false);
    runAfterSheetCloses(() => navigateBackWithToast(`Totals are now in ${newCurrency}`));
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader overline="Settings" title="Home currency" navigation="back" />}
    >
      <CurrencyList value={homeCurrency} onChange={selectCurrency} />
      <Sheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Show totals in ${newCurrency}?`}
        message="Transactions and items keep their own currencies, and your exchange rates are kept."
      >
        <HomeCurrencyConfirmation currency={newCurrency} onSaved={closeScreen} />
      </Sheet>
    </Screen>
  );
}
