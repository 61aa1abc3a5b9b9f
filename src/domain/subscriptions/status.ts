import type { Subscription } from '@/types/subscriptions';
import { isDigitalCategory } from './categoryGroups';

export function isActive({ status }: Subscription): boolean {
  return status === 'detected' || status === 'confirmed';
}

/** True until the user has answered "Still using this?". */
export function needsUsageAnswer({ status, unusedHint, categoryId }: Subscription): boolean {
  return status === 'detected' && !unusedHint && isDigitalCategory(categoryId);
}
