import { screen } from 'expo-router/testing-library';
import { buildChatSnapshot } from '@test/support/chatBuilders';
import { pressButton, renderApp } from '@test/support/renderApp';

it('opens an empty thread and archives the old one on "New chat"', async () => {
  const app = await renderApp({ initialUrl: '/chat', snapshot: buildChatSnapshot() });
  await pressButton('What is my savings rate?');
  expect(screen.getByText('96% of your income saved')).toBeOnTheScreen();

  await pressButton('New chat');

  expect(screen.queryByText('96% of your income saved')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Ask about your money' })).toBeOnTheScreen();
  expect(await app.readStoredSnapshot()).toMatchObject({
    chatThreads: [{ archived: true }],
    chatMessages: [{ role: 'user' }, { role: 'assistant' }],
  });
});
