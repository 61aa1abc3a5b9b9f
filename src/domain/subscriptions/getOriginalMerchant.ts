import type { MerchantAlias } from '@/types/categories';

/** Returns the name that `merchant` had before the user renamed it. */
export function getOriginalMerchant(aliases: readonly MerchantAlias[], merchant: string): string {
  return aliases.find(({ alias }) => alias === merchant)?.merchant ?? merchant;
}
