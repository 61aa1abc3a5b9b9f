import { readFileSync } from 'node:fs';
import manifest from '@test/fixtures/edge-cases/manifest.json';
import { parseCsv } from '@test/support/parseCsv';

it.each(manifest)('reads $file exactly', async ({ file, locale, expected }) => {
  const bytes = readFileSync(require.resolve(`@test/fixtures/edge-cases/${file}`));

  const { rows, descriptions, warnings } = await parseCsv(bytes, { languageTag: locale });

  expect(rows.map(({ date, amount }) => [date, amount]).sort()).toEqual([...expected.rows].sort());
  expect(descriptions).toEqual(
    expect.arrayContaining(
      (expected.descriptionIncludes ?? []).map((text) => expect.stringContaining(text)),
    ),
  );
  expect(warnings).toEqual([]);
});
