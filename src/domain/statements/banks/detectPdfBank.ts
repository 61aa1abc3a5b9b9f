import type { BankProfile } from '@/types/banks';
import { listBestProfiles } from './listBestProfiles';
import { createSignatureScorer, SINGLE_MENTION_SCORE } from './signatures';

interface PdfBankEvidence {
  /** Each page's text without its transactions, where other banks are mentioned. */
  pageTexts: readonly string[];
  metadata: readonly string[];
}

const FIRST_PAGE_WEIGHT = 2;

/** Returns null when no bank is named, or when several are named equally. */
export function detectPdfBank(
  { pageTexts, metadata }: PdfBankEvidence,
  profiles: readonly BankProfile[],
  regionCode: string | null,
): BankProfile | null {
  const [firstPage = '', ...laterPages] = pageTexts;
  // The small print is on the second or the last page. The pages between repeat one footer.
  const smallPrintPages = [...laterPages.slice(0, 2), ...laterPages.slice(2).slice(-1)];
  const scoreFirstPage = createSignatureScorer(firstPage, profiles);
  const scoreLaterPages = createSignatureScorer(smallPrintPages.join('\n'), profiles);
  const scoreMetadata = createSignatureScorer(metadata.join('\n'), profiles);

  const [bestProfile = null, ...tiedProfiles] = listBestProfiles(
    profiles,
    regionCode,
    (profile) => {
      const prominentScore = scoreFirstPage(profile) * FIRST_PAGE_WEIGHT + scoreMetadata(profile);
      const laterScore = scoreLaterPages(profile);
      // Small print also mentions payment services and partner banks in passing.
      return prominentScore > 0 || laterScore > SINGLE_MENTION_SCORE
        ? prominentScore + laterScore
        : 0;
    },
  );
  return tiedProfiles.length === 0 ? bestProfile : null;
}
