import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildPdfText, parsePdfText } from '@test/support/pdfText';

// Each fixture imitates a kind of printed statement with invented data. Its name starts with the
// device's language tag, and its expected accounts and rows follow the pages.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../../../test/fixtures/pdf-layouts');
const PAGE_SEPARATOR = '\n#page\n';
const EXPECTATION_SEPARATOR = '\n#expected\n';

function formatAccount(account) {
  const { accountType, currency, lastFourDigits, closingBalance, reconciliation, rows } = account;
  return [
    `${accountType} ${currency} ${lastFourDigits} ${closingBalance} ${reconciliation.status}`,
    ...rows.map(({ date, amount, description }) => `${date} ${amount} ${description}`),
  ];
}

it.each(readdirSync(FIXTURE_DIRECTORY))(
  'reads %s exactly and with no warning',
  async (fileName) => {
    const fixture = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
    const [pages, expectedText] = fixture.split(EXPECTATION_SEPARATOR);

    const { accounts, warnings } = await parsePdfText(
      buildPdfText(...pages.split(PAGE_SEPARATOR)),
      {
        languageTag: fileName.split('.')[0],
      },
    );

    expect([...accounts.flatMap(formatAccount), ...warnings]).toEqual(
      expectedText.trim().split('\n'),
    );
  },
);
