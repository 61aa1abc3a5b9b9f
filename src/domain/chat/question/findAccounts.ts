import subjectWords from '@/data/chat/subjects.json';
import type { Account } from '@/types/accounts';
import { formatList } from '@/utils/text';
import { createStemIndex, indexPhraseLists, matchPhraseAt } from '../text/stemIndex';
import { listStems, scanTokens, type Token } from '../text/tokenize';
import { getVocabularyStems } from '../text/vocabulary';
import { splitIntoStems } from '../text/words';
import { listNicknames } from './findMerchants';
import type { LedgerMerchantIndex } from './merchantIndex';
import type { Subject, SubjectMatch } from './query';

/** `Tesco` is the shop and `savings` is a figure; `Tesco card` and `savings account` are accounts. */
function listNamePhrases(name: string, merchantIndex: LedgerMerchantIndex): string[] {
  const stems = splitIntoStems(name);
  const [firstStem = ''] = stems;
  const isDistinctive = (stem: string): boolean => !getVocabularyStems().has(stem);
  const fullName = stems.join(' ');
  const shortNames = isDistinctive(firstStem) ? [firstStem] : [];
  return [
    ...[fullName, ...shortNames].flatMap((phrase) => [`${phrase} account`, `${phrase} card`]),
    ...(stems.length > 1 || isDistinctive(firstStem) ? [fullName] : []),
    ...shortNames.filter((stem) => !merchantIndex.byPrefix.has(stem)),
    ...listNicknames(stems),
  ];
}

function listAccountPhrases(
  { name, bankName }: Account,
  merchantIndex: LedgerMerchantIndex,
): string[] {
  return [name, bankName ?? '']
    .filter((text) => splitIntoStems(text).length > 0)
    .flatMap((text) => listNamePhrases(text, merchantIndex));
}

export function toAccountSubject(accounts: readonly Account[], fallbackName = ''): Subject {
  return {
    kind: 'account',
    name: formatList(accounts.map(({ name }) => name)) || fallbackName,
    accountIds: accounts.map(({ id }) => id),
  };
}

/** Finds accounts by name, by bank, by type, or by bank and type: `Chase credit card`. */
export function findAccounts(
  tokens: readonly Token[],
  accounts: readonly Account[],
  merchantIndex: LedgerMerchantIndex,
): SubjectMatch[] {
  const stems = listStems(tokens);
  const typeIndex = indexPhraseLists(subjectWords.accountTypes);
  const nameIndex = createStemIndex(
    accounts.map((account) => [account, listAccountPhrases(account, merchantIndex)] as const),
  );
  return scanTokens(tokens, (start) => {
    const nameMatch = matchPhraseAt(nameIndex, stems, start);
    const typeMatch = matchPhraseAt(typeIndex, stems, start + (nameMatch?.length ?? 0));
    if (!nameMatch && !typeMatch) {
      return null;
    }
    const matchedAccounts = accounts.filter(
      (account) =>
        (nameMatch?.values.includes(account) ?? true) &&
        (typeMatch?.values.includes(account.type) ?? true),
    );
    const [typeName = ''] = subjectWords.accountTypes[typeMatch?.values[0] ?? 'current'];
    const length = (nameMatch?.length ?? 0) + (typeMatch?.length ?? 0);
    return { start, length, subject: toAccountSubject(matchedAccounts, `a ${typeName}`) };
  });
}
