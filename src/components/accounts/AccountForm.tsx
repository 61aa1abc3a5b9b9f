import type { MutationStatus } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { CurrencyRow } from '@/components/currency/CurrencyRow';
import {
  Banner,
  Button,
  ListCard,
  Screen,
  SelectRow,
  TextField,
  UnsavedChangesGuard,
} from '@/components/ui';
import { ACCOUNT_TYPES } from '@/constants/accountTypes';
import {
  createAccountName,
  MAX_ACCOUNT_NAME_LENGTH,
  validateAccountName,
} from '@/domain/accounts/accountNames';
import { useDependencies } from '@/hooks/useDependencies';
import type { Account, AccountDetails, AccountType } from '@/types/accounts';
import { removeRecord } from '@/utils/records';
import { AccountIcon } from './AccountIcon';

interface AccountFormProps {
  header: ReactNode;
  account: Account;
  /** The accounts whose names are taken. It may include `account`. */
  accounts: readonly Account[];
  submitLabel: string;
  /** The form closes on `success`. */
  status: MutationStatus;
  onSubmit: (details: AccountDetails) => void;
}

const TYPE_OPTIONS = Object.values(ACCOUNT_TYPES).map(({ value, label, description }) => ({
  value,
  label,
  description,
  leading: <AccountIcon type={value} />,
}));

export function AccountForm({
  header,
  account,
  accounts,
  submitLabel,
  status,
  onSubmit,
}: AccountFormProps): ReactNode {
  const { bankProfiles } = useDependencies();
  const [name, setName] = useState(account.name);
  const [type, setType] = useState(account.type);
  const [currency, setCurrency] = useState(account.currency);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const otherAccounts = removeRecord(accounts, account.id);
  const nameError = validateAccountName(name, otherAccounts);

  /** A generated name follows the type, so a savings account is not left as "Monzo Current". */
  function changeType(nextType: AccountType): void {
    const bankProfile = bankProfiles.find(({ bankId }) => bankId === account.bankId) ?? null;
    if (name === createAccountName({ ...account, type }, bankProfile, otherAccounts)) {
      setName(createAccountName({ ...account, type: nextType }, bankProfile, otherAccounts));
    }
    setType(nextType);
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (!nameError) {
      onSubmit({ name: name.trim(), type, currency });
    }
  }

  return (
    <Screen
      header={header}
      footer={<Button label={submitLabel} isLoading={status === 'pending'} onPress={submitForm} />}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        error={hasSubmitted ? nameError : undefined}
        autoCapitalize="words"
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        returnKeyType="done"
      />
      <ListCard>
        <SelectRow label="Type" options={TYPE_OPTIONS} value={type} onSelect={changeType} />
        <CurrencyRow value={currency} onSelect={setCurrency} />
      </ListCard>
      {currency !== account.currency && (
        <Banner
          tone="neutral"
          title="Amounts aren't converted"
          message={`The same figures will be shown in ${currency} instead of ${account.currency}.`}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={name !== account.name || type !== account.type || currency !== account.currency}
        isFinished={status === 'success'}
      />
    </Screen>
  );
}
