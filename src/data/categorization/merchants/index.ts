import type { MerchantsByRegion } from '@/types/categorization';
import unitedKingdom from './unitedKingdom.json';
import worldwide from './worldwide.json';

/**
 * Model-labelled merchants that have no shopfront, or that banks abbreviate. They override the
 * generated brands. `uncategorized` lists the names that say nothing about the category.
 * `domain/categorization/merchantEntries.ts` describes the entry format.
 */
export const LISTED_MERCHANTS: MerchantsByRegion = {
  GB: unitedKingdom,
  WORLDWIDE: worldwide,
};
