import { buildPdfText } from '@test/support/pdfText';
import { skipCheckpoint } from '@/utils/chunks';
import { readPdfLayout } from './readPdfLayout';

const HEADER = 'Date         Description               Amount';

function readPages(...pageTexts) {
  return readPdfLayout(buildPdfText(...pageTexts), skipCheckpoint);
}

it.each(['', 'Scanned with a phone'])('rejects pages whose only text is %j', async (text) => {
  await expect(readPages(text, text, text)).rejects.toMatchObject({ code: 'no-text' });
});

it('leaves rows and their continuation lines out of pageTexts', async () => {
  const { pageTexts } = await readPages(`Example Bank

${HEADER}
15/03/2026   TRANSFER TO               -64.50
             ANOTHER BANK`);

  expect(pageTexts).toEqual(['Example Bank\nDate Description Amount']);
});

it('gives the same layoutKey to files with the same columns', async () => {
  const march = await readPages(`${HEADER}\n15/03/2026   CAFE                      -64.50`);
  const april = await readPages(`${HEADER}\n20/04/2026   BAKERY                    -71.20`);

  expect(march.layoutKey).toEqual(expect.any(String));
  expect(april.layoutKey).toBe(march.layoutKey);
});

it('has no layoutKey without a header', async () => {
  expect((await readPages('15/03/2026   CAFE   -64.50')).layoutKey).toBeNull();
});

it('stops when the checkpoint rejects', async () => {
  const cancellation = new Error('Cancelled');

  await expect(
    readPdfLayout(buildPdfText(HEADER), () => Promise.reject(cancellation)),
  ).rejects.toBe(cancellation);
});
