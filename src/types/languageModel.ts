/**
 * `unsupported`: the phone or this build has no built-in model. `disabled`: the system has the
 * API, but its model is switched off, not ready or not offered on this phone.
 */
export type ModelStatus = 'available' | 'downloadable' | 'downloading' | 'disabled' | 'unsupported';

export interface LanguageModel {
  isAvailable(): Promise<boolean>;
  generate(prompt: string): Promise<string>;
  /** Never rejects. */
  getStatus(): Promise<ModelStatus>;
  /** Asks the operating system to fetch its model. Valid while the status is `downloadable`. */
  requestDownload(): Promise<void>;
}
