import type { ReactNode } from 'react';
import { CategoryRow } from '@/components/categories/CategoryRow';
import { useManualTransactionForm } from '@/components/transactions/useManualTransactionForm';
import {
  Button,
  ChipGroup,
  DateRow,
  ListCard,
  Screen,
  ScreenHeader,
  SelectRow,
  TextField,
  UnsavedChangesGuard,
} from '@/components/ui';
import { MAX_MERCHANT_LENGTH, MAX_NOTE_LENGTH } from '@/domain/transactions/transactionFields';

const DIRECTION_OPTIONS = [
  { value: false, label: 'Money out' },
  { value: true, label: 'Money in' },
];

export default function NewTransactionScreen(): ReactNode {
  const { draft, updateDraft, errors, ...form } = useManualTransactionForm();
  return (
    <Screen
      header={
        <ScreenHeader overline="Not on a statement" title="Add transaction" navigation="close" />
      }
      footer={<Button label="Save" isLoading={form.isSaving} onPress={form.submitDraft} />}
    >
      <ChipGroup
        options={DIRECTION_OPTIONS}
        value={draft.isInflow}
        onChange={(isInflow) => updateDraft({ isInflow })}
      />
      <TextField
        label="Amount"
        placeholder="0"
        unit={form.currency}
        keyboardType="decimal-pad"
        value={draft.amountText}
        onChangeText={(amountText) => updateDraft({ amountText })}
        error={errors.amount}
      />
      <TextField
        label={draft.isInflow ? 'Received from' : 'Paid to'}
        placeholder="For example, Farmers market"
        autoCapitalize="words"
        maxLength={MAX_MERCHANT_LENGTH}
        value={draft.merchant}
        onChangeText={(merchant) => updateDraft({ merchant })}
        error={errors.merchant}
      />
      <ListCard>
        <CategoryRow
          value={draft.categoryId}
          placeholder="Automatic"
          isInflow={draft.isInflow}
          onSelect={(categoryId) => updateDraft({ categoryId })}
        />
        <SelectRow
          label="Account"
          options={form.accountOptions}
          value={draft.accountId}
          onSelect={(accountId) => updateDraft({ accountId })}
        />
        <DateRow label="Date" value={draft.date} onChange={(date) => updateDraft({ date })} />
      </ListCard>
      <TextField
        label="Note"
        placeholder="Optional"
        maxLength={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
      />
      <UnsavedChangesGuard hasChanges={form.hasChanges} isFinished={form.isSaved} />
    </Screen>
  );
}
