import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, ButtonPair, ErrorText, Screen, showSuccessToast } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { RowCounts } from '@/domain/statements/import/summarizePlans';
import { useConfirmImport } from '@/hooks/useImportReview';
import type { ImportReview } from '@/services/import/importReview';
import { formatCount } from '@/utils/text';
import { getDiscardLabel, ImportHeader, type QueuedFileProps } from '../ImportHeader';
import { useRevision } from '../useRevision';
import { FirstRows } from './FirstRows';
import { ReviewSummary } from './ReviewSummary';

interface ReviewScreenProps extends QueuedFileProps {
  review: ImportReview;
  onConfirmed: () => void;
}

function showImportToast({ newRowCount }: RowCounts): void {
  showSuccessToast(
    newRowCount > 0 ? `${formatCount(newRowCount, 'transaction')} imported` : 'Statement saved',
  );
}

export function ReviewScreen({
  review,
  position,
  onDiscard,
  onConfirmed,
}: ReviewScreenProps): ReactNode {
  const revision = useRevision(review);
  const confirmation = useConfirmImport(showImportToast);
  const isBusy = revision.isPending || confirmation.isPending || confirmation.isSuccess;
  const isAlreadyImported = review.plans.every((plan) => plan.isAlreadyImported);
  const hasNewRows = review.plans.some(({ newTransactions }) => newTransactions.length > 0);
  const isLastFile = position.fileNumber === position.fileCount;

  const footer = isAlreadyImported ? (
    <Button label={isLastFile ? 'Done' : 'Next file'} onPress={onDiscard} />
  ) : (
    <>
      {confirmation.isError && <ErrorText message="Nothing was saved. Tap Confirm to try again." />}
      <ButtonPair
        secondary={{ label: getDiscardLabel(position), onPress: onDiscard }}
        primary={{
          label: 'Confirm',
          isLoading: isBusy,
          onPress: () => confirmation.submit(review, onConfirmed),
        }}
      />
    </>
  );
  return (
    <Screen header={<ImportHeader title="Review" position={position} />} footer={footer}>
      {position.fileCount > 1 && (
        <Banner tone="neutral" icon="document-text" title={review.draft.fileName} />
      )}
      {!hasNewRows && (
        <Banner
          tone="primary"
          title="Nothing new in this file"
          message={
            isAlreadyImported
              ? 'You have already imported this statement.'
              : 'You already have every row. Confirm to record the statement and its dates.'
          }
        />
      )}
      <View style={[styles.content, isBusy && styles.busy]}>
        <ReviewSummary review={review} onRevise={revision.submit} />
        <FirstRows review={review} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  busy: { opacity: 0.6, pointerEvents: 'none' },
});
