import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '@/constants/theme';
import { listExchanges, type Exchange } from '@/domain/chat/threads';
import type { AnswerFacts, ChatMessage } from '@/types/chat';
import { AnswerBubble } from './AnswerBubble';
import { BasedOnSheet } from './BasedOnSheet';
import { QuestionBubble } from './Bubbles';
import { UnansweredReply } from './UnansweredReply';

interface MessageListProps {
  messages: readonly ChatMessage[];
  /** Opens at the first question instead of the latest one. */
  startsAtTop?: boolean;
}

export function MessageList({ messages, startsAtTop }: MessageListProps): ReactNode {
  const exchanges = useMemo(() => listExchanges(messages), [messages]);
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const isMotionReduced = useReducedMotion();
  const [sheetFacts, setSheetFacts] = useState<AnswerFacts | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const lastIndex = exchanges.length - 1;
  const latestMessage = messages.at(-1);
  const [initialMessage] = useState(latestMessage);

  // The latest question goes to the top, so that a tall answer is read from its headline.
  useEffect(() => {
    if (!latestMessage || latestMessage === initialMessage) {
      return;
    }
    void listRef.current?.scrollToIndex({ index: lastIndex, animated: !isMotionReduced });
    if (latestMessage.facts) {
      AccessibilityInfo.announceForAccessibility(
        latestMessage.facts.headline?.title ?? latestMessage.text,
      );
    }
  }, [latestMessage, initialMessage, lastIndex, isMotionReduced]);

  function showFigures(facts: AnswerFacts): void {
    Keyboard.dismiss();
    setSheetFacts(facts);
    setIsSheetVisible(true);
  }

  function renderExchange({ item: { question, answer } }: { item: Exchange }): ReactElement {
    return (
      <View style={styles.exchange}>
        <QuestionBubble text={question.text} />
        {answer ? (
          <AnswerBubble {...answer} onShowFigures={() => showFigures(answer.facts)} />
        ) : (
          <UnansweredReply key={question.id} question={question} />
        )}
      </View>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={exchanges}
        keyExtractor={({ question }) => question.id}
        renderItem={renderExchange}
        initialScrollIndex={startsAtTop || lastIndex < 1 ? undefined : lastIndex}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {sheetFacts && (
        <BasedOnSheet
          facts={sheetFacts}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  exchange: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
