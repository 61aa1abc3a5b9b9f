import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip, IconButton, ScreenHeader, useIsLargeText } from '@/components/ui';
import { useStartNewChat } from '@/hooks/useChat';

export function ChatHeader(): ReactNode {
  const startNewChat = useStartNewChat();
  const isLargeText = useIsLargeText();
  return (
    <ScreenHeader overline="On this phone" title="Chat">
      <IconButton
        icon="time-outline"
        label="Past chats"
        onPress={() => router.navigate('/chats')}
      />
      <Chip
        label="New chat"
        icon={isLargeText ? undefined : 'create-outline'}
        onPress={startNewChat.submit}
      />
    </ScreenHeader>
  );
}
