import type { LanguageModel } from '@/types/languageModel';

export const FAKE_MODEL_MODES = [
  'normal',
  'slow',
  'unavailable',
  'downloadable',
  'throwing',
  'hallucinating',
] as const;

export type FakeModelMode = (typeof FAKE_MODEL_MODES)[number];

export interface FakeLanguageModel extends LanguageModel {
  setMode(mode: FakeModelMode): void;
}

/** Longer than the app's timeout. */
const SLOW_REPLY_DELAY_MS = 25_000;
const REPEATED_FACT_COUNT = 2;
const FACT_PREFIX = '- ';

function repeatLeadingFacts(prompt: string): string {
  return prompt
    .split('\n')
    .filter((line) => line.startsWith(FACT_PREFIX))
    .slice(0, REPEATED_FACT_COUNT)
    .map((line) => line.slice(FACT_PREFIX.length))
    .join(' ');
}

export function createFakeLanguageModel(initialMode: FakeModelMode = 'normal'): FakeLanguageModel {
  let mode = initialMode;
  return {
    setMode: (nextMode) => {
      mode = nextMode;
    },
    isAvailable: async () => mode !== 'unavailable' && mode !== 'downloadable',
    getStatus: async () => {
      if (mode === 'unavailable') {
        return 'unsupported';
      }
      return mode === 'downloadable' ? 'downloadable' : 'available';
    },
    requestDownload: async () => {
      mode = 'normal';
    },
    generate: async (prompt) => {
      switch (mode) {
        case 'normal':
          return repeatLeadingFacts(prompt);
        case 'slow':
          await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_DELAY_MS));
          return repeatLeadingFacts(prompt);
        case 'hallucinating':
          return 'You spent £98,765.43 on 41 yachts.';
        default:
          throw new Error(`generate() failed because the fake model's mode is "${mode}"`);
      }
    },
  };
}
