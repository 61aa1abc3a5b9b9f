import type { ReactNode } from 'react';
import { PastChatList } from '@/components/chat/PastChatList';
import { Screen, ScreenHeader } from '@/components/ui';

export default function PastChatsScreen(): ReactNode {
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader overline="On this phone" title="Past chats" navigation="back" />}
    >
      <PastChatList />
    </Screen>
  );
}
