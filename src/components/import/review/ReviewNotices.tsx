import { router } from 'expo-router';
import isEmpty from 'lodash/isEmpty';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { swapDateReading, type DateReading } from '@/domain/statements/import/corrections';
import { findPlanWithWarning, listReviewWarnings } from '@/domain/statements/import/summarizePlans';
import {
  chooseAccount,
  type ImportChoices,
  type ImportReview,
} from '@/services/import/importReview';
import type { DateOrder } from '@/types/primitives';
import type { ReviewWarning, SectionPlan } from '@/types/statementImport';
import { formatDate } from '@/utils/formatDate';
import { openNewAccountForm } from './openNewAccountForm';
import { SkippedRowsBanner } from './SkippedRowsBanner';
import { WARNING_WORDING } from './warningWording';

export interface ReviewPartProps {
  review: ImportReview;
  onRevise: (changes: Partial<ImportChoices>) => void;
}

interface DateOrderBannerProps {
  reading: DateReading;
  onChange: (order: DateOrder) => void;
}

interface AccountBannerProps extends ReviewPartProps {
  plan: SectionPlan;
  warning: ReviewWarning;
}

/** A warning about the target account, which a tap corrects. */
function AccountBanner({ review, onRevise, plan, warning }: AccountBannerProps): ReactNode {
  const { duplicateAccount } = plan;
  if (warning === 'duplicate-account' && duplicateAccount) {
    return (
      <Banner
        tone="warning"
        title={`These rows are already in ${duplicateAccount.name}`}
        message={WARNING_WORDING[warning].message}
        onPress={() => onRevise(chooseAccount(review, plan, duplicateAccount))}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      {...WARNING_WORDING[warning]}
      onPress={() => openNewAccountForm(review.plans.indexOf(plan))}
    />
  );
}

function DateOrderBanner({ reading, onChange }: DateOrderBannerProps): ReactNode {
  const swappedReading = swapDateReading(reading);
  const dateText = formatDate(reading.sampleDate, 'dayLongMonth');
  const swappedDateText = formatDate(swappedReading.sampleDate, 'dayLongMonth');
  return (
    <Banner
      tone="warning"
      icon="calendar"
      title={`${reading.sampleText} was read as ${dateText}`}
      message={`If it means ${swappedDateText}, tap to swap days and months.`}
      onPress={() => onChange(swappedReading.order)}
    />
  );
}

/** Shows every warning, the skipped rows, and whether the user's corrections apply. */
export function ReviewNotices({ review, onRevise }: ReviewPartProps): ReactNode {
  const { draft, statement, plans } = review;
  const [pendingRows, unreadableRows] = partition(statement.skippedRows, { reason: 'pending' });
  const isMismatchShown = plans.some(
    ({ section }) => section.reconciliation.status === 'mismatched',
  );

  function renderWarning(warning: ReviewWarning): ReactNode {
    if (warning === 'ambiguous-date-order' && statement.dateReading) {
      return (
        <DateOrderBanner
          key={warning}
          reading={statement.dateReading}
          onChange={(dateOrder) => onRevise({ overrides: { ...draft.overrides, dateOrder } })}
        />
      );
    }
    const plan = findPlanWithWarning(plans, warning);
    if (plan) {
      return (
        <AccountBanner
          key={warning}
          review={review}
          onRevise={onRevise}
          plan={plan}
          warning={warning}
        />
      );
    }
    const hasDetailedBanner =
      (warning === 'balance-mismatch' && isMismatchShown) ||
      (warning === 'unreadable-rows' && unreadableRows.length > 0);
    return (
      !hasDetailedBanner && <Banner key={warning} tone="warning" {...WARNING_WORDING[warning]} />
    );
  }

  return (
    <>
      {listReviewWarnings(statement, plans).map(renderWarning)}
      <SkippedRowsBanner reason="unreadable" rows={unreadableRows} />
      <SkippedRowsBanner reason="pending" rows={pendingRows} />
      {!isEmpty(draft.overrides) && (
        <Banner
          tone="primary"
          icon="options"
          title="Read with your corrections"
          message="Files with the same layout are read this way too."
          onPress={() => router.navigate('/import/columns')}
        />
      )}
    </>
  );
}
