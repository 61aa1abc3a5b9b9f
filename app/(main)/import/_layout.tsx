import { Stack } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { ImportReviewContext } from '@/contexts/ImportReviewContext';
import type { ImportReview } from '@/services/import/importReview';

export default function ImportLayout(): ReactNode {
  const [review, setReview] = useState<ImportReview | null>(null);
  const reviewState = useMemo(() => ({ review, setReview }), [review]);
  return (
    <ImportReviewContext value={reviewState}>
      <Stack screenOptions={{ headerShown: false }} />
    </ImportReviewContext>
  );
}
