import { router } from 'expo-router';

export function openSubscription(id: string): void {
  router.push({ pathname: '/subscriptions/[id]', params: { id } });
}
