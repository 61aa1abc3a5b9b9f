import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ImportButton } from '@/components/import/ImportButton';
import { Banner, Button, Divider, Icon, openTab, Text, Touchable } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import type { AnswerFacts } from '@/types/chat';
import { formatCount } from '@/utils/text';
import { ReplyBubble } from './Bubbles';
import { MonthChart } from './MonthChart';
import { RankingChart } from './RankingChart';

interface AnswerBubbleProps {
  text: string;
  facts: AnswerFacts;
  onShowFigures: () => void;
}

function BasedOnButton({
  figureCount,
  onPress,
}: {
  figureCount: number;
  onPress: () => void;
}): ReactNode {
  const label = `Based on ${formatCount(figureCount, 'figure')}`;
  return (
    <View style={styles.footer}>
      <Divider />
      <Touchable aria-label={label} onPress={onPress} style={styles.basedOn}>
        <Icon name="shield-checkmark-outline" size={16} color="primary" />
        <Text variant="captionStrong" color="primary" style={styles.fill}>
          {label}
        </Text>
        <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
      </Touchable>
    </View>
  );
}

export function AnswerBubble({ text, facts, onShowFigures }: AnswerBubbleProps): ReactNode {
  const { headline, chart, caveats, action, figures } = facts;
  return (
    <ReplyBubble>
      {headline && (
        <Banner
          tone={headline.tone}
          icon={headline.tone === 'primary' ? 'sparkles' : undefined}
          title={headline.title}
          message={headline.detail}
        />
      )}
      <Text selectable>{text}</Text>
      {chart?.kind === 'months' && <MonthChart bars={chart.bars} />}
      {chart?.kind === 'ranking' && <RankingChart bars={chart.bars} />}
      {caveats.length > 0 && (
        <View style={styles.caveats}>
          <Icon name="information-circle-outline" size={16} color="onSurfaceVariant" />
          <Text variant="caption" color="onSurfaceVariant" style={styles.fill}>
            {caveats.join(' ')}
          </Text>
        </View>
      )}
      {action === 'import' && <ImportButton />}
      {action === 'add-net-worth' && (
        <Button
          label="Open Net Worth"
          variant="secondary"
          isCompact
          onPress={() => openTab('/net-worth')}
        />
      )}
      {figures.length > 0 && <BasedOnButton figureCount={figures.length} onPress={onShowFigures} />}
    </ReplyBubble>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caveats: { flexDirection: 'row', gap: SPACING.xs },
  footer: { marginBottom: -SPACING.lg },
  basedOn: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
});
