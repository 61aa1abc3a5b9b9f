import type { MerchantsByRegion } from '@/types/categorization';
import australia from './australia.json';
import austria from './austria.json';
import brazil from './brazil.json';
import canada from './canada.json';
import finland from './finland.json';
import france from './france.json';
import germany from './germany.json';
import india from './india.json';
import ireland from './ireland.json';
import netherlands from './netherlands.json';
import newZealand from './newZealand.json';
import norway from './norway.json';
import singapore from './singapore.json';
import spain from './spain.json';
import unitedKingdom from './unitedKingdom.json';
import unitedStates from './unitedStates.json';
import worldwide from './worldwide.json';

/**
 * Model-labelled merchants that have no shopfront, or that banks abbreviate. They override the
 * generated brands. `uncategorized` lists the names that say nothing about the category.
 * `domain/categorization/merchantEntries.ts` describes the entry format.
 */
export const LISTED_MERCHANTS: MerchantsByRegion = {
  AT: austria,
  AU: australia,
  BR: brazil,
  CA: canada,
  DE: germany,
  ES: spain,
  FI: finland,
  FR: france,
  GB: unitedKingdom,
  IE: ireland,
  IN: india,
  NL: netherlands,
  NO: norway,
  NZ: newZealand,
  SG: singapore,
  US: unitedStates,
  WORLDWIDE: worldwide,
};
