import { act, fireEvent, screen } from 'expo-router/testing-library';
import { MODEL_TIMEOUT_MS } from '@/services/generateText';
import { createFakeLanguageModel } from '@dev/stand-ins/fakeLanguageModel';
import { buildSnapshot } from '@test/support/builders';
import { buildChatSnapshot } from '@test/support/chatBuilders';
import { advanceTime, pressButton, renderApp, typeText } from '@test/support/renderApp';

const INPUT_LABEL = 'Ask about your money';
const QUESTION = 'Tesco in October';
const HEADLINE = '£40.00 at Tesco';

function openChat({
  modelMode = 'normal',
  snapshot = buildChatSnapshot(),
  initialUrl = '/chat',
} = {}) {
  return renderApp({ initialUrl, snapshot, languageModel: createFakeLanguageModel(modelMode) });
}

async function sendQuestion(text = QUESTION) {
  await typeText(INPUT_LABEL, text);
  await pressButton('Send');
}

function buildUnansweredSnapshot({ archived }) {
  const createdAt = '2026-12-01T09:00:00.000Z';
  return buildChatSnapshot({
    chatThreads: [{ id: 'thread', createdAt, archived }],
    chatMessages: [
      { id: 'question', threadId: 'thread', role: 'user', text: QUESTION, facts: null, createdAt },
    ],
  });
}

it('answers a double-tapped suggestion once', async () => {
  await openChat();
  const suggestion = screen.getByRole('button', { name: 'Can I afford £700 right now?' });

  fireEvent.press(suggestion);
  fireEvent.press(suggestion);
  await advanceTime();

  expect(screen.getAllByText('Yes, with £2,200.00 to spare')).toHaveLength(1);
});

it('opens the transactions behind a figure', async () => {
  await openChat();
  await sendQuestion();

  await pressButton('Based on 2 figures');
  await pressButton('Tesco, October 2026, £40.00');

  expect(screen).toHavePathname('/transactions/filtered');
  expect(screen.getByText('Tesco')).toBeOnTheScreen();
});

it('shows the facts instead of an invented number', async () => {
  await openChat({ modelMode: 'hallucinating' });

  await sendQuestion();

  expect(screen.getByText(/You spent £40.00 at Tesco/)).toBeOnTheScreen();
  expect(screen.queryByText(/yachts/)).toBeNull();
});

it('answers with a prompt to import when there is no data', async () => {
  await openChat({ snapshot: buildSnapshot() });

  await sendQuestion();

  expect(screen.getByText(/Import a statement, then ask me again/)).toBeOnTheScreen();
});

it('answers on Retry after a model error', async () => {
  const { languageModel } = await openChat({ modelMode: 'throwing' });
  await sendQuestion();
  expect(screen.getByText("Couldn't answer; try again")).toBeOnTheScreen();
  languageModel.setMode('normal');

  await pressButton('Retry');

  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it('shows the thinking state until the timeout', async () => {
  await openChat({ modelMode: 'slow' });
  await sendQuestion();
  expect(screen.getByText('Working it out…')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(MODEL_TIMEOUT_MS));

  expect(screen.getByText("Couldn't answer; try again")).toBeOnTheScreen();
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

it('offers Retry for a question that a restart left unanswered', async () => {
  await openChat({ snapshot: buildUnansweredSnapshot({ archived: false }) });

  await pressButton('Retry');

  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it('returns the question to the input when it cannot be saved', async () => {
  const { fileSystem } = await openChat();
  jest.spyOn(fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await sendQuestion();

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(QUESTION);
});

it('disables the input and gives the reason when the model is unavailable', async () => {
  await openChat({ modelMode: 'unavailable' });

  expect(screen.getByLabelText(INPUT_LABEL)).toBeDisabled();
  expect(screen.getByText('It needs a built-in AI model.')).toBeOnTheScreen();
});

it('links to Safe to spend while chat is off', async () => {
  await openChat({ modelMode: 'unavailable' });

  await pressButton(/Safe to spend/);

  expect(screen).toHavePathname('/safe-to-spend');
});

it('turns chat on once Android has prepared its model', async () => {
  await openChat({ modelMode: 'downloadable' });

  await pressButton('Prepare chat');

  expect(screen.getByLabelText(INPUT_LABEL)).toBeEnabled();
});

it('deletes a past chat after confirmation', async () => {
  const app = await openChat({
    snapshot: buildUnansweredSnapshot({ archived: true }),
    initialUrl: '/chats',
  });
  await pressButton(/Tesco in October/);

  await pressButton('Delete chat');
  await pressButton('Delete');

  expect(screen.getByText('No past chats')).toBeOnTheScreen();
  expect(await app.readStoredSnapshot()).toMatchObject({ chatThreads: [], chatMessages: [] });
});
