import type { BankProfile } from '@/types/banks';
import { memoizeByIdentity } from '@/utils/memoize';
import { containsPhrase, normalizePhrase, splitFoldedWords } from '../values/words';

interface TextIndex {
  /** The normalized words, with a space at each end. */
  paddedText: string;
  words: Set<string>;
  hosts: string[];
  bankCodes: string[];
  /** The first IBAN, which is the account's own, without spaces and check digits. */
  iban: string;
}

const NAME_SCORE = 3;
const LEGAL_NAME_SCORE = 4;
const DOMAIN_SCORE = 8;
const BANK_CODE_SCORE = 3;
const FIRST_MENTION_SCORE = 4;
const MAX_REPETITION_SCORE = 3;

const MAX_TEXT_LENGTH = 20_000;

/** Matches a host name: `www.marcus.co.uk`. */
const HOST_PATTERN = /\b[a-z\d-]{1,40}(?:\.[a-z\d-]{1,40}){1,5}/g;

/** Matches a BIC or an IFSC: `MONZGB2L`, `KKBK0000123`. */
const BANK_CODE_PATTERN = /\b[A-Z]{4}[A-Z\d]{4}(?:[A-Z\d]{3})?\b/g;

/** Captures the country and the start of the account part of an IBAN: `NL02 INGB 0001 2345`. */
const IBAN_PATTERN = /\b([A-Z]{2})\d\d((?: ?[A-Z\d]){11,16})/;

const listNames = memoizeByIdentity((profiles: readonly BankProfile[]) =>
  profiles.flatMap((profile) => {
    const { names = [], legalNames = [] } = profile.signatures ?? {};
    return [...names, ...legalNames].map((name, index) => ({
      profile,
      phrase: normalizePhrase(name),
      score: index < names.length ? NAME_SCORE : NAME_SCORE + LEGAL_NAME_SCORE,
    }));
  }),
);

function indexText(fullText: string): TextIndex {
  const text = fullText.slice(0, MAX_TEXT_LENGTH);
  const words = splitFoldedWords(text);
  const [, country = '', accountPart = ''] = IBAN_PATTERN.exec(text) ?? [];
  return {
    paddedText: ` ${words.join(' ')} `,
    words: new Set(words),
    hosts: [...new Set(text.toLowerCase().match(HOST_PATTERN))].filter((host) =>
      Number.isNaN(Number(host)),
    ),
    bankCodes: [...new Set(text.match(BANK_CODE_PATTERN))],
    iban: country + accountPart.split(' ').join(''),
  };
}

function scoreNames(
  { paddedText, words }: TextIndex,
  profiles: readonly BankProfile[],
): Map<BankProfile, number> {
  const mentions = listNames(profiles)
    .filter(({ phrase }) => phrase.split(' ').every((word) => words.has(word)))
    .map((name) => ({
      ...name,
      count: paddedText.split(` ${name.phrase} `).length - 1,
      offset: paddedText.indexOf(` ${name.phrase} `),
    }))
    .filter(({ count }) => count > 0);
  // `Bank of Scotland` inside `Royal Bank of Scotland` is no mention of its own.
  const ownMentions = mentions.filter(
    ({ profile, phrase, count }) =>
      !mentions.some(
        (other) =>
          other.profile !== profile &&
          other.phrase !== phrase &&
          other.count >= count &&
          containsPhrase(other.phrase, phrase),
      ),
  );
  const firstOffset = Math.min(...ownMentions.map(({ offset }) => offset));
  const scores = new Map<BankProfile, number>();
  for (const profile of new Set(ownMentions.map((mention) => mention.profile))) {
    const bankMentions = ownMentions.filter((mention) => mention.profile === profile);
    const repetitionCount = Math.max(...bankMentions.map(({ count }) => count)) - 1;
    scores.set(
      profile,
      Math.max(...bankMentions.map(({ score }) => score)) +
        Math.min(repetitionCount, MAX_REPETITION_SCORE) +
        (bankMentions.some(({ offset }) => offset === firstOffset) ? FIRST_MENTION_SCORE : 0),
    );
  }
  return scores;
}

function scoreIdentifiers(index: TextIndex, { signatures = {} }: BankProfile): number {
  const { domains = [], bankCodes = [], ibanPrefixes = [] } = signatures;
  const hasDomain = domains.some((domain) =>
    index.hosts.some((host) => `.${host}`.endsWith(`.${domain}`)),
  );
  const hasBankCode = bankCodes.some((prefix) =>
    index.bankCodes.some((code) => code.startsWith(prefix)),
  );
  const hasIban = ibanPrefixes.some((prefix) => index.iban.startsWith(prefix));
  return (
    (hasDomain ? DOMAIN_SCORE : 0) +
    (hasBankCode ? BANK_CODE_SCORE : 0) +
    (hasIban ? BANK_CODE_SCORE : 0)
  );
}

/** The score of a text whose only evidence is one mention of a brand name. */
export const SINGLE_MENTION_SCORE = NAME_SCORE + FIRST_MENTION_SCORE;

/** Returns a function that scores how strongly `text` names a bank. 0 means not at all. */
export function createSignatureScorer(
  text: string,
  profiles: readonly BankProfile[],
): (profile: BankProfile) => number {
  if (text.trim() === '') {
    return () => 0;
  }
  const index = indexText(text);
  const nameScores = scoreNames(index, profiles);
  return (profile) => (nameScores.get(profile) ?? 0) + scoreIdentifiers(index, profile);
}
