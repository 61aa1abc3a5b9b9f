import { screen } from 'expo-router/testing-library';
import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import { buildTransaction } from '@test/support/builders';
import { buildHousehold, buildPay, buildPeriod } from '@test/support/cashFlowBuilders';
import { createFakePicker } from '@test/support/createFakePicker';
import { pressButton, renderApp } from '@test/support/renderApp';

/** A salary of 3,000 on the 25th, rent of 1,000 on the 2nd, and groceries in two months. */
async function renderHome({
  extraRows = [],
  periodStart = '2026-09-01',
  extraStatements = [],
  ...options
} = {}) {
  const rows = [
    ...buildPay('09-25 10-23 11-25'),
    ...['2026-09-02', '2026-10-02', '2026-11-02'].map((date) =>
      buildTransaction({
        date,
        merchant: 'Harbour Lettings',
        amount: '-1000.00',
        categoryId: 'housing',
      }),
    ),
    buildTransaction({ date: '2026-10-12', amount: '-200.00' }),
    buildTransaction({ date: '2026-11-12', amount: '-250.00' }),
    ...extraRows,
  ];
  const statements = [buildPeriod(periodStart, '2026-11-30'), ...extraStatements];
  const snapshot = await recomputePatterns(buildHousehold(rows, { statements }));
  return renderApp({ snapshot, ...options });
}

it('opens on the latest month with safe to spend', async () => {
  await renderHome();

  expect(screen.getByText('£2,000.00')).toBeOnTheScreen();
  expect(screen.getByText('£80.00 a day until payday, 25 Dec')).toBeOnTheScreen();
});

it('shows zero and the shortfall when safe to spend is negative', async () => {
  await renderHome({ extraRows: [buildTransaction({ date: '2026-11-28', amount: '-2120.00' })] });

  expect(screen.getByText('£0.00')).toBeOnTheScreen();
  expect(screen.getByText('£120.00 short before payday, 25 Dec')).toBeOnTheScreen();
});

it('asks for a newer statement after payday', async () => {
  const clock = { getCurrentTime: () => new Date('2026-12-28T12:00:00') };
  const { documentPicker } = await renderHome({ clock, documentPicker: createFakePicker() });

  await pressButton(/Safe to spend is out of date/);

  expect(documentPicker.pickStatements).toHaveBeenCalledTimes(1);
});

it('names an account whose statements end weeks earlier', async () => {
  await renderHome({
    extraStatements: [buildPeriod('2026-09-01', '2026-11-10', { accountId: 'card' })],
  });

  expect(screen.getByText('Nothing is imported for Amex Card after 10 Nov')).toBeOnTheScreen();
});

it('opens a breakdown with the salary and the bills to come', async () => {
  await renderHome();

  await pressButton(/^Safe to spend/);

  expect(screen.getByRole('button', { name: /Northwind/ })).toBeOnTheScreen();
  expect(screen.getByText('2 Dec · Monzo Current')).toBeOnTheScreen();
});

it('shows what was left over in a month that is tapped on the chart', async () => {
  await renderHome();

  await pressButton(/^October 2026: income £3,000.00, spent £1,200.00/);

  expect(screen.getByText('Left over in October')).toBeOnTheScreen();
  expect(screen.getByText('£1,800.00')).toBeOnTheScreen();
});

it('labels an incomplete month', async () => {
  await renderHome({ periodStart: '2026-10-02' });

  await pressButton('Previous month');

  expect(screen.getByText('October is incomplete')).toBeOnTheScreen();
});

it('links a currency with no rate to Exchange rates', async () => {
  await renderHome({ extraRows: [buildTransaction({ accountId: 'euro', currency: 'EUR' })] });

  await pressButton(/Add a rate for EUR/);

  expect(screen).toHavePathname('/exchange-rates/EUR');
});

it("opens a category's transactions for the month", async () => {
  await renderHome();

  await pressButton('Groceries, £250.00, 20%, up 25% on the month before');

  expect(screen).toHaveSearchParams({
    categoryId: 'groceries',
    month: '2026-11',
    title: 'Groceries',
  });
});

it("shows a category's average and top merchants under All categories", async () => {
  await renderHome();

  await pressButton('All categories');
  await pressButton(/^Groceries/);

  expect(screen.getByText('£150.00 a month on average over 3 months')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Tesco/ })).toBeOnTheScreen();
});

it('explains a link to a deleted category', async () => {
  await renderHome({ initialUrl: '/spending/deleted' });

  expect(screen.getByText("This category isn't here")).toBeOnTheScreen();
});

it('offers an import on the breakdown when there is no data', async () => {
  await renderApp({ initialUrl: '/safe-to-spend' });

  expect(screen.getByText('No figures yet')).toBeOnTheScreen();
});
