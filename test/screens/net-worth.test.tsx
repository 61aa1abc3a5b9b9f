import { act, fireEvent, screen } from 'expo-router/testing-library';
import { buildAccount, buildStatement, buildTransaction, TODAY } from '@test/support/builders';
import { buildItem, buildNetWorthSnapshot, buildRate } from '@test/support/netWorthBuilders';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '@test/support/renderApp';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

function renderWithSavings(initialUrl, tables = {}) {
  const values = { '2025-06-10': '1000.00', '2026-03-10': '1400.00', '2026-11-10': '1500.00' };
  const snapshot = buildNetWorthSnapshot({ items: [buildItem({ values })], ...tables });
  return renderApp({ initialUrl, snapshot });
}

function buildCardTables() {
  return {
    accounts: [buildAccount({ name: 'Amex', type: 'credit_card' })],
    statements: [buildStatement({ closingBalance: '-75.00' })],
  };
}

describe('Net Worth', () => {
  it('shows the change over the chosen range', async () => {
    await renderWithSavings('/net-worth');
    expect(screen.getByText('↑ £500.00 in 12 months')).toBeOnTheScreen();

    await pressControl('radio', '3 months');

    expect(screen.getByText('↑ £100.00 in 3 months')).toBeOnTheScreen();
  });

  it('shows the month-end value under a horizontal drag', async () => {
    await renderWithSavings('/net-worth');
    const chart = screen.getByLabelText(/^History chart/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 377 } } });
    await advanceTime();

    act(() => fireGestureHandler(getByGestureTestId('scrub'), [{ x: 40 }, { x: 80 }, { x: 125 }]));

    expect(screen.getByText('On 31 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByText('£1,400.00')).toBeOnTheScreen();
  });

  it('offers imported accounts at once while there are no items', async () => {
    await renderWithSavings('/net-worth', { ...buildCardTables(), items: [] });

    expect(screen.getByRole('button', { name: 'Add Amex' })).toBeOnTheScreen();
  });

  it('adds an imported card as a debt', async () => {
    await renderWithSavings('/net-worth', buildCardTables());

    await pressButton('1 imported account not included');
    await pressButton('Add Amex');

    expect(screen.getByText('£1,425.00')).toBeOnTheScreen();
  });
});

describe('Item edit', () => {
  it("fills in a linked account's balance", async () => {
    await renderWithSavings('/items/new', buildCardTables());

    await pressButton(/^Bank account/);
    await pressControl('radio', /Amex/);

    expect(screen.getByLabelText('Amount owed')).toHaveDisplayValue('75');
  });

  it('asks before discarding typed text', async () => {
    await renderWithSavings('/items/Savings/edit');
    await typeText('Name', 'Pot');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Value history', () => {
  it('adds a value with an earlier date', async () => {
    await renderWithSavings('/items/Savings');

    await pressButton('Add a value');
    await typeText('Value', '1.234,50');
    await pressButton(/^Date/);
    await typeText('Calendar', '2026-01-05');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /5 Jan 2026/ })).toHaveTextContent(/£1,234\.50/);
  });

  it('restores a deleted value on Undo', async () => {
    await renderWithSavings('/items/Savings');
    await pressButton(/10 Mar 2026/);
    await pressButton('Delete value');
    expect(screen.queryByText('£1,400.00')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('£1,400.00')).toBeOnTheScreen();
  });

  it('returns to Net Worth after the item is deleted', async () => {
    await renderWithSavings('/net-worth');
    await pressButton(/Savings/);

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(screen.getByText("See what you're worth")).toBeOnTheScreen();
  });
});

describe('Exchange rates', () => {
  function renderRates(initialUrl) {
    return renderWithSavings(initialUrl, {
      transactions: [buildTransaction({ currency: 'EUR' })],
      fxRates: [buildRate({ asOf: '2026-09-01' })],
    });
  }

  it('marks an old rate', async () => {
    await renderRates('/exchange-rates');

    expect(screen.getByRole('button', { name: /1 EUR = 0.85 GBP/ })).toHaveTextContent(
      /1 Sep 2026.*Over a month old/,
    );
  });

  it('refuses a zero rate beside the field', async () => {
    await renderRates('/exchange-rates/EUR');

    await typeText('1 EUR in GBP', '0');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a rate above 0.');
  });

  it('dates a retyped rate today', async () => {
    const app = await renderRates('/exchange-rates');

    await pressButton(/1 EUR = /);
    await typeText('1 EUR in GBP', '0,9');
    await pressButton('Save');

    expect((await app.readStoredSnapshot()).fxRates).toEqual([
      buildRate({ perHome: '0.90', asOf: TODAY }),
    ]);
  });
});
