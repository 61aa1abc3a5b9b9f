import { buildHousehold, buildInflow, buildOutflow, findRow } from '@test/support/cashFlowBuilders';
import { createTestContext } from '@test/support/createTestContext';
import { decideTransfer } from './transfers';

it('releases the first inflow when its outflow is confirmed with another', async () => {
  const outflow = buildOutflow();
  const [first, second] = ['savings', 'card'].map((accountId) => buildInflow({ accountId }));
  const context = await createTestContext({ snapshot: buildHousehold([outflow, first, second]) });
  await decideTransfer(context, { outflowId: outflow.id, inflowId: first.id, isTransfer: true });

  await decideTransfer(context, { outflowId: outflow.id, inflowId: second.id, isTransfer: true });

  const categoryIds = [first, second].map(
    (row) => findRow(context.store.getSnapshot(), row).categoryId,
  );
  expect(categoryIds).toEqual(['other-income', 'transfers']);
});
