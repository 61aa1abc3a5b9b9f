import { Platform } from 'react-native';
import { createDeviceDependencies } from '@/adapters/createDeviceDependencies';
import type { AppDependencies } from '@/types/dependencies';
import { BrowserDatePicker } from './stand-ins/BrowserDatePicker';
import { browserDocumentPicker, downloadFile } from './stand-ins/browserFiles';
import { browserFileSystem } from './stand-ins/browserFileSystem';
import { createFakeLanguageModel, type FakeLanguageModel } from './stand-ins/fakeLanguageModel';

export interface DevDependencies extends AppDependencies {
  languageModel: FakeLanguageModel;
}

/** Replaces only what Expo Go, or a browser, lacks. */
export function createDevDependencies(): DevDependencies {
  const languageModel = createFakeLanguageModel();
  const dependencies = { ...createDeviceDependencies(languageModel), languageModel };
  if (Platform.OS !== 'web') {
    return dependencies;
  }
  return {
    ...dependencies,
    fileSystem: browserFileSystem,
    documentPicker: browserDocumentPicker,
    shareFile: downloadFile,
    DatePicker: BrowserDatePicker,
    setNativeAppearance: () => {},
    // A browser reports no currency, so the preview uses that of the sample statements.
    locale: { ...dependencies.locale, currencyCode: 'GBP' },
  };
}
