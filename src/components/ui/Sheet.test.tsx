import { fireEvent, render, screen } from 'expo-router/testing-library';
import { Suspense, use } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { advanceTime } from '@test/support/renderApp';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const PENDING_PROMISE = new Promise(() => {});

function renderWithInsets(element) {
  render(element, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    ),
  });
}

/** `freezeOnBlur` freezes a tab by suspending it. */
function Freezer({ isFrozen, children }) {
  return isFrozen ? use(PENDING_PROMISE) : children;
}

function TwoTabs({ isFirstFrozen }) {
  return (
    <>
      <Suspense>
        <Freezer isFrozen={isFirstFrozen}>
          <Sheet isVisible={!isFirstFrozen} title="First" onClose={jest.fn()} />
        </Freezer>
      </Suspense>
      <Sheet isVisible={isFirstFrozen} title="Second" onClose={jest.fn()} />
    </>
  );
}

async function dragSheetDown(distance) {
  const onClose = jest.fn();
  renderWithInsets(<Sheet isVisible title="Payday" onClose={onClose} />);
  await advanceTime();
  fireEvent(screen.getByText('Payday'), 'responderGrant', { nativeEvent: { pageY: 400 } });
  fireEvent(screen.getByText('Payday'), 'responderRelease', {
    nativeEvent: { pageY: 400 + distance },
  });
  return onClose;
}

beforeEach(() => jest.useFakeTimers());

it('opens after another sheet was frozen with its tab', async () => {
  renderWithInsets(<TwoTabs isFirstFrozen={false} />);
  await advanceTime();

  await screen.rerenderAsync(<TwoTabs isFirstFrozen />);
  await advanceTime();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('closes after a long drag down', async () => {
  expect(await dragSheetDown(120)).toHaveBeenCalledTimes(1);
});

it('stays open after a short drag down', async () => {
  expect(await dragSheetDown(20)).not.toHaveBeenCalled();
});

it('focuses its field only after it has opened', async () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  renderWithInsets(
    <Sheet isVisible title="Edit note" onClose={jest.fn()}>
      <TextField autoFocus label="Note" value="" onChangeText={jest.fn()} />
    </Sheet>,
  );
  expect(focus).not.toHaveBeenCalled();

  await advanceTime();

  expect(focus).toHaveBeenCalledTimes(1);
});
