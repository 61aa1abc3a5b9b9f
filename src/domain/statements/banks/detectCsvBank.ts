import type { BankProfile } from '@/types/banks';
import { matchLayout, type LayoutMatch } from '../csv/mapping/matchLayout';
import { findAccountColumn } from '../csv/mapping/optionalColumns';
import type { CsvTable } from '../csv/readCsvTable';
import { hasRole } from '../csv/table/headerRoles';
import { listBestProfiles, operatesInRegion } from './listBestProfiles';
import { createSignatureScorer } from './signatures';

/** A matching layout outweighs any signature. Signatures decide between banks that share one. */
const LAYOUT_SCORE = 100;

/** How many header names identify a bank when the header is not exactly the layout's. */
const MIN_SHARED_NAME_COUNT = 8;
const MIN_SHARED_NAME_COUNT_IN_REGION = 6;
const MIN_SIMILARITY = 0.85;
const MIN_SIMILARITY_OF_SHORT_HEADER = 0.9;

function identifiesBank(
  { layout, isExact, hasEveryName, sharedCount, similarity }: LayoutMatch,
  isInRegion: boolean,
): boolean {
  if (layout.detection === 'generic' || (layout.detection === 'regional' && !isInRegion)) {
    return false;
  }
  return (
    isExact ||
    (hasEveryName && !layout.detection) ||
    (sharedCount >= MIN_SHARED_NAME_COUNT && similarity >= MIN_SIMILARITY) ||
    (isInRegion &&
      sharedCount >= MIN_SHARED_NAME_COUNT_IN_REGION &&
      similarity >= MIN_SIMILARITY_OF_SHORT_HEADER)
  );
}

/** Returns the text that is about the user's own account, and none from a transaction. */
function collectAccountText(table: CsvTable): string {
  const ownBankColumns = table.columns.filter((column) => hasRole(column, 'ownBank'));
  const columns = [findAccountColumn(table), ...ownBankColumns];
  return [table.preambleText, ...columns.map((column) => column?.sampleValue ?? '')].join('\n');
}

/** Of banks that share a layout and are otherwise equal, returns the first in `profiles`. */
export function detectCsvBank(
  table: CsvTable,
  profiles: readonly BankProfile[],
  regionCode: string | null,
): BankProfile | null {
  const scoreSignatures = createSignatureScorer(collectAccountText(table), profiles);
  const [bestProfile = null] = listBestProfiles(profiles, regionCode, (profile) => {
    const layoutScores = (profile.csvLayouts ?? [])
      .flatMap((layout) => matchLayout(table, layout) ?? [])
      .filter((match) => identifiesBank(match, operatesInRegion(profile, regionCode)))
      .map(({ similarity }) => LAYOUT_SCORE + similarity);
    return Math.max(0, ...layoutScores) + scoreSignatures(profile);
  });
  return bestProfile;
}
