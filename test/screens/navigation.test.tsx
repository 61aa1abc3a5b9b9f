import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { openTab } from '@/components/ui';
import { advanceTime, pressButton, pressControl, renderApp } from '@test/support/renderApp';

function renderWithTransaction(initialUrl) {
  return renderApp({ initialUrl, snapshot: buildSnapshot({ transactions: [buildTransaction()] }) });
}

it('opens a screen once after a double tap', async () => {
  await renderWithTransaction('/');
  const shortcut = screen.getByRole('button', { name: 'Insights' });
  act(() => {
    fireEvent.press(shortcut);
    fireEvent.press(shortcut);
  });

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

it('returns to a transaction from a second filtered list', async () => {
  await renderWithTransaction('/transactions/filtered?title=Everything');
  await pressButton(/Tesco/);
  await pressButton('More from this merchant');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Transaction' })).toBeOnTheScreen();
});

it('opens a tab from a stack screen without stacking the tabs again', async () => {
  await renderApp({ initialUrl: '/about' });

  act(() => openTab('/net-worth'));
  await advanceTime();

  expect(screen).toHavePathname('/net-worth');
  expect(router.canDismiss()).toBe(false);
});

it('scrolls to the top when the selected tab is pressed', async () => {
  await renderApp({ initialUrl: '/settings' });
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressControl('tab', 'Settings');

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});
