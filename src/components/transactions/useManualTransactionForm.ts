import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { showSuccessToast, type Option } from '@/components/ui';
import {
  parsePositiveAmountField,
  validateMerchantName,
} from '@/domain/transactions/transactionFields';
import { useDependencies } from '@/hooks/useDependencies';
import { useTable } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { useAddManualTransaction } from '@/hooks/useTransactions';
import { CASH_ACCOUNT_NAME, type ManualTransactionInput } from '@/services/manualTransactions';
import type { CurrencyCode } from '@/types/primitives';
import { negateAmount } from '@/utils/money';
import { findRecord } from '@/utils/records';

interface Draft extends Omit<ManualTransactionInput, 'amount'> {
  amountText: string;
  isInflow: boolean;
}

interface ManualTransactionForm {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  accountOptions: Option<string | null>[];
  currency: CurrencyCode;
  /** Empty until the first submission. */
  errors: { amount?: string; merchant?: string };
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  submitDraft: () => void;
}

export function useManualTransactionForm(): ManualTransactionForm {
  const { decimalSeparator } = useDependencies().locale;
  const { homeCurrency } = useTable('settings');
  const accounts = useTable('accounts');
  const statements = useTable('statements');
  const addTransaction = useAddManualTransaction();
  const cashAccount = accounts.find(
    ({ id, bankId }) => bankId === null && statements.every(({ accountId }) => accountId !== id),
  );
  const initialDraft: Draft = {
    isInflow: false,
    amountText: '',
    merchant: '',
    note: '',
    date: useToday(),
    accountId: cashAccount?.id ?? null,
    categoryId: null,
  };
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const currency = findRecord(accounts, draft.accountId ?? '')?.currency ?? homeCurrency;
  const { amount, error: amountError } = parsePositiveAmountField(
    draft.amountText,
    currency,
    decimalSeparator,
  );
  const merchantError = validateMerchantName(draft.merchant);

  function submitDraft(): void {
    setShowsErrors(true);
    if (amount === undefined || merchantError) {
      return;
    }
    const input: ManualTransactionInput = {
      date: draft.date,
      accountId: draft.accountId,
      categoryId: draft.categoryId,
      merchant: draft.merchant.trim(),
      note: draft.note.trim(),
      amount: draft.isInflow ? amount : negateAmount(amount),
    };
    addTransaction.submit(input, () => showSuccessToast('Transaction added'));
  }

  return {
    draft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    accountOptions: [
      ...(cashAccount ? [] : [{ value: null, label: CASH_ACCOUNT_NAME }]),
      ...accounts.map(({ id, name }) => ({ value: id, label: name })),
    ],
    currency,
    errors: showsErrors ? { amount: amountError, merchant: merchantError } : {},
    hasChanges: !isEqual(draft, initialDraft),
    isSaving: addTransaction.isPending,
    isSaved: addTransaction.isSuccess,
    submitDraft,
  };
}
