import { router } from 'expo-router';

export function openChat(threadId: string): void {
  router.navigate({ pathname: '/chats/[id]', params: { id: threadId } });
}
