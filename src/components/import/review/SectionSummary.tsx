import type { ReactNode } from 'react';
import { ListCard, ValueRow } from '@/components/ui';
import { countPlannedRows } from '@/domain/statements/import/summarizePlans';
import { chooseAccount } from '@/services/import/importReview';
import type { SectionPlan } from '@/types/statementImport';
import { formatDateRange } from '@/utils/formatDate';
import { LikelyDuplicatesBanner } from './LikelyDuplicatesBanner';
import type { ReviewPartProps } from './ReviewNotices';
import { RowCountTiles } from './RowCountTiles';
import { TargetAccountRow } from './TargetAccountRow';

interface SectionSummaryProps extends ReviewPartProps {
  plan: SectionPlan;
  /** A row above the account's. */
  children?: ReactNode;
}

export function SectionSummary({
  review,
  plan,
  onRevise,
  children,
}: SectionSummaryProps): ReactNode {
  return (
    <>
      <ListCard>
        {children}
        <TargetAccountRow
          plan={plan}
          plans={review.plans}
          onChange={(account) => onRevise(chooseAccount(review, plan, account))}
        />
        <ValueRow label="Dates" value={formatDateRange(plan.section.period)} />
      </ListCard>
      <RowCountTiles {...countPlannedRows([plan])} />
      <LikelyDuplicatesBanner plan={plan} onChange={(forcedHashes) => onRevise({ forcedHashes })} />
    </>
  );
}
