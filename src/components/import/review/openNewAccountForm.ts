import { router } from 'expo-router';

export function openNewAccountForm(sectionIndex: number): void {
  router.navigate({ pathname: '/import/account', params: { section: sectionIndex } });
}
