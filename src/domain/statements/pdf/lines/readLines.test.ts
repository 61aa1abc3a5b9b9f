import { buildPdfText, buildTextItem } from '@test/support/pdfText';
import { skipCheckpoint } from '@/utils/chunks';
import { readLines } from './readLines';

async function readTexts(...items) {
  return (await readLines([items], skipCheckpoint)).map(({ text }) => text);
}

async function readTokens(pageText) {
  const lines = await readLines(buildPdfText(pageText).pages, skipCheckpoint);
  return lines.flatMap(({ tokens }) => tokens);
}

describe('lines', () => {
  it('join items whose baselines differ slightly, from left to right', async () => {
    expect(
      await readTexts(buildTextItem('4.50', 200, 100), buildTextItem('CAFE', 40, 102)),
    ).toEqual(['CAFE 4.50']);
  });

  it('join the fragments of a word', async () => {
    expect(await readTexts(buildTextItem('Bal', 0, 100), buildTextItem('ance', 14.4, 100))).toEqual(
      ['Balance'],
    );
  });

  it('keep a date apart from the description that touches it', async () => {
    expect(await readTexts(buildTextItem('15/03', 0, 100), buildTextItem('CAFE', 24, 100))).toEqual(
      ['15/03 CAFE'],
    );
  });

  it('hold overprinted bold text once', async () => {
    expect(
      await readTexts(buildTextItem('4.50', 200, 100), buildTextItem('4.50', 200.3, 100)),
    ).toEqual(['4.50']);
  });

  it('omit invisibly small text', async () => {
    expect(
      await readTexts(buildTextItem('*start*', 0, 90, 1), buildTextItem('CAFE', 0, 100)),
    ).toEqual(['CAFE']);
  });

  it('omit borders drawn with characters', async () => {
    expect(await readTexts(buildTextItem('|-----DEPOSITS-----|', 0, 100))).toEqual(['DEPOSITS']);
  });

  it('are page margins when most pages repeat them', async () => {
    const { pages } = buildPdfText('Sheet 1\nCAFE', 'Sheet 2\nBAKERY');

    const lines = await readLines(pages, skipCheckpoint);

    expect(lines.map(({ isPageMargin }) => isPageMargin)).toEqual([true, false, true, false]);
  });
});

it.each([
  ['5 de enero de 2026 CAFE', ['5 de enero de 2026']],
  ['05 Jan 06 Jan CAFE', ['05 Jan', '06 Jan']],
  ['05 Jan 26 MARCH HARE INN', ['05 Jan 26']],
  ['05 Jan SUN CAFE', ['05 Jan']],
  ['Jan 5 24 HOUR FITNESS', ['Jan 5']],
  ['Jan  5   CAFE', ['Jan 5']],
  ['12.05   BAKERY   12.05', ['12.05']],
  ['05 Jan   CAFE\n2026', ['05 Jan 2026']],
  ['05-Jan-   CAFE\n2026', ['05-Jan-2026']],
  ['REF 20260105', []],
])('finds the dates of %j', async (text, expectedTexts) => {
  const tokens = await readTokens(text);

  expect(tokens.filter(({ date }) => date).map((token) => token.text)).toEqual(expectedTexts);
});

it.each([
  ['1 234,50 €', { magnitude: '1234.50', currencyText: '€' }],
  ['- R$ 1.234,50', { magnitude: '1234.50', sign: '-' }],
  ['(64.50)', { magnitude: '64.50', sign: '-' }],
  ['64.50 -', { magnitude: '64.50', sign: '-' }],
  ['64.50  CR', { magnitude: '64.50', marker: 'credit' }],
  ['64,50 S', { magnitude: '64.50', marker: 'debit' }],
  ['Rs. 1,25,000.00', { magnitude: '125000.00' }],
  ['.15', { magnitude: '0.15' }],
  ['12.500', { magnitude: '12500.00' }],
  ['44.079.83', { magnitude: '44079.83' }],
  ['Coffee - 4.50', { magnitude: '4.50', sign: null }],
])('reads the amount %j', async (text, expectedAmount) => {
  const tokens = await readTokens(`SHOP     ${text}`);

  expect(tokens.flatMap(({ amount }) => amount ?? [])).toMatchObject([expectedAmount]);
});
