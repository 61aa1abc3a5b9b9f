import { Fragment, useState, type ReactNode } from 'react';
import { Banner, Button, Divider, Sheet, Text, TextButton } from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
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
  const { visibleItems, hasMore, showMore } = usePagedItems(rows);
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
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        {visibleItems.map(({ text }, index) => (
          <Fragment key={index}>
            <Divider />
            <Text numberOfLines={6}>{text}</Text>
          </Fragment>
        ))}
        {hasMore && <TextButton label="Show more" onPress={showMore} />}
      </Sheet>
    </>
  );
}
