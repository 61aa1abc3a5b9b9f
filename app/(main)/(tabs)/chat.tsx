import { useState, type ReactNode } from 'react';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { ChatOffNotice } from '@/components/chat/ChatOffNotice';
import { ChatStart } from '@/components/chat/ChatStart';
import { Composer } from '@/components/chat/Composer';
import { MessageList } from '@/components/chat/MessageList';
import { SuggestionChips } from '@/components/chat/SuggestionChips';
import { Screen } from '@/components/ui';
import {
  useAskQuestion,
  useCurrentThreadId,
  useThreadMessages,
  useUnansweredState,
} from '@/hooks/useChat';
import { useModelStatus } from '@/hooks/useModelStatus';

export default function ChatScreen(): ReactNode {
  const modelStatus = useModelStatus() ?? 'available';
  const threadId = useCurrentThreadId();
  const messages = useThreadMessages(threadId);
  const [draft, setDraft] = useState('');
  const { ask } = useAskQuestion(setDraft);
  const isThinking = useUnansweredState(messages.at(-1)?.id) === 'thinking';
  const isChatOff = modelStatus !== 'available';
  const isEmpty = messages.length === 0;
  return (
    <Screen isTab isScrollable={false} header={<ChatHeader />}>
      {isChatOff && <ChatOffNotice status={modelStatus} />}
      {!isChatOff && isEmpty && <ChatStart onAsk={ask} />}
      {!isChatOff && !isEmpty && (
        <>
          <MessageList key={threadId} messages={messages} />
          {!isThinking && <SuggestionChips messages={messages} onAsk={ask} />}
        </>
      )}
      <Composer
        draft={draft}
        isChatOff={isChatOff}
        isThinking={isThinking}
        onChangeDraft={setDraft}
        onAsk={ask}
      />
    </Screen>
  );
}
