import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { DraftPreview } from '@/services/import/previewDraft';
import { formatCount } from '@/utils/text';
import { PreviewRows } from '../PreviewRows';

interface MappingPreviewProps {
  /** Undefined while the file is being parsed. */
  preview: DraftPreview | undefined;
  isIncomplete: boolean;
  isError: boolean;
}

const PREVIEW_ROW_COUNT = 5;

export function MappingPreview({ preview, isIncomplete, isError }: MappingPreviewProps): ReactNode {
  if (isIncomplete) {
    return (
      <Banner
        tone="neutral"
        title="Your rows will show here"
        message="Choose the date, the description and the amount."
      />
    );
  }
  if (isError) {
    return (
      <Banner
        tone="warning"
        title="No rows can be read this way"
        message="Check the date and the amount, or export the statement again."
      />
    );
  }
  if (!preview) {
    return <Banner tone="neutral" icon="hourglass" title="Reading the rows…" />;
  }
  const unreadableRows = preview.statement.skippedRows.filter((row) => row.reason === 'unreadable');
  return (
    <View style={styles.preview}>
      {unreadableRows.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableRows.length, 'row')} can't be read this way`}
        />
      )}
      <PreviewRows rows={preview.rows.slice(0, PREVIEW_ROW_COUNT)} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.md },
});
