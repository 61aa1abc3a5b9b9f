/** Writes the bundled brand list and its licence notice from name-suggestion-index. */
import { readFileSync, writeFileSync } from 'node:fs';
import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {
  MIN_DISTINCTIVE_LENGTH,
  WHOLE_NAME_MARKER,
  WORLDWIDE,
} from '@/domain/categorization/merchantEntries';
import { MAX_PHRASE_WORD_COUNT, splitWords, toPhraseKey } from '@/domain/categorization/words';
import { groupByKey } from '@/utils/groupByKey';
import tagsByCategory from './brandTagsByCategory.json';
import ordinaryWordBrands from './ordinaryWordBrands.json';

const SOURCE_DIRECTORY = 'node_modules/name-suggestion-index';
const OUTPUT_DIRECTORY = 'src/data/generated';

const MIN_KEY_LENGTH = 3;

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

/** Most of these operators are utilities, whose name on a statement is an energy bill. */
const CHARGING_OPERATORS_PATH = 'operators/amenity/charging_station';

interface SourceItem {
  displayName: string;
  locationSet: { include?: unknown[] };
  tags: Record<string, string>;
}

type SourceIndex = Record<string, { items: SourceItem[] }>;

interface Brand {
  key: string;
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
      splitWords(name).length <= MAX_PHRASE_WORD_COUNT,
  );
}

/** A brand with several kinds of outlet takes the first category of `tagsByCategory`. */
function listBrands(source: SourceIndex): Brand[] {
  const brands = Object.entries(tagsByCategory).flatMap(([categoryId, tags]) =>
    tags
      .flatMap((tag) => [`brands/${tag}`, `operators/${tag}`])
      .filter((path) => path !== CHARGING_OPERATORS_PATH)
      .flatMap((path) => source[path]?.items ?? [])
      .flatMap((item) => {
        const name = findName(item);
        return name
          ? listRegionCodes(item).map((regionCode) => ({
              key: toPhraseKey(name),
              name,
              regionCode,
              categoryId,
            }))
          : [];
      }),
  );
  return uniqBy(brands, ({ key, regionCode }) => `${key} ${regionCode}`);
}

/**
 * The source's names of shops, schools and councils hold many common words, surnames and towns.
 * `ordinaryWordBrands` is a model-labelled list of the brands that this count misses.
 */
function findOrdinaryWords(source: SourceIndex): Set<string> {
  const names = uniq(
    Object.values(source).flatMap(({ items }) => items.map(({ displayName }) => displayName)),
  );
  const laterWords = names.flatMap((name) => splitWords(name).slice(1));
  const frequentWords = Object.entries(countBy(laterWords, 'key'))
    .filter(([, count]) => count >= MIN_ORDINARY_WORD_COUNT)
    .map(([key]) => key);
  return new Set([...frequentWords, ...ordinaryWordBrands]);
}

/** Formats one brand in all of its regions, as `domain/categorization/brands.ts` reads it. */
function formatRecord(brands: [Brand, ...Brand[]], ordinaryWords: Set<string>): string {
  const [{ key, name, categoryId }] = brands;
  const isOrdinary = key.length < MIN_DISTINCTIVE_LENGTH || ordinaryWords.has(key);
  const regionCodes = brands.map(({ regionCode }) => regionCode).sort();
  return [key, isOrdinary ? WHOLE_NAME_MARKER + name : name, categoryId, ...regionCodes].join('|');
}

function writeBrands(source: SourceIndex): void {
  const brands = listBrands(source);
  const ordinaryWords = findOrdinaryWords(source);
  const groups = groupByKey(brands, ({ key, categoryId }) => `${key} ${categoryId}`);
  const records = [...groups.values()].map((group) => formatRecord(group, ordinaryWords));
  const lines = records.sort().map((record) => JSON.stringify(record));
  writeFileSync(`${OUTPUT_DIRECTORY}/brands.json`, `[\n${lines.join(',\n')}\n]\n`);
  console.log(`Wrote ${uniqBy(brands, 'key').length} brands`);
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
writeBrands(source);
writeLicenseNotice();
