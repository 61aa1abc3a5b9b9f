import { BANK_PROFILES } from '@/data/banks/bankProfiles';
import { parseCsvStatement } from '@/domain/statements/csv/parseCsvStatement';
import { readCsvTable } from '@/domain/statements/csv/readCsvTable';
import { skipCheckpoint } from '@/utils/chunks';

export function buildLocale(languageTag = 'en-GB') {
  return {
    languageTag,
    regionCode: languageTag.slice(-2),
    currencyCode: null,
    decimalSeparator: (0.5).toLocaleString(languageTag)[1],
  };
}

/** `content` is a file's bytes, or its lines. */
export function readCsv(content) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join('\n')) : content;
  return readCsvTable(bytes, skipCheckpoint);
}

/** Returns the statement, with the fields of its first account and that account's row values. */
export async function parseCsv(content, { languageTag, bankId, overrides = {} } = {}) {
  const statement = await parseCsvStatement(await readCsv(content), {
    bankProfile: BANK_PROFILES.find((profile) => profile.bankId === bankId) ?? null,
    locale: buildLocale(languageTag),
    today: '2026-12-31',
    overrides,
    checkpoint: skipCheckpoint,
  });
  const [account] = statement.accounts;
  return {
    ...statement,
    ...account,
    dates: account.rows.map(({ date }) => date),
    amounts: account.rows.map(({ amount }) => amount),
    descriptions: account.rows.map(({ description }) => description),
  };
}
