import { updateTransactions } from '@/domain/transactions/partitions';
import { buildTransaction } from '@test/support/builders';
import {
  buildHousehold,
  buildInflow,
  buildOutflow,
  buildPay,
  findRow,
} from '@test/support/cashFlowBuilders';
import {
  recomputeEditedPatterns,
  recomputePatterns,
  recomputeRowPatterns,
} from './recomputePatterns';

function buildRepayment(date = '2026-11-15') {
  return [
    buildOutflow({
      date,
      merchant: 'Amex',
      categoryId: 'debt-repayments',
      categorySource: 'keyword',
    }),
    buildInflow({ date, merchant: 'Payment', accountId: 'card', categoryId: 'uncategorized' }),
  ];
}

function editMerchantRows(snapshot, merchant, editRow) {
  const transactionsByMonth = updateTransactions(snapshot.transactionsByMonth, (row) =>
    row.merchant === merchant ? editRow(row) : row,
  );
  return { ...snapshot, transactionsByMonth };
}

it('turns a card repayment into a transfer when the card has the matching row', async () => {
  const [outflow, inflow] = buildRepayment();

  const snapshot = await recomputePatterns(buildHousehold([outflow, inflow]));

  expect(findRow(snapshot, outflow)).toMatchObject({
    categoryId: 'transfers',
    transferCounterpart: { id: inflow.id, accountId: 'card' },
  });
});

it("restores the repayment when the card's row is deleted", async () => {
  const [outflow, inflow] = buildRepayment();
  const paired = await recomputePatterns(buildHousehold([outflow, inflow]));

  const snapshot = await recomputePatterns(editMerchantRows(paired, 'Payment', () => null));

  expect(findRow(snapshot, outflow)).toStrictEqual(outflow);
});

it('restores Uncategorised when the earlier category no longer exists', async () => {
  const [outflow, inflow] = buildRepayment();
  const paired = await recomputePatterns(buildHousehold([outflow, inflow]));
  const categories = paired.categories.filter(({ id }) => id !== 'debt-repayments');

  const snapshot = await recomputePatterns(
    editMerchantRows({ ...paired, categories }, 'Payment', () => null),
  );

  expect(findRow(snapshot, outflow).categoryId).toBe('uncategorized');
});

it('keeps the source of a row that the user put in Transfers', async () => {
  const outflow = buildOutflow({ categoryId: 'transfers', categorySource: 'user' });

  const snapshot = await recomputePatterns(
    buildHousehold([outflow, buildInflow({ accountId: 'savings' })]),
  );

  expect(findRow(snapshot, outflow)).toMatchObject({
    categorySource: 'user',
    transferCounterpart: { accountId: 'savings' },
  });
});

it("puts an unknown employer's payments in Salary", async () => {
  const pay = buildPay('10-23 11-25');

  expect(findRow(await recomputePatterns(buildHousehold(pay)), pay[0]).categoryId).toBe('salary');
});

it('restores Other income when only one payment remains', async () => {
  const [first, second] = buildPay('10-23 11-25');
  const detected = await recomputePatterns(buildHousehold([first, second]));

  const snapshot = await recomputePatterns(
    editMerchantRows(detected, 'Northwind', (row) => (row.id === first.id ? row : null)),
  );

  expect(findRow(snapshot, first)).toStrictEqual(first);
});

it.each(['transactionsByMonth', 'salary', 'subscriptions'])(
  'keeps the identity of an unchanged %s',
  async (table) => {
    const snapshot = await recomputePatterns(
      buildHousehold([...buildRepayment(), ...buildPay('10-23 11-25'), buildTransaction()]),
    );

    expect((await recomputePatterns(snapshot))[table]).toBe(snapshot[table]);
  },
);

describe('recomputeEditedPatterns', () => {
  const setCategory =
    (categoryId) =>
    ({ baseCategory: _baseCategory, ...row }) => ({ ...row, categoryId, categorySource: 'user' });

  it.each([
    ['a paired outflow becomes spend', 'Amex', setCategory('housing')],
    ['a paired inflow becomes a refund', 'Payment', setCategory('shopping')],
    ['an unpaired outflow becomes a transfer', 'Ref 81', setCategory('transfers')],
    ['the salary becomes other income', 'Northwind', setCategory('other-income')],
    ['the salary is excluded', 'Northwind', (row) => ({ ...row, excluded: true })],
    ['a purchase changes category', 'Tesco', setCategory('shopping')],
    ['a refunded purchase is renamed', 'Sofa Shop', (row) => ({ ...row, merchant: 'Sofas' })],
  ])('equals a full recomputation when %s', async (_name, merchant, editRow) => {
    const rows = [
      ...['2026-08-05', '2026-09-05', '2026-10-05'].flatMap(buildRepayment),
      ...buildPay('10-23 11-25'),
      buildOutflow(),
      buildInflow({ accountId: 'savings' }),
      buildTransaction(),
      buildTransaction({ merchant: 'Sofa Shop', amount: '-9000.00' }),
      buildTransaction({ merchant: 'Sofas', amount: '9000.00' }),
    ];
    const original = await recomputePatterns(buildHousehold(rows));
    const edited = editMerchantRows(original, merchant, editRow);

    expect(recomputeEditedPatterns(original, edited)).toEqual(await recomputePatterns(edited));
  });
});

it('finds the bill that unpaired repayments form after their card rows are removed', async () => {
  const rows = ['2026-09-05', '2026-10-05', '2026-11-05'].flatMap(buildRepayment);
  const edited = editMerchantRows(
    await recomputePatterns(buildHousehold(rows)),
    'Payment',
    () => null,
  );

  const { subscriptions } = recomputeRowPatterns(edited, [{ merchant: 'Payment' }]);

  expect(subscriptions).toMatchObject([{ merchant: 'Amex', isBill: true }]);
});
