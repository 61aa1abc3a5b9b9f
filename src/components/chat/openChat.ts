import { router } from 'expo-router';

export function openChat(threadId: string): void {
  router.push({ pathname: '/chats/[id]', params: { id: threadId } });
}
