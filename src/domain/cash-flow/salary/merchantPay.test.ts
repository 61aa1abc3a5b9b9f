import { buildHousehold, buildOutflow, buildPay } from '@test/support/cashFlowBuilders';
import { detectSalary } from './detectSalary';

const TESCO = { merchant: 'Tesco', categoryId: 'groceries', categorySource: 'keyword' };

function listTescoPay(...rows) {
  const { transactions } = detectSalary(buildHousehold(rows.flat()));
  return transactions.filter(({ merchant }) => merchant === 'Tesco');
}

it('reads one payment from a shop as pay when it is the main income', () => {
  const pay = buildPay('11-25', TESCO);

  expect(listTescoPay(pay, buildOutflow(TESCO))).toEqual(pay);
});

it("reads a second earner's repeated payments from a shop as pay", () => {
  const pay = buildPay('10-09 11-06', { ...TESCO, amount: '600.00' });

  expect(listTescoPay(pay, buildPay('10-23 11-25'))).toEqual(pay);
});

it("keeps an employee's small refund as a refund", () => {
  const pay = buildPay('10-23 11-25', TESCO);

  expect(listTescoPay(pay, buildPay('11-25', { ...TESCO, amount: '12.00' }))).toEqual(pay);
});

it('keeps a large inflow as a refund when an earlier purchase explains it', () => {
  const purchase = buildOutflow({ ...TESCO, date: '2026-09-20', amount: '-3000.00' });

  expect(listTescoPay(purchase, buildPay('11-25', TESCO))).toEqual([]);
});

it('keeps one inflow as a refund when a salary is larger', () => {
  expect(
    listTescoPay(buildPay('11-06', { ...TESCO, amount: '900.00' }), buildPay('11-25')),
  ).toEqual([]);
});

it('keeps a refund that is the only row of a partly imported month', () => {
  expect(listTescoPay(buildPay('10-31', { ...TESCO, amount: '80.00' }), buildOutflow())).toEqual(
    [],
  );
});

it('does not read a loan as pay', () => {
  expect(listTescoPay(buildPay('11-25', { ...TESCO, categoryId: 'debt-repayments' }))).toEqual([]);
});
