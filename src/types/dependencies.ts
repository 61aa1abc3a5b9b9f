import type { ComponentType } from 'react';
import type { BankProfile } from './banks';
import type { Cipher } from './cipher';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker, FileSystem, KeyValueStore, ShareFile } from './files';
import type { LanguageModel } from './languageModel';
import type { DeviceLocale } from './locale';
import type { ExtractPdfText } from './pdf';
import type { Appearance } from './settings';
import type { Store } from './store';

export interface Clock {
  getCurrentTime(): Date;
}

/** What differs between a phone, the dev entry point and a test. */
export interface ServiceDependencies {
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  documentPicker: DocumentPicker;
  shareFile: ShareFile;
  cipher: Cipher;
  languageModel: LanguageModel;
  extractPdfText: ExtractPdfText;
  generateId: () => string;
  bankProfiles: readonly BankProfile[];
  locale: DeviceLocale;
  clock: Clock;
}

export interface AppDependencies extends ServiceDependencies {
  DatePicker: ComponentType<DatePickerProps>;
  /** Themes what the system draws: switches, date dialogs, the file picker and the share sheet. */
  setNativeAppearance: (appearance: Appearance) => void;
}

/** The first parameter of every service, narrowed with `Pick` to the members that it uses. */
export interface ServiceContext extends ServiceDependencies {
  store: Store;
}
