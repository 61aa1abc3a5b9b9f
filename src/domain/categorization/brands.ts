import sortedIndex from 'lodash/sortedIndex';
import generatedBrands from '@/data/generated/brands.json';
import { type KnownMerchant, parseSpelling, WORLDWIDE } from './merchantEntries';

/**
 * Records of the form `key|name|categoryId|regionCode|...`. They are sorted for binary search,
 * because building an index of them would block the phone for about 200 ms.
 */
const BRAND_RECORDS: readonly string[] = generatedBrands;

/** A shorter brand of another region is more likely to be an unrelated local business. */
const MIN_FOREIGN_KEY_LENGTH = 8;

/** Whether the phrase key of any brand starts with `keyPrefix`. */
export function hasBrandWithPrefix(keyPrefix: string): boolean {
  return BRAND_RECORDS[sortedIndex(BRAND_RECORDS, keyPrefix)]?.startsWith(keyPrefix) ?? false;
}

function listRecords(key: string): string[] {
  const prefix = `${key}|`;
  const start = sortedIndex(BRAND_RECORDS, prefix);
  let end = start;
  while (BRAND_RECORDS[end]?.startsWith(prefix)) {
    end += 1;
  }
  return BRAND_RECORDS.slice(start, end);
}

function parseBrand(record: string, regionCode: string): KnownMerchant {
  const [, markedName = '', categoryId = '', ...regionCodes] = record.split('|');
  const { text: name, scope } = parseSpelling(markedName);
  return {
    name,
    categoryId,
    spelling: name,
    scope: scope === 'whole' ? 'whole' : 'start',
    isLocal: regionCodes.includes(regionCode) || regionCodes.includes(WORLDWIDE),
  };
}

/** Finds the shop brand whose name has the phrase key `key`. */
export function findBrand(key: string, regionCode: string): KnownMerchant | undefined {
  const candidates = listRecords(key).map((record) => parseBrand(record, regionCode));
  const localBrand = candidates.find(({ isLocal }) => isLocal);
  if (localBrand || key.length < MIN_FOREIGN_KEY_LENGTH) {
    return localBrand;
  }
  const foreignBrand = candidates.find(({ scope }) => scope !== 'whole');
  return foreignBrand && { ...foreignBrand, scope: 'whole' };
}
