import type { BankProfile } from '@/types/banks';

export function operatesInRegion({ countries }: BankProfile, regionCode: string | null): boolean {
  return regionCode !== null && countries.includes(regionCode);
}

/** Lists the profiles with the highest positive score. Those in the device's region win a tie. */
export function listBestProfiles(
  profiles: readonly BankProfile[],
  regionCode: string | null,
  scoreProfile: (profile: BankProfile) => number,
): BankProfile[] {
  const scores = profiles.map(scoreProfile);
  const bestScore = Math.max(...scores);
  const bestProfiles = profiles.filter((_, index) => bestScore > 0 && scores[index] === bestScore);
  const localProfiles = bestProfiles.filter((profile) => operatesInRegion(profile, regionCode));
  return localProfiles.length > 0 ? localProfiles : bestProfiles;
}
