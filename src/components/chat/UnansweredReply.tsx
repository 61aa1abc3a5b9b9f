import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Banner, Button, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAskQuestion, useUnansweredState } from '@/hooks/useChat';
import { useModelStatus } from '@/hooks/useModelStatus';
import type { ChatMessage } from '@/types/chat';
import { ReplyBubble } from './Bubbles';

/** Stands where the answer to `question` will be: the thinking state, or the error with Retry. */
export function UnansweredReply({ question }: { question: ChatMessage }): ReactNode {
  const state = useUnansweredState(question.id);
  const isModelAvailable = useModelStatus() === 'available';
  const { retry } = useAskQuestion();
  if (state === 'thinking') {
    return (
      <ReplyBubble isCompact>
        <View aria-live="polite" style={styles.thinking}>
          <ActivityIndicator size={16} />
          <Text color="onSurfaceVariant">Working it out…</Text>
        </View>
      </ReplyBubble>
    );
  }
  return (
    <ReplyBubble>
      <View role="alert">
        <Banner
          tone="error"
          title="Couldn't answer; try again"
          message={state === 'timed-out' ? "Your phone's AI model took too long." : undefined}
        />
      </View>
      <Button
        label="Retry"
        icon="refresh"
        variant="secondary"
        isCompact
        disabled={!isModelAvailable}
        onPress={() => retry(question)}
      />
    </ReplyBubble>
  );
}

const styles = StyleSheet.create({
  thinking: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
