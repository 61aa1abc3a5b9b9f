import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import { MAX_PAGE_COUNT } from '@/constants/importLimits';
import { extractPdfText } from './extractPdfText';

async function buildPdf(editDocument) {
  const document = await PDFDocument.create({ updateMetadata: false });
  editDocument(document.addPage([600, 800]), document);
  return document.save();
}

function buildProtectedPdf(userPassword) {
  return buildPdf((page, document) => {
    page.drawText('Statement');
    document.encrypt({ userPassword, ownerPassword: 'owner' });
  });
}

function listTexts({ pages }) {
  return pages.flat().map(({ text }) => text);
}

describe('text', () => {
  it('is positioned from the top-left corner', async () => {
    const bytes = await buildPdf((page) => page.drawText('Date', { x: 40, y: 700, size: 10 }));

    const { pages } = await extractPdfText(bytes);

    expect(pages).toEqual([
      [{ text: 'Date', x: 40, y: 100, width: expect.closeTo(21.12), height: 10 }],
    ]);
  });

  it.each([45, 90, 180])('is dropped when it is at %i degrees to the body text', async (angle) => {
    const bytes = await buildPdf((page) => {
      page.drawText('Your statement', { x: 40, y: 700 });
      page.drawText('COPY', { x: 300, y: 300, rotate: degrees(angle) });
    });

    expect(listTexts(await extractPdfText(bytes))).toEqual(['Your statement']);
  });

  it.each([0, 90])(
    'is read upright on a landscape page that declares %i degrees',
    async (angle) => {
      const bytes = await buildPdf((page) => {
        page.setRotation(degrees(angle));
        page.drawText('Date', { x: 100, y: 40, rotate: degrees(90) });
      });

      const { pages } = await extractPdfText(bytes);

      expect(pages).toMatchObject([[{ text: 'Date', x: 40, y: 100 }]]);
    },
  );

  it('is absent from a page that has only graphics', async () => {
    const bytes = await buildPdf((page) => page.drawRectangle({ width: 500, height: 700 }));

    expect((await extractPdfText(bytes)).pages).toEqual([[]]);
  });
});

it('returns the non-empty metadata fields', async () => {
  const bytes = await buildPdf((_page, document) => {
    document.setAuthor('Example Bank');
    document.setTitle('');
  });

  expect((await extractPdfText(bytes)).metadata).toEqual(['Example Bank']);
});

describe('a protected file', () => {
  it('requires a password', async () => {
    const bytes = await buildProtectedPdf('secret');

    await expect(extractPdfText(bytes)).rejects.toMatchObject({ code: 'password-required' });
  });

  it('accepts the correct password after an incorrect one', async () => {
    const bytes = await buildProtectedPdf('secret');

    await expect(extractPdfText(bytes, { password: 'guess' })).rejects.toMatchObject({
      code: 'password-incorrect',
    });
    expect(listTexts(await extractPdfText(bytes, { password: 'secret' }))).toEqual(['Statement']);
  });

  it('opens without a password when only editing is restricted', async () => {
    expect(listTexts(await extractPdfText(await buildProtectedPdf('')))).toEqual(['Statement']);
  });
});

it.each(['', 'Date,Amount', '%PDF-1.7\n1 0 obj'])(
  'rejects the content %j as corrupt',
  async (content) => {
    await expect(extractPdfText(new TextEncoder().encode(content))).rejects.toMatchObject({
      code: 'corrupt-file',
    });
  },
);

it('rejects too many pages before it extracts any', async () => {
  const onPageExtracted = jest.fn();
  const bytes = await buildPdf((_page, document) => {
    Array.from({ length: MAX_PAGE_COUNT }, () => document.addPage());
  });

  await expect(extractPdfText(bytes, { onPageExtracted })).rejects.toMatchObject({
    code: 'too-many-pages',
  });
  expect(onPageExtracted).not.toHaveBeenCalled();
});

it('stops at the page where onPageExtracted rejects', async () => {
  const cancellation = new Error('Cancelled');
  const onPageExtracted = jest.fn().mockRejectedValue(cancellation);
  const bytes = await buildPdf((_page, document) => document.addPage());

  await expect(extractPdfText(bytes, { onPageExtracted })).rejects.toBe(cancellation);
  expect(onPageExtracted.mock.calls).toEqual([[1, 2]]);
});
