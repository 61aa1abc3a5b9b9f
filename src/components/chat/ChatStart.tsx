import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ImportButton } from '@/components/import/ImportButton';
import { Card, HeroIcon, IconBadge, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { suggestOpeningQuestions } from '@/domain/chat/suggestQuestions';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import { useSnapshot, useTable } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';

interface ChatStartProps {
  onAsk: (question: string) => void;
}

/** With less height, the icon would push the suggestions out of view. */
const MIN_HEIGHT_WITH_ICON = 480;

function SuggestionGrid({ onAsk }: ChatStartProps): ReactNode {
  const snapshot = useSnapshot();
  const today = useToday();
  const suggestions = useMemo(() => suggestOpeningQuestions(snapshot, today), [snapshot, today]);
  return (
    <View style={styles.grid}>
      {suggestions.map(({ question, icon }) => (
        <Touchable
          key={question}
          aria-label={question}
          onPress={() => onAsk(question)}
          style={styles.cell}
        >
          <Card style={styles.suggestion}>
            <IconBadge icon={icon} shape="square" />
            <Text variant="bodyStrong">{question}</Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

/** What an empty thread shows. */
export function ChatStart({ onAsk }: ChatStartProps): ReactNode {
  const hasData = listTransactionMonths(useTable('transactionsByMonth')).length > 0;
  const [height, setHeight] = useState(Infinity);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      {height >= MIN_HEIGHT_WITH_ICON && <HeroIcon icon="sparkles" size={62} />}
      <View style={styles.intro}>
        <Text role="heading" variant="title" align="center">
          Ask about your money
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {hasData
            ? 'Answers come from your own statements. Your questions never leave this phone.'
            : 'Answers come from your own statements, so import one to get started.'}
        </Text>
      </View>
      {hasData ? <SuggestionGrid onAsk={onAsk} /> : <ImportButton />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.lg },
  intro: { alignSelf: 'center', gap: SPACING.sm, maxWidth: 310 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
  suggestion: { flexGrow: 1, gap: SPACING.md },
});
