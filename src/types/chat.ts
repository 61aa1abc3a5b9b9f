import type { IsoDateTime } from './primitives';

export interface ChatThread {
  id: string;
  createdAt: IsoDateTime;
  archived: boolean;
}

export interface ChatMessage {
  id: string;
  threadId: string;
  role: 'user' | 'assistant';
  text: string;
  factsJson: string | null;
  createdAt: IsoDateTime;
}
