import { onlineManager } from '@tanstack/react-query';
import { screen } from 'expo-router/testing-library';
import { createSampleFiles, SAMPLE_STATEMENTS } from '@dev/samples/sampleStatements';
import { TODAY } from '@test/support/builders';
import { createFakePicker } from '@test/support/createFakePicker';
import { pressButton, pressControl, renderApp } from '@test/support/renderApp';

function disconnectNetwork() {
  const sendRequest = jest.fn(() => {
    throw new Error('The network is disconnected');
  });
  Object.assign(globalThis, {
    fetch: sendRequest,
    XMLHttpRequest: sendRequest,
    WebSocket: sendRequest,
  });
  onlineManager.setOnline(false);
  return sendRequest;
}

it('sets up, imports, charts and answers with no network, and makes no request', async () => {
  const files = await createSampleFiles(SAMPLE_STATEMENTS, TODAY);
  const sendRequest = disconnectNetwork();
  await renderApp({ snapshot: null, documentPicker: createFakePicker(...files) });

  await pressButton('Continue');
  await pressButton('Continue with GBP');
  await pressButton('Import a statement');
  for (let index = 0; index < files.length; index += 1) {
    await pressButton('Confirm');
  }
  expect(await screen.findByText('Where it went')).toBeOnTheScreen();
  await pressControl('tab', 'Chat');
  await pressButton('Roast me');

  expect(await screen.findByText(/Based on \d+ figures/)).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});
