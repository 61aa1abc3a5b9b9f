/** Writes the bundled brand list and its licence notice from name-suggestion-index. */
import { readFileSync, writeFileSync } from 'node:fs';
import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { WHOLE_NAME_MARKER, WORLDWIDE } from '@/domain/categorization/merchantEntries';
import { splitWords, toPhraseKey } from '@/domain/categorization/words';
import type { MerchantsByRegion } from '@/types/categorization';
import tagsByCategory from './brandTagsByCategory.json';

const SOURCE_DIRECTORY = 'node_modules/name-suggestion-index';
const OUTPUT_DIRECTORY = 'src/data/generated';

const MIN_KEY_LENGTH = 3;
const MAX_WORD_COUNT = 5;

/** A shorter name is too likely to be the start of an unrelated business's name. */
const MIN_DISTINCTIVE_KEY_LENGTH = 5;

/** A word is ordinary when it occurs in this many names, other than as their first word. */
const MIN_ORDINARY_WORD_COUNT = 2;

/** Matches a name in the Latin script, as card networks print it: `Café Rouge`. */
const LATIN_NAME_PATTERN = /^(?=.*[a-z])[\w\u00c0-\u024f &+'’.!-]+$/i;

/** Matches a country or one of its subdivisions, and captures the country: `gb-lon.geojson`. */
const COUNTRY_LOCATION_PATTERN = /^([a-z]{2})(?:-|$)/;

/** The UN M49 codes of the world and of Europe. */
const WORLDWIDE_LOCATIONS = ['001', '150'];

/** The source's code for metropolitan France, and its alternative code for the UK. */
const REGION_CODE_ALIASES: Record<string, string> = { FX: 'FR', UK: 'GB' };

interface SourceItem {
  displayName: string;
  locationSet: { include?: unknown[] };
  tags: Record<string, string>;
}

type SourceIndex = Record<string, { items: SourceItem[] }>;

interface Brand {
  name: string;
  regionCode: string;
  categoryId: string;
}

function readSourceFile(path: string): string {
  return readFileSync(`${SOURCE_DIRECTORY}/${path}`, 'utf8');
}

function listRegionCodes({ locationSet }: SourceItem): string[] {
  const locations = (locationSet.include ?? []).map(String);
  if (locations.some((location) => WORLDWIDE_LOCATIONS.includes(location))) {
    return [WORLDWIDE];
  }
  return locations.flatMap((location) => {
    const code = COUNTRY_LOCATION_PATTERN.exec(location)?.[1]?.toUpperCase();
    return code ? [REGION_CODE_ALIASES[code] ?? code] : [];
  });
}

function findName({ tags }: SourceItem): string | undefined {
  return [tags.brand, tags['brand:en'], tags.name, tags['name:en'], tags.operator].find(
    (name) =>
      name !== undefined &&
      LATIN_NAME_PATTERN.test(name) &&
      toPhraseKey(name).length >= MIN_KEY_LENGTH &&
      splitWords(name).length <= MAX_WORD_COUNT,
  );
}

/** A brand with several kinds of outlet takes the first category of `tagsByCategory`. */
function listBrands(source: SourceIndex): Brand[] {
  const brands = Object.entries(tagsByCategory).flatMap(([categoryId, tags]) =>
    tags
      .flatMap((tag) => [`brands/${tag}`, `operators/${tag}`])
      .flatMap((path) => source[path]?.items ?? [])
      .flatMap((item) => {
        const name = findName(item);
        return name
          ? listRegionCodes(item).map((regionCode) => ({ name, regionCode, categoryId }))
          : [];
      }),
  );
  return uniqBy(brands, ({ name, regionCode }) => `${regionCode} ${toPhraseKey(name)}`);
}

/** The source's names of shops, schools and councils hold common words, surnames and towns. */
function findOrdinaryWords(source: SourceIndex): Set<string> {
  const names = uniq(
    Object.values(source).flatMap(({ items }) => items.map(({ displayName }) => displayName)),
  );
  const laterWords = names.flatMap((name) => splitWords(name).slice(1));
  return new Set(
    Object.entries(countBy(laterWords, 'key'))
      .filter(([, count]) => count >= MIN_ORDINARY_WORD_COUNT)
      .map(([key]) => key),
  );
}

function groupBrands(brands: readonly Brand[], ordinaryWords: Set<string>): MerchantsByRegion {
  const brandsByRegion: MerchantsByRegion = {};
  for (const { name, regionCode, categoryId } of sortBy(brands, [
    'regionCode',
    'categoryId',
    'name',
  ])) {
    const key = toPhraseKey(name);
    const isOrdinary = key.length < MIN_DISTINCTIVE_KEY_LENGTH || ordinaryWords.has(key);
    const entriesByCategory = (brandsByRegion[regionCode] ??= {});
    (entriesByCategory[categoryId] ??= []).push(isOrdinary ? WHOLE_NAME_MARKER + name : name);
  }
  return brandsByRegion;
}

function writeBrands(brandsByRegion: MerchantsByRegion): void {
  const lines = Object.entries(brandsByRegion).map(
    ([regionCode, entriesByCategory]) => `"${regionCode}":${JSON.stringify(entriesByCategory)}`,
  );
  writeFileSync(`${OUTPUT_DIRECTORY}/brands.json`, `{\n${lines.join(',\n')}\n}\n`);
}

function writeLicenseNotice(): void {
  const { version } = JSON.parse(readSourceFile('package.json'));
  const credit = [
    '# Source of brands.json',
    `\`scripts/generateBrands.ts\` derives \`brands.json\` from name-suggestion-index ${version}`,
  ].join('\n\n');
  writeFileSync(
    `${OUTPUT_DIRECTORY}/brands.LICENSE.md`,
    `${credit}\n(https://github.com/osmlab/name-suggestion-index).\n\n${readSourceFile('LICENSE.md')}`,
  );
}

const source: SourceIndex = JSON.parse(readSourceFile('dist/json/nsi.min.json')).nsi;
const brands = listBrands(source);
writeBrands(groupBrands(brands, findOrdinaryWords(source)));
writeLicenseNotice();
console.log(`Wrote ${uniqBy(brands, ({ name }) => toPhraseKey(name)).length} distinct brands`);
