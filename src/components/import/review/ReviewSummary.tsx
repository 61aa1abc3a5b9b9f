import { Fragment, type ReactNode } from 'react';
import { ListCard, Section } from '@/components/ui';
import type { StatementSection } from '@/types/statementImport';
import { BankRow } from './BankRow';
import { ReconciliationBanner } from './ReconciliationBanner';
import { ReviewNotices, type ReviewPartProps } from './ReviewNotices';
import { SectionSummary } from './SectionSummary';

function describeSection({ currency, lastFourDigits }: StatementSection): string {
  return [currency, lastFourDigits && `Ends in ${lastFourDigits}`].filter(Boolean).join(' · ');
}

/** Everything above the rows. A file with several accounts gets a part for each. */
export function ReviewSummary(props: ReviewPartProps): ReactNode {
  const { draft, plans } = props.review;
  const [firstPlan] = plans;
  const bankRow = (
    <BankRow
      value={draft.bankProfile}
      onChange={(bankProfile) => props.onRevise({ bankProfile })}
    />
  );
  if (firstPlan && plans.length === 1) {
    return (
      <>
        <ReconciliationBanner plan={firstPlan} />
        <ReviewNotices {...props} />
        <SectionSummary {...props} plan={firstPlan}>
          {bankRow}
        </SectionSummary>
      </>
    );
  }
  return (
    <>
      <ReviewNotices {...props} />
      <ListCard>{bankRow}</ListCard>
      {plans.map((plan, index) => (
        <Fragment key={index}>
          <Section
            title={`Account ${index + 1} of ${plans.length}`}
            detail={describeSection(plan.section)}
          />
          <ReconciliationBanner plan={plan} />
          <SectionSummary {...props} plan={plan} />
        </Fragment>
      ))}
    </>
  );
}
