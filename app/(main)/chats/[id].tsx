import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MessageList } from '@/components/chat/MessageList';
import {
  DeleteAction,
  navigateBackWithToast,
  NotFoundScreen,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useDeleteChat, useThreadMessages } from '@/hooks/useChat';
import { toIsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';

export default function PastChatScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const messages = useThreadMessages(id);
  const deleteChat = useDeleteChat();
  const [firstMessage] = messages;

  if (!firstMessage) {
    return <NotFoundScreen subject="chat" isClosing={!deleteChat.isIdle} />;
  }
  const title = formatDate(toIsoDate(new Date(firstMessage.createdAt)), 'dayMonthYear');
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader overline="Past chat" title={title} navigation="back">
          <DeleteAction
            subject="chat"
            message="This removes its questions and answers. Your statements stay as they are."
            isLoading={deleteChat.isPending}
            onConfirm={() => deleteChat.submit(id, () => navigateBackWithToast('Chat deleted'))}
          />
        </ScreenHeader>
      }
    >
      <MessageList messages={messages} startsAtTop />
    </Screen>
  );
}
