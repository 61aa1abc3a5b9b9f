import sortBy from 'lodash/sortBy';
import { getLatestImportedDate } from '@/domain/cash-flow/coverage';
import type { Insight } from '@/types/insights';
import type { IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { memoizeByIdentity, memoizeByValue } from '@/utils/memoize';
import { detectCategoryIncreases } from './detectors/categoryIncreases';
import { detectChargesAfterCancellation } from './detectors/chargesAfterCancellation';
import { detectDuplicateCharges } from './detectors/duplicateCharges';
import { detectDuplicateSubscriptions } from './detectors/duplicateSubscriptions';
import { detectFeesAndInterest } from './detectors/feesAndInterest';
import { detectFrequentSmallSpend } from './detectors/frequentSmallSpend';
import { detectMissingCards } from './detectors/missingCards';
import { detectMissingMonths } from './detectors/missingMonths';
import { detectPriceIncreases } from './detectors/priceIncreases';
import { detectUpcomingRenewals } from './detectors/upcomingRenewals';
import { createInsightContext } from './insightContext';

const DETECTORS = [
  detectDuplicateSubscriptions,
  detectPriceIncreases,
  detectChargesAfterCancellation,
  detectUpcomingRenewals,
  detectDuplicateCharges,
  detectFeesAndInterest,
  detectFrequentSmallSpend,
  detectCategoryIncreases,
  detectMissingMonths,
  detectMissingCards,
];

function runDetectors(snapshot: Snapshot, today: IsoDate): Insight[] {
  const latestDate = getLatestImportedDate(snapshot);
  if (latestDate === null) {
    return [];
  }
  const context = createInsightContext(snapshot, today, latestDate);
  const insights = DETECTORS.flatMap((detect) => detect(context));
  return sortBy(insights, ({ amountAtStake }) => -amountAtStake.toNumber(), 'title');
}

const getCachedDetector = memoizeByIdentity((snapshot: Snapshot) =>
  memoizeByValue((today: IsoDate) => runDetectors(snapshot, today)),
);

/** Lists the insights that the user has not dismissed, the most money at stake first. */
export function findInsights(snapshot: Snapshot, today: IsoDate): Insight[] {
  return getCachedDetector(snapshot)(today).filter(
    ({ id }) => !snapshot.dismissedInsightIds.includes(id),
  );
}

/** Lists the dismissed insights that still apply. */
export function findDismissedInsights(snapshot: Snapshot, today: IsoDate): Insight[] {
  return getCachedDetector(snapshot)(today).filter(({ id }) =>
    snapshot.dismissedInsightIds.includes(id),
  );
}
