import { openStore } from '@/storage/openStore';
import { loadSampleData } from '@dev/samples/loadSampleData';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import {
  buildAccount,
  buildSnapshot,
  buildStatement,
  buildTransaction,
} from '@test/support/builders';
import { createBackupFile } from '@test/support/createBackupFile';
import { createFakePicker } from '@test/support/createFakePicker';
import { createTestContext } from '@test/support/createTestContext';
import { buildItem, buildNetWorthSnapshot, buildRate } from '@test/support/netWorthBuilders';
import { openBackup, pickBackup, restoreBackup } from './backup';

const VERSION_LOW_BYTE_OFFSET = 11;

function createSmallBackup(tables = {}) {
  return createBackupFile(buildNetWorthSnapshot({ transactions: [buildTransaction()], ...tables }));
}

async function openFile({ bytes, key }) {
  const documentPicker = createFakePicker(createMemoryFile('backup.pocketfold', bytes));
  const context = await createTestContext({ documentPicker });
  const { fileBytes } = await pickBackup(context);
  return openBackup(context, { fileBytes, key });
}

describe('restoring', () => {
  it('gives back identical tables after an erase', async () => {
    const context = await createTestContext({ snapshot: null });
    await loadSampleData(context);
    const original = context.store.getSnapshot();
    const backupFile = await createBackupFile(original);
    await context.store.erase();

    await restoreBackup({ store: await openStore(context) }, await openFile(backupFile));

    expect(original.subscriptions).not.toEqual([]);
    expect((await openStore(context)).getSnapshot()).toEqual(original);
  });

  it('keeps non-ASCII text and line breaks', async () => {
    const snapshot = buildSnapshot({
      transactions: [buildTransaction({ note: 'Żabka\n寿司 🍣' })],
    });

    expect((await openFile(await createBackupFile(snapshot))).snapshot).toEqual(snapshot);
  });

  it('removes the data that the backup does not hold', async () => {
    const transactions = [buildTransaction({ date: '2025-01-05' })];
    const context = await createTestContext({
      snapshot: buildNetWorthSnapshot({ transactions, items: [buildItem()] }),
    });
    const backup = await openFile(await createSmallBackup());

    await restoreBackup(context, backup);

    expect((await openStore(context)).getSnapshot()).toEqual(backup.snapshot);
  });

  it('keeps the existing data when the commit fails', async () => {
    const snapshot = buildNetWorthSnapshot({ items: [buildItem()] });
    const context = await createTestContext({ snapshot });
    jest.spyOn(context.fileSystem, 'renameFile').mockRejectedValue(new Error('ENOSPC'));
    const backup = await openFile(await createSmallBackup());

    await expect(restoreBackup(context, backup)).rejects.toMatchObject({ code: 'write-failed' });

    expect((await openStore(context)).getSnapshot()).toEqual(snapshot);
  });

  it("keeps this phone's model availability", async () => {
    const snapshot = buildSnapshot({ settings: { modelAvailable: false } });
    const context = await createTestContext({ snapshot });

    await restoreBackup(context, await openFile(await createSmallBackup()));

    expect(context.store.getSnapshot().settings.modelAvailable).toBe(false);
  });
});

describe('the file', () => {
  it('holds no readable statement text', async () => {
    const { bytes } = await createSmallBackup();

    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/tesco|monzo/i);
  });

  it('does not open with another key', async () => {
    const backupFile = { ...(await createSmallBackup()), key: new Uint8Array(16) };

    await expect(openFile(backupFile)).rejects.toMatchObject({ code: 'wrong-code' });
  });

  it.each([
    ['is empty', 'not-a-backup', () => new Uint8Array()],
    ['is a statement', 'not-a-backup', () => 'Date,Description,Amount\n'],
    ['has a higher version', 'newer-format', (bytes) => bytes.with(VERSION_LOW_BYTE_OFFSET, 99)],
    ['has a modified version', 'damaged', (bytes) => bytes.with(VERSION_LOW_BYTE_OFFSET, 0)],
    ['ends inside the header', 'damaged', (bytes) => bytes.slice(0, 12)],
    ['lacks its last byte', 'damaged', (bytes) => bytes.slice(0, -1)],
    ['has a modified encrypted header', 'damaged', (bytes) => bytes.with(30, bytes[30] ^ 1)],
    ['has a modified payload', 'damaged', (bytes) => bytes.with(500, bytes[500] ^ 1)],
  ])('is refused when it %s, with code %s', async (_name, code, modifyBytes) => {
    const { bytes, key } = await createSmallBackup();

    await expect(openFile({ bytes: modifyBytes(bytes), key })).rejects.toMatchObject({ code });
  });
});

describe('validation', () => {
  it.each([
    ['a malformed amount', { amount: '1e5' }],
    ['an impossible date', { date: '2026-02-30' }],
    ['an unknown field', { extra: true }],
    ['a missing account', { accountId: 'missing' }],
    ['a missing category', { categoryId: 'missing' }],
    ['a missing statement', { statementIds: ['missing'] }],
    [
      'a missing counterpart',
      { transferCounterpart: { id: 'missing', date: '2026-11-15', accountId: 'current' } },
    ],
  ])('refuses a transaction with %s', async (_name, overrides) => {
    const backupFile = await createSmallBackup({ transactions: [buildTransaction(overrides)] });

    await expect(openFile(backupFile)).rejects.toMatchObject({ code: 'damaged' });
  });

  it.each([
    ['a missing table', { rules: undefined }],
    ['a zero rate', { fxRates: [buildRate({ perHome: '0.00' })] }],
    ['no required categories', { transactions: [], categories: [] }],
    ['a duplicate account ID', { accounts: [buildAccount(), buildAccount()] }],
    [
      'a duplicate transaction ID',
      { transactions: [{ id: 'a' }, { id: 'a' }].map(buildTransaction) },
    ],
    ['a statement without its account', { statements: [buildStatement({ accountId: 'missing' })] }],
    ['an item without its account', { items: [buildItem({ linkedAccountId: 'missing' })] }],
    [
      'a value without its item',
      { items: [buildItem({ values: { '2026-11-01': '1.00' } })], assetItems: [] },
    ],
    [
      'unsorted rows',
      { transactionsByMonth: { '2026-11': [{ date: '2026-11-20' }, {}].map(buildTransaction) } },
    ],
  ])('refuses a backup with %s', async (_name, tables) => {
    const backupFile = await createSmallBackup(tables);

    await expect(openFile(backupFile)).rejects.toMatchObject({ code: 'damaged' });
  });
});

describe('picking', () => {
  it('refuses an oversized file without reading it', async () => {
    const file = { ...createMemoryFile('video.mp4', ''), sizeBytes: 2 ** 30, readBytes: jest.fn() };

    await expect(pickBackup({ documentPicker: createFakePicker(file) })).rejects.toMatchObject({
      code: 'too-large',
    });

    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['valid', {}],
    ['oversized', { sizeBytes: 2 ** 30 }],
    ['unreadable', { readBytes: () => Promise.reject(new Error('EIO')) }],
  ])('releases a file that is %s', async (_name, overrides) => {
    const file = { ...(await createSmallBackup()).file, release: jest.fn(), ...overrides };

    await Promise.allSettled([pickBackup({ documentPicker: createFakePicker(file) })]);

    expect(file.release).toHaveBeenCalledTimes(1);
  });

  it('resolves to null when the picker is cancelled', async () => {
    expect(await pickBackup({ documentPicker: createFakePicker() })).toBeNull();
  });
});
