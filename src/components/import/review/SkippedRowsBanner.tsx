import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Divider, Sheet, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { SkippedRow } from '@/types/parsedStatement';
import { formatCount } from '@/utils/text';
import { WARNING_WORDING } from './warningWording';

interface SkippedRowsBannerProps {
  reason: SkippedRow['reason'];
  rows: readonly SkippedRow[];
}

const REASONS = {
  unreadable: {
    tone: 'warning',
    icon: 'alert-circle',
    formatTitle: (count: number) => `${formatCount(count, 'row')} couldn't be read`,
    message: WARNING_WORDING['unreadable-rows'].message,
  },
  pending: {
    tone: 'neutral',
    icon: 'time',
    formatTitle: (count: number) => formatCount(count, 'pending or declined row'),
    message: 'Left out. Anything that clears will be in a later statement.',
  },
} as const;

/** Counts the skipped rows, and lists them when tapped. */
export function SkippedRowsBanner({ reason, rows }: SkippedRowsBannerProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { formatTitle, ...bannerProps } = REASONS[reason];
  const title = formatTitle(rows.length);

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <Banner {...bannerProps} title={title} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={title}
        message={bannerProps.message}
        isFullHeight
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <FlashList
          data={rows}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <Text numberOfLines={6} style={styles.row}>
              {item.text}
            </Text>
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
