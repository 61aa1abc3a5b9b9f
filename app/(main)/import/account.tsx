import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountForm } from '@/components/accounts/AccountForm';
import { useRevision } from '@/components/import/useRevision';
import { ScreenHeader } from '@/components/ui';
import { useImportReview, useNewAccount } from '@/hooks/useImportReview';
import { useTable } from '@/hooks/useStore';
import { chooseAccount, type ImportReview } from '@/services/import/importReview';
import type { SectionPlan } from '@/types/statementImport';

function NewAccountForm({ review, plan }: { review: ImportReview; plan: SectionPlan }): ReactNode {
  const storedAccounts = useTable('accounts');
  const account = useNewAccount(review, plan);
  const revision = useRevision(review);
  return (
    <AccountForm
      header={<ScreenHeader overline="Import" title="New account" navigation="back" />}
      account={account}
      accounts={[...storedAccounts, ...review.plans.map((other) => other.account)]}
      submitLabel="Use this account"
      status={revision.status}
      onSubmit={(details) =>
        revision.submit(chooseAccount(review, plan, { ...account, ...details }))
      }
    />
  );
}

export default function ImportAccountScreen(): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const { review } = useImportReview();
  const plan = review?.plans[Number(section)];
  return plan ? <NewAccountForm review={review} plan={plan} /> : <Redirect href="/import" />;
}
