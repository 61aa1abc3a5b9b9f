import type { ReactNode } from 'react';
import { Banner, Text } from '@/components/ui';
import type { SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import { useStartImport } from '@/hooks/useImportQueue';
import { formatDate } from '@/utils/formatDate';
import { formatList } from '@/utils/text';

/** Asks for a newer statement when the figure is out of date or misses an account's last days. */
export function FreshnessBanner({ safeToSpend }: { safeToSpend: SafeToSpend }): ReactNode {
  const startImport = useStartImport();
  const { isOutOfDate, cycleSource, laggingAccounts, needsNewerStatement } = safeToSpend;
  if (isOutOfDate) {
    const reason = cycleSource === 'calendar' ? 'That month has ended' : 'That payday has passed';
    return (
      <Banner
        tone="warning"
        icon="time"
        title="Safe to spend is out of date"
        message={`${reason}. Import a newer statement.`}
        onPress={startImport.submit}
      />
    );
  }
  if (laggingAccounts.length === 0) {
    return null;
  }
  const gaps = laggingAccounts.map(({ name, endDate }) => `${name} after ${formatDate(endDate)}`);
  const message = `Nothing is imported for ${formatList(gaps)}`;
  if (!needsNewerStatement) {
    return (
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {message}
      </Text>
    );
  }
  return (
    <Banner
      tone="warning"
      icon="time"
      title="You may have less to spend"
      message={message}
      onPress={startImport.submit}
    />
  );
}
