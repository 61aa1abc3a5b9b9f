import type { ReactNode } from 'react';
import { openTransactions } from '@/components/transactions/openTransactions';
import { TextButton } from '@/components/ui';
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
      <TextButton
        label="Dismiss"
        accessibilityLabel={`Dismiss: ${title}`}
        color="onSurfaceVariant"
        onPress={() => onDismiss(id)}
      />
    </>
  );
  return (
    <FindingCard {...INSIGHT_APPEARANCES[kind]} title={title} message={message} actions={actions}>
      {accountShares && <AccountShareBar shares={accountShares} />}
    </FindingCard>
  );
}
