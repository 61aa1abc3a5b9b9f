import { askQuestion } from '@/services/chat';
import type { ServiceContext } from '@/types/dependencies';

interface InspectedAnswer {
  /** Both lines of the headline card. Empty when the answer has none. */
  headline: string;
  text: string;
  facts: { label: string; value: string }[];
  caveats: string[];
}

/** Asks `questions` in order in one thread, and returns what the Chat screen would show. */
export async function inspectAnswers(
  context: ServiceContext,
  questions: readonly string[],
): Promise<InspectedAnswer[]> {
  for (const text of questions) {
    await askQuestion(context, { id: context.generateId(), text });
  }
  return context.store.getSnapshot().chatMessages.flatMap(({ text, facts }) =>
    facts
      ? {
          headline: facts.headline ? `${facts.headline.title} · ${facts.headline.detail}` : '',
          text,
          facts: facts.figures.map(({ label, value }) => ({ label, value })),
          caveats: facts.caveats,
        }
      : [],
  );
}
