import { screen } from 'expo-router/testing-library';
import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import { buildHousehold, buildInflow, buildOutflow } from '@test/support/cashFlowBuilders';
import { pressButton, renderApp } from '@test/support/renderApp';

async function renderWithMove(description, initialUrl = '/transfers') {
  const rows = [
    buildOutflow({ id: 'out', description }),
    buildInflow({ id: 'in', accountId: 'savings' }),
  ];
  return renderApp({ snapshot: await recomputePatterns(buildHousehold(rows)), initialUrl });
}

it("takes a confirmed suggestion out of Home's spend", async () => {
  await renderWithMove('REF 81', '/');

  await pressButton(/Check 1 possible transfer/);
  await pressButton("It's a transfer");
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Spent, £0.00' })).toBeOnTheScreen();
});

it('suggests a rejected pair again after Undo', async () => {
  await renderWithMove('REF 81');
  await pressButton('Not a transfer');

  await pressButton('Undo');

  expect(screen.getByRole('heading', { name: 'Are these transfers?' })).toBeOnTheScreen();
});

it('stores the decision to unpair', async () => {
  const app = await renderWithMove('MARCUS');

  await pressButton(/To Marcus Savings/);
  await pressButton('Unpair');

  expect((await app.readStoredSnapshot()).transferDecisions).toEqual([
    { outflowId: 'out', inflowId: 'in', isTransfer: false },
  ]);
});

it('says what to import when there are no transfers', async () => {
  await renderApp({ initialUrl: '/transfers' });

  expect(screen.getByText(/Import your card and savings statements/)).toBeOnTheScreen();
});
