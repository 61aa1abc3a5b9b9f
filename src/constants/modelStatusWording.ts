import type { ModelStatus } from '@/types/languageModel';

/** Says why chat is off. */
export const MODEL_STATUS_WORDING: Record<
  Exclude<ModelStatus, 'available'>,
  { title: string; reason: string }
> = {
  unsupported: { title: 'Chat is off on this phone', reason: 'It needs a built-in AI model.' },
  disabled: {
    title: 'Chat is off on this phone',
    reason: 'It needs an iPhone with iOS 26 or later and Apple Intelligence switched on.',
  },
  downloadable: {
    title: 'Chat is off for now',
    reason: 'Android needs to prepare its built-in AI model.',
  },
  downloading: {
    title: 'Chat is nearly ready',
    reason: 'Android is still preparing its built-in AI model.',
  },
};
