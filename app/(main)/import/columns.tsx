import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { getMappingTitle, MappingScreen } from '@/components/import/mapping/MappingScreen';
import { useRevision } from '@/components/import/useRevision';
import { navigateBack, ScreenHeader } from '@/components/ui';
import { useImportReview } from '@/hooks/useImportReview';
import type { ImportReview } from '@/services/import/importReview';

function ReviewMapping({ review }: { review: ImportReview }): ReactNode {
  const revision = useRevision(review);
  const title = getMappingTitle(review.draft);
  return (
    <MappingScreen
      draft={review.draft}
      header={<ScreenHeader overline="Import" title={title} navigation="back" />}
      isSubmitting={revision.isPending}
      onSubmit={(overrides) => revision.submit({ overrides }, navigateBack)}
    />
  );
}

export default function ImportColumnsScreen(): ReactNode {
  const { review } = useImportReview();
  return review ? <ReviewMapping review={review} /> : <Redirect href="/import" />;
}
