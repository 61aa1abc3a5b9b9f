import { createMemoryFileSystem } from '@dev/stand-ins/memoryFileSystem';
import { createMemoryKeyValueStore } from '@dev/stand-ins/memoryKeyValueStore';
import { buildAccount, buildSnapshot, buildTransaction } from '@test/support/builders';
import { openStore } from './openStore';
import { INITIAL_SNAPSHOT } from './tables';

async function openStoreWithData() {
  const dependencies = {
    fileSystem: createMemoryFileSystem(),
    keyValueStore: createMemoryKeyValueStore(),
  };
  const store = await openStore(dependencies);
  const transactions = [
    buildTransaction({ date: '2026-10-05', description: 'CAFÉ 🥐' }),
    buildTransaction({ date: '2026-11-05' }),
  ];
  await store.commit(() => buildSnapshot({ transactions }));
  return { ...dependencies, store };
}

function addAccount(store, id = 'savings') {
  return store.commit(({ accounts }) => ({ accounts: [...accounts, buildAccount({ id })] }));
}

describe('commit', () => {
  it('persists the snapshot for the next launch', async () => {
    const context = await openStoreWithData();

    expect((await openStore(context)).getSnapshot()).toEqual(context.store.getSnapshot());
  });

  it('writes only the changed partition and the manifest', async () => {
    const { store, fileSystem } = await openStoreWithData();
    const writeFile = jest.spyOn(fileSystem, 'writeFile');

    await store.commit(({ transactionsByMonth }) => ({
      transactionsByMonth: { ...transactionsByMonth, '2026-11': [buildTransaction()] },
    }));

    expect(writeFile.mock.calls.map(([name]) => name)).toEqual([
      'transactions-2026-11.2.json',
      'manifest.tmp',
    ]);
  });

  it('applies concurrent commits in call order', async () => {
    const { store } = await openStoreWithData();

    await Promise.all([addAccount(store, 'first'), addAccount(store, 'second')]);

    expect(store.getSnapshot().accounts.map(({ id }) => id)).toEqual([
      'current',
      'first',
      'second',
    ]);
  });

  it('keeps the previous snapshot when a write fails', async () => {
    const { store, fileSystem } = await openStoreWithData();
    const expected = store.getSnapshot();
    jest.spyOn(fileSystem, 'renameFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(addAccount(store)).rejects.toMatchObject({ code: 'write-failed' });

    expect(store.getSnapshot()).toBe(expected);
  });

  it('rejects a record that fails its schema', async () => {
    const { store } = await openStoreWithData();

    const result = store.commit(() => ({
      accounts: [buildAccount({ lastFourDigits: '12345678' })],
    }));

    await expect(result).rejects.toThrow('lastFourDigits');
  });

  it('keeps two generations', async () => {
    const { store, fileSystem } = await openStoreWithData();

    await addAccount(store, 'first');
    await addAccount(store, 'second');

    const fileNames = await fileSystem.listFileNames();
    expect(fileNames.filter((name) => name.startsWith('accounts'))).toEqual([
      'accounts.2.json',
      'accounts.3.json',
    ]);
  });

  it('mirrors the three flags to the key-value store', async () => {
    const { keyValueStore } = await openStoreWithData();

    expect(keyValueStore.getItems()).toEqual({
      onboarded: 'true',
      modelAvailable: 'true',
      homeCurrency: 'GBP',
    });
  });
});

describe('openStore', () => {
  it('loads the previous generation when a file of the newest is truncated', async () => {
    const context = await openStoreWithData();
    const expected = context.store.getSnapshot();
    await addAccount(context.store);
    await context.fileSystem.writeFile('accounts.2.json', '[');

    expect((await openStore(context)).getSnapshot()).toEqual(expected);
  });

  it('rejects instead of loading the previous generation after an I/O error', async () => {
    const context = await openStoreWithData();
    await addAccount(context.store);
    jest.spyOn(context.fileSystem, 'readFile').mockRejectedValueOnce(new Error('EIO'));

    await expect(openStore(context)).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('rejects when no generation is intact', async () => {
    const context = await openStoreWithData();
    await context.fileSystem.deleteFile('accounts.1.json');

    await expect(openStore(context)).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('rejects when table files exist but every manifest is missing', async () => {
    const context = await openStoreWithData();
    await addAccount(context.store);
    await context.fileSystem.deleteFile('manifest.1.json');
    await context.fileSystem.deleteFile('manifest.2.json');

    await expect(openStore(context)).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('rejects a newer format version', async () => {
    const context = await openStoreWithData();
    await context.fileSystem.writeFile('manifest.2.json', '{"formatVersion":2}');

    await expect(openStore(context)).rejects.toMatchObject({ code: 'newer-format' });
  });
});

describe('erase', () => {
  it('leaves no file or flag', async () => {
    const { store, fileSystem, keyValueStore } = await openStoreWithData();

    await store.erase();

    expect(await fileSystem.listFileNames()).toEqual([]);
    expect(keyValueStore.getItems()).toEqual({});
  });

  it('rejects later commits', async () => {
    const { store } = await openStoreWithData();

    await store.erase();

    await expect(addAccount(store)).rejects.toMatchObject({ code: 'closed' });
  });

  it('finishes at the next launch when it is interrupted', async () => {
    const context = await openStoreWithData();
    jest.spyOn(context.fileSystem, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(context.store.erase()).rejects.toMatchObject({ code: 'erase-incomplete' });

    expect((await openStore(context)).getSnapshot()).toEqual(INITIAL_SNAPSHOT);
  });
});
