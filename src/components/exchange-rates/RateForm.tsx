import { useState, type ReactNode } from 'react';
import {
  Button,
  DateRow,
  ListCard,
  Screen,
  ScreenHeader,
  showSuccessToast,
  TextField,
  UnsavedChangesGuard,
} from '@/components/ui';
import { parseRateField } from '@/domain/currency/amountFields';
import { getDisplayedRate } from '@/domain/currency/exchangeRates';
import { getHomeRates } from '@/domain/currency/homeRates';
import { useDependencies } from '@/hooks/useDependencies';
import { useSaveExchangeRate } from '@/hooks/useExchangeRates';
import { useSnapshot } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { CurrencyCode, DecimalString, IsoDate } from '@/types/primitives';
import { getCurrency } from '@/utils/currencies';
import { formatMoney } from '@/utils/formatMoney';
import { Decimal } from '@/utils/money';
import { formatAmountInput } from '@/utils/parseAmountInput';

const EXAMPLE_AMOUNT = '1000.00';
const MAX_RATE_LENGTH = 20;

/** Returns `€1,000.00 is £850.00`, which shows a rate that was entered the wrong way round. */
function describeConversion(
  currency: CurrencyCode,
  perHome: DecimalString,
  homeCurrency: CurrencyCode,
): string {
  const foreignText = formatMoney(EXAMPLE_AMOUNT, currency, { homeCurrency });
  return `${foreignText} is ${formatMoney(Decimal.mul(EXAMPLE_AMOUNT, perHome), homeCurrency)}`;
}

export function RateForm({ currency }: { currency: CurrencyCode }): ReactNode {
  const { decimalSeparator } = useDependencies().locale;
  const snapshot = useSnapshot();
  const today = useToday();
  const saveRate = useSaveExchangeRate();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const [showsError, setShowsError] = useState(false);

  const { homeCurrency } = snapshot.settings;
  const rate = getHomeRates(snapshot).get(currency);
  const text =
    typedText ?? (rate ? formatAmountInput(getDisplayedRate(rate), decimalSeparator) : '');
  // A newly typed rate is today's, unless the user picks another date.
  const asOf = pickedDate ?? (rate && typedText === null ? rate.asOf : today);
  const { amount: perHome, error } = parseRateField(text, decimalSeparator);

  function submitForm(): void {
    setShowsError(true);
    if (perHome) {
      saveRate.submit({ currency, baseCurrency: homeCurrency, perHome, asOf }, () =>
        showSuccessToast(`${currency} rate saved`),
      );
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          overline="Exchange rate"
          title={getCurrency(currency).name}
          navigation="close"
        />
      }
      footer={<Button label="Save" isLoading={saveRate.isPending} onPress={submitForm} />}
    >
      <TextField
        label={`1 ${currency} in ${homeCurrency}`}
        unit={homeCurrency}
        value={text}
        onChangeText={setTypedText}
        error={showsError ? error : undefined}
        hint={
          perHome
            ? describeConversion(currency, perHome, homeCurrency)
            : `How many ${homeCurrency} you get for 1 ${currency}`
        }
        keyboardType="decimal-pad"
        maxLength={MAX_RATE_LENGTH}
        autoFocus={!rate}
        onSubmitEditing={submitForm}
      />
      <ListCard>
        <DateRow label="Date of this rate" value={asOf} onChange={setPickedDate} />
      </ListCard>
      <UnsavedChangesGuard
        hasChanges={typedText !== null || pickedDate !== null}
        isFinished={saveRate.isSuccess}
      />
    </Screen>
  );
}
