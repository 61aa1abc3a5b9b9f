import { importWithDefaults } from '@dev/importWithDefaults';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { createTestContext } from '@test/support/createTestContext';
import { buildMonzoFile } from '@test/support/statementFiles';
import { shareBackup } from './backup';
import { askQuestion } from './chat';
import { eraseAllData } from './storeLifecycle';

function createContext() {
  const snapshot = buildSnapshot({ transactions: [buildTransaction()] });
  return createTestContext({ snapshot, shareFile: jest.fn() });
}

/** Returns a version of `runStep` during which a complete erase takes place. */
function eraseDuringStep(context, runStep) {
  return async (...parameters) => {
    await eraseAllData(context, context.store);
    return runStep(...parameters);
  };
}

async function listFilesAndFlags({ fileSystem, keyValueStore }) {
  return [...(await fileSystem.listFileNames()), ...Object.keys(keyValueStore.getItems())];
}

it('writes nothing for an import that was in flight', async () => {
  const context = await createContext();
  const file = buildMonzoFile(50);

  const result = importWithDefaults(context, {
    ...file,
    readBytes: eraseDuringStep(context, file.readBytes),
  });

  await expect(result).rejects.toMatchObject({ code: 'closed' });
  expect(await listFilesAndFlags(context)).toEqual([]);
});

it('writes nothing for an answer that was in flight', async () => {
  const context = await createContext();
  const generate = eraseDuringStep(context, async () => 'You spent £10.00.');

  const result = askQuestion(
    { ...context, languageModel: { ...context.languageModel, generate } },
    { id: 'question', text: 'How much did I spend last month?' },
  );

  await expect(result).rejects.toMatchObject({ code: 'closed' });
  expect(await listFilesAndFlags(context)).toEqual([]);
});

it('shares no file for a backup that was in flight', async () => {
  const context = await createContext();
  const cipher = { ...context.cipher, encrypt: jest.fn(context.cipher.encrypt) };
  cipher.encrypt.mockImplementationOnce(eraseDuringStep(context, context.cipher.encrypt));

  const result = shareBackup({ ...context, cipher }, await cipher.generateKey());

  await expect(result).rejects.toMatchObject({ code: 'closed' });
  expect(context.shareFile).not.toHaveBeenCalled();
});
