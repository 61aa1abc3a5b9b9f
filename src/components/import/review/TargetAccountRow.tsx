import { useState, type ReactNode } from 'react';
import { AccountIcon } from '@/components/accounts/AccountIcon';
import { describeAccount } from '@/components/accounts/describeAccount';
import { Button, OptionSheet, runAfterSheetCloses, ValueRow } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import type { Account } from '@/types/accounts';
import type { SectionPlan } from '@/types/statementImport';
import { getRecord } from '@/utils/records';
import { openNewAccountForm } from './openNewAccountForm';

interface TargetAccountRowProps {
  plan: SectionPlan;
  /** The plans of the whole file. Two of them cannot share an account. */
  plans: readonly SectionPlan[];
  onChange: (account: Account) => void;
}

export function TargetAccountRow({ plan, plans, onChange }: TargetAccountRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { account, isNewAccount } = plan;
  const accounts = useTable('accounts').filter(
    ({ id }) => !plans.some((other) => other !== plan && other.account.id === id),
  );

  function editNewAccount(): void {
    setIsSheetVisible(false);
    runAfterSheetCloses(() => openNewAccountForm(plans.indexOf(plan)));
  }

  return (
    <>
      <ValueRow
        label="Account"
        value={account.name}
        detail={isNewAccount ? `New account in ${account.currency}` : undefined}
        onPress={accounts.length > 0 ? () => setIsSheetVisible(true) : editNewAccount}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Import into"
        options={accounts.map((option) => ({
          value: option.id,
          label: option.name,
          description: describeAccount(option),
          leading: <AccountIcon type={option.type} />,
        }))}
        value={account.id}
        onSelect={(id) => onChange(getRecord(accounts, id))}
        footer={
          <Button
            label={isNewAccount ? 'Edit the new account' : 'Create a new account'}
            icon={isNewAccount ? 'create-outline' : 'add'}
            variant="secondary"
            onPress={editNewAccount}
          />
        }
      />
    </>
  );
}
