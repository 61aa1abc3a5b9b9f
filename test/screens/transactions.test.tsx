import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { listTransactions } from '@/domain/transactions/partitions';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '@test/support/renderApp';

function openTransactions() {
  const transactions = [
    buildTransaction({ date: '2026-10-05', amount: '-20.00' }),
    buildTransaction({ date: '2026-11-05', amount: '-46.20' }),
    buildTransaction({
      date: '2026-11-09',
      merchant: 'Zorblat',
      categoryId: 'uncategorized',
      categorySource: 'default',
    }),
  ];
  return renderApp({ initialUrl: '/transactions', snapshot: buildSnapshot({ transactions }) });
}

async function readStoredRows(app) {
  return listTransactions((await app.readStoredSnapshot()).transactionsByMonth);
}

describe('the list', () => {
  it('shows the count and total of a search', async () => {
    await openTransactions();

    await typeText('Search merchant, note or amount', 'tesco');

    expect(screen.getByText('2 transactions')).toBeOnTheScreen();
    expect(screen.getByText('£66.20 spent')).toBeOnTheScreen();
  });

  it('filters by month', async () => {
    await openTransactions();

    await pressButton('Month');
    await pressControl('radio', /Oct 2026/);

    expect(screen.getByText('£20.00 spent')).toBeOnTheScreen();
  });

  it('categorises a merchant from the "Needs a category" filter', async () => {
    await openTransactions();

    await pressButton('Needs a category');
    await pressButton(/Zorblat/);
    await pressControl('radio', /Shopping/);

    expect(screen.getByText('All sorted')).toBeOnTheScreen();
  });

  it('deletes a row with its swipe action', async () => {
    const app = await openTransactions();

    fireEvent.press(screen.getAllByText('Delete', { includeHiddenElements: true })[0]);
    await advanceTime();

    expect(await readStoredRows(app)).toHaveLength(2);
  });
});

describe('the detail screen', () => {
  it('restores a deleted transaction with Undo', async () => {
    const app = await openTransactions();
    const expected = await readStoredRows(app);
    await pressButton(/Zorblat/);
    await pressButton('Delete transaction');

    await pressButton('Undo');

    expect(await readStoredRows(app)).toEqual(expected);
  });

  it('still offers Undo after 10 s while a screen reader is on', async () => {
    await openTransactions();
    await pressButton(/Zorblat/);
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await pressButton('Delete transaction');

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('renames a merchant in every row', async () => {
    const app = await openTransactions();
    await pressButton(/46.20/);

    await pressButton('Merchant, Tesco');
    await typeText('Merchant', 'Weekly shop');
    await pressButton('Save');
    await pressButton('Apply to all');

    expect((await readStoredRows(app)).map(({ merchant }) => merchant)).toEqual([
      'Weekly shop',
      'Weekly shop',
      'Zorblat',
    ]);
  });

  it('excludes a transaction from spending', async () => {
    const app = await openTransactions();
    await pressButton(/Zorblat/);

    fireEvent(screen.getByLabelText('Exclude from spending'), 'valueChange', true);
    await advanceTime();

    expect((await readStoredRows(app)).at(-1).excluded).toBe(true);
  });
});

describe('the form for a cash transaction', () => {
  async function fillForm(amountText) {
    const app = await renderApp({ initialUrl: '/transactions' });
    await pressButton('Add transaction');
    await typeText('Amount', amountText);
    await typeText('Paid to', 'Market stall');
    return app;
  }

  it('adds the transaction to the list', async () => {
    await fillForm('1.234,50');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Market stall/ })).toHaveTextContent(/−£1,234.50/);
  });

  it('refuses a zero amount beside the field', async () => {
    await fillForm('0');

    await pressButton('Save');

    expect(screen.getByText('Enter an amount above 0.')).toBeOnTheScreen();
  });

  it('saves once when Save is pressed twice', async () => {
    const app = await fillForm('5');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await readStoredRows(app)).toHaveLength(1);
  });

  it('asks before discarding typed text', async () => {
    await fillForm('5');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
