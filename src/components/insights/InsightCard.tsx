import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openTransactions } from '@/components/spending/openTransactions';
import { Text, TextButton, Touchable } from '@/components/ui';
import { SIZES } from '@/constants/theme';
import { useStartImport } from '@/hooks/useImportQueue';
import type { Insight, InsightLink } from '@/types/insights';
import { formatCount } from '@/utils/text';
import { AccountShareBar } from './AccountShareBar';
import { FindingCard } from './FindingCard';
import { INSIGHT_APPEARANCES } from './insightAppearances';

interface InsightCardProps {
  insight: Insight;
  onDismiss: (insightId: string) => void;
}

function InsightLinkButton({ link }: { link: InsightLink }): ReactNode {
  const startImport = useStartImport();
  if (link.type === 'import') {
    return <TextButton label="Import it" onPress={startImport.submit} />;
  }
  const { title, filter, count } = link;
  return (
    <TextButton
      label={`See ${formatCount(count, 'transaction')}`}
      onPress={() => openTransactions(title, filter)}
    />
  );
}

export function InsightCard({ insight, onDismiss }: InsightCardProps): ReactNode {
  const { id, kind, title, message, link, accountShares } = insight;
  const actions = (
    <>
      <InsightLinkButton link={link} />
      <Touchable
        aria-label={`Dismiss: ${title}`}
        onPress={() => onDismiss(id)}
        style={styles.dismiss}
      >
        <Text variant="captionStrong" color="onSurfaceVariant">
          Dismiss
        </Text>
      </Touchable>
    </>
  );
  return (
    <FindingCard {...INSIGHT_APPEARANCES[kind]} title={title} message={message} actions={actions}>
      {accountShares && <AccountShareBar shares={accountShares} />}
    </FindingCard>
  );
}

const styles = StyleSheet.create({
  dismiss: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
