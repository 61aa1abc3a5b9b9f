import { extractPdfText } from '@/adapters/pdf/extractPdfText';
import { BANK_PROFILES } from '@/data/banks/bankProfiles';
import { openStore } from '@/storage/openStore';
import type { ServiceContext, ServiceDependencies } from '@/types/dependencies';
import { createFakeLanguageModel } from './stand-ins/fakeLanguageModel';
import { createMemoryFileSystem } from './stand-ins/memoryFileSystem';
import { createMemoryKeyValueStore } from './stand-ins/memoryKeyValueStore';
import { webCryptoCipher } from './stand-ins/webCryptoCipher';

let generatedIdCount = 0;

/** Has the length of a real UUID, so benchmarks read and write realistic file sizes. */
function generateSequentialId(): string {
  generatedIdCount += 1;
  return `00000000-0000-4000-8000-${String(generatedIdCount).padStart(12, '0')}`;
}

/** Opens a store on stand-ins that need no device, for scripts, tests and benchmarks. */
export async function createMemoryContext(
  overrides: Partial<ServiceDependencies> = {},
): Promise<ServiceContext> {
  const dependencies: ServiceDependencies = {
    fileSystem: createMemoryFileSystem(),
    keyValueStore: createMemoryKeyValueStore(),
    documentPicker: { pickStatements: async () => [], pickBackup: async () => null },
    shareFile: async () => {},
    cipher: webCryptoCipher,
    languageModel: createFakeLanguageModel(),
    extractPdfText,
    generateId: generateSequentialId,
    bankProfiles: BANK_PROFILES,
    locale: { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' },
    clock: { getCurrentTime: () => new Date() },
    ...overrides,
  };
  return { ...dependencies, store: await openStore(dependencies) };
}
