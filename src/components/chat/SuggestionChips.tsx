import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { suggestNextQuestions } from '@/domain/chat/suggestQuestions';
import { useSnapshot } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { ChatMessage } from '@/types/chat';

interface SuggestionChipsProps {
  messages: readonly ChatMessage[];
  onAsk: (question: string) => void;
}

export function SuggestionChips({ messages, onAsk }: SuggestionChipsProps): ReactNode {
  const snapshot = useSnapshot();
  const today = useToday();
  const questions = useMemo(
    () =>
      suggestNextQuestions(
        snapshot,
        today,
        messages.map(({ text }) => text),
      ),
    [snapshot, today, messages],
  );
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {questions.map((question) => (
          <Chip key={question} label={question} onPress={() => onAsk(question)} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
