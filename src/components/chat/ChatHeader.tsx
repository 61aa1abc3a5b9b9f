import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip, IconButton, ScreenHeader } from '@/components/ui';
import { useStartNewChat } from '@/hooks/useChat';

export function ChatHeader(): ReactNode {
  const startNewChat = useStartNewChat();
  return (
    <ScreenHeader overline="On this phone" title="Chat">
      <IconButton
        icon="time-outline"
        label="Past chats"
        onPress={() => router.navigate('/chats')}
      />
      <Chip label="New chat" icon="create-outline" onPress={startNewChat.submit} />
    </ScreenHeader>
  );
}
