import type { ReactNode } from 'react';
import {
  Button,
  EmptyState,
  IconBadge,
  ListCardSegment,
  ListRow,
  navigateBack,
  ScreenList,
} from '@/components/ui';
import { listPastThreads } from '@/domain/chat/threads';
import { useSnapshot } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { toIsoDate } from '@/utils/dates';
import { formatNearbyDate } from '@/utils/formatNearbyDate';
import { formatCount } from '@/utils/text';
import { openChat } from './openChat';

export function PastChatList(): ReactNode {
  const summaries = listPastThreads(useSnapshot());
  const today = useToday();
  return (
    <ScreenList
      data={summaries}
      keyExtractor={({ thread }) => thread.id}
      renderItem={({ item: { thread, title, questionCount }, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === summaries.length - 1}>
          <ListRow
            title={title}
            subtitle={`${formatNearbyDate(toIsoDate(new Date(thread.createdAt)), today)} · ${formatCount(questionCount, 'question')}`}
            leading={<IconBadge icon="chatbubble-outline" />}
            onPress={() => openChat(thread.id)}
          />
        </ListCardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="time-outline"
          tone="neutral"
          title="No past chats"
          message="When you start a new chat, the one before it is kept here."
        >
          <Button label="Back to Chat" onPress={navigateBack} />
        </EmptyState>
      }
    />
  );
}
