import { listTransactions } from '@/domain/transactions/partitions';
import { inspectAnswers } from '@dev/inspectAnswers';
import { importWithDefaults } from '@dev/importWithDefaults';
import { loadSampleData } from '@dev/samples/loadSampleData';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { createTestContext } from '@test/support/createTestContext';

const QUESTIONS = [
  'How much did I spend last month?',
  'Can I afford £250?',
  'What is my net worth?',
  'Roast me',
];

const GERMAN_CSV =
  'Buchungstag;Verwendungszweck;Betrag;Währung\r\n24.11.2026;Bäckerei Müller;-1.234,50;EUR\r\n';

/** Imports CSV and PDF statements and answers questions, on whichever engine runs it. */
export async function runCoreJob() {
  const context = await createTestContext({ snapshot: null });
  await loadSampleData(context);
  const latin1Bytes = Uint8Array.from(GERMAN_CSV, (character) => character.charCodeAt(0));
  await importWithDefaults(context, createMemoryFile('umsaetze.csv', latin1Bytes));
  const { statements, transactionsByMonth } = context.store.getSnapshot();
  return {
    formats: statements.map(({ format }) => format),
    rows: listTransactions(transactionsByMonth).map(
      ({ date, amount, description, merchant, categoryId, hash }) =>
        [date, amount, description, merchant, categoryId, hash].join('|'),
    ),
    answers: await inspectAnswers(context, QUESTIONS),
  };
}
