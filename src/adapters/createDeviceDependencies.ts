import { randomUUID } from 'expo-crypto';
import { BANK_PROFILES } from '@/data/banks/bankProfiles';
import type { AppDependencies } from '@/types/dependencies';
import type { LanguageModel } from '@/types/languageModel';
import { deviceCipher } from './deviceCipher';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileSystem } from './deviceFileSystem';
import { deviceKeyValueStore } from './deviceKeyValueStore';
import { getDeviceLocale } from './getDeviceLocale';
import { extractPdfText } from './pdf/extractPdfText';
import { setNativeAppearance } from './setNativeAppearance';
import { shareFile } from './shareFile';

export function createDeviceDependencies(languageModel: LanguageModel): AppDependencies {
  return {
    fileSystem: deviceFileSystem,
    keyValueStore: deviceKeyValueStore,
    documentPicker: deviceDocumentPicker,
    shareFile,
    cipher: deviceCipher,
    languageModel,
    extractPdfText,
    generateId: randomUUID,
    bankProfiles: BANK_PROFILES,
    locale: getDeviceLocale(),
    clock: { getCurrentTime: () => new Date() },
    DatePicker: DeviceDatePicker,
    setNativeAppearance,
  };
}
