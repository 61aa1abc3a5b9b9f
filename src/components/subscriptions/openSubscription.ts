import { router } from 'expo-router';

export function openSubscription(id: string): void {
  router.navigate({ pathname: '/subscriptions/[id]', params: { id } });
}
