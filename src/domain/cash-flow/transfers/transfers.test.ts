import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import {
  buildHousehold,
  buildInflow,
  buildOutflow,
  EURO_RATE,
} from '@test/support/cashFlowBuilders';
import { pairTransfers } from './pairTransfers';
import { groupTransfersByStatus } from './transferReview';

const WORDING = { description: 'TRANSFER 81' };
const OWN_ACCOUNT = { categoryId: 'transfers', categorySource: 'keyword' };
const SHOP = { categoryId: 'shopping', categorySource: 'keyword' };
const EUROS = { accountId: 'euro', currency: 'EUR', amount: '233.00' };

/** Returns the status of 200 leaving the current account and arriving in savings on the same day. */
async function getStatus(outflowOverrides, inflowOverrides, tables) {
  const rows = [
    buildOutflow({ id: 'out', ...outflowOverrides }),
    buildInflow({ id: 'in', accountId: 'savings', ...inflowOverrides }),
  ];
  const groups = groupTransfersByStatus(await recomputePatterns(buildHousehold(rows, tables)));
  return Object.keys(groups).find((status) => groups[status].length > 0);
}

it.each([
  ['transfer wording', WORDING, {}],
  ["the other account's bank", { description: 'DD MARCUS' }, {}],
  ["the other account's number", { description: 'TO 00005678' }, {}],
  ['wording and 4 days between them', WORDING, { date: '2026-11-19' }],
  ['wording and an inflow that is dated first', WORDING, { date: '2026-11-11' }],
  ['wording across a month boundary', { ...WORDING, date: '2026-10-30' }, { date: '2026-11-02' }],
  ["the holder's name on both", { merchant: 'Mr A Customer' }, { merchant: 'Customer Anon' }],
  [
    "the holder's name and a recognised purpose",
    { ...SHOP, merchant: 'Anon Customer Shoes' },
    { merchant: 'Anon Customer' },
  ],
  ['a repayment received on a shop-branded card', SHOP, { ...OWN_ACCOUNT, accountId: 'card' }],
])('pairs rows with %s', async (_name, outflow, inflow) => {
  expect(await getStatus(outflow, inflow)).toBe('paired');
});

it.each([
  ['only amount and date agree', {}, {}],
  ['only a surname agrees', { merchant: 'Anon Customer' }, { merchant: 'B Customer' }],
  [
    'a card purchase has the same name',
    { merchant: 'Oak House', accountId: 'card' },
    { merchant: 'Oak House' },
  ],
  ["the bank's name is part of another word", { description: 'MARCUSSEN' }, {}],
  ['a transfer to a person coincides with a refund', WORDING, SHOP],
  ['a card purchase coincides with a deposit', { ...SHOP, accountId: 'card' }, OWN_ACCOUNT],
  [
    'a move to a pot coincides with pay',
    OWN_ACCOUNT,
    { categoryId: 'salary', categorySource: 'keyword' },
  ],
  ['two currencies have wording and no rate', WORDING, { ...EUROS, ...WORDING }],
])('only suggests a pair when %s', async (_name, outflow, inflow) => {
  expect(await getStatus(outflow, inflow)).toBe('suggested');
});

it.each([
  ['5 days apart', WORDING, { date: '2026-11-20' }],
  ['a penny apart', WORDING, { amount: '200.01' }],
  ['in one account', WORDING, { accountId: 'current' }],
  ['into a loan account', WORDING, { accountId: 'loan' }],
  ['that the user categorised', { ...WORDING, categorySource: 'user' }, {}],
  ['that a rule categorised', { ...WORDING, categorySource: 'rule' }, {}],
  ['that are a purchase and a refund', SHOP, SHOP],
  ['in two currencies with no rate and no wording', {}, EUROS],
])('ignores rows %s', async (_name, outflow, inflow) => {
  expect(await getStatus(outflow, inflow)).toBeUndefined();
});

it.each([
  ['233.00', 'suggested'],
  ['300.00', undefined],
])('compares EUR %s with GBP 200 at the rate', async (amount, expected) => {
  expect(await getStatus(WORDING, { ...EUROS, amount }, { fxRates: [EURO_RATE] })).toBe(expected);
});

describe('decisions', () => {
  const buildDecisions = (isTransfer) => ({
    transferDecisions: [{ outflowId: 'out', inflowId: 'in', isTransfer }],
  });

  it('pairs a confirmed exchange', async () => {
    expect(await getStatus({}, EUROS, buildDecisions(true))).toBe('paired');
  });

  it('does not pair rejected rows again', async () => {
    expect(await getStatus(WORDING, {}, buildDecisions(false))).toBe('rejected');
  });

  it('does not pair rejected rows with their neighbours', () => {
    const rows = [
      buildOutflow({ ...WORDING, id: 'out' }),
      buildInflow({ accountId: 'savings', id: 'in' }),
      buildOutflow({ ...WORDING, date: '2026-11-16' }),
      buildInflow({ accountId: 'savings', date: '2026-11-16' }),
    ];

    expect(pairTransfers(buildHousehold(rows, buildDecisions(false)))).toMatchObject([
      { outflow: rows[2], inflow: rows[3] },
    ]);
  });
});

describe('competing rows', () => {
  it('prefers the stronger description to the closer date', () => {
    const outflow = buildOutflow({ description: 'MARCUS', date: '2026-11-12' });
    const rows = [buildOutflow(WORDING), outflow, buildInflow({ accountId: 'savings' })];

    expect(pairTransfers(buildHousehold(rows))).toMatchObject([{ outflow }]);
  });

  it('pairs every transfer of an overlapping run', () => {
    const outflows = ['2026-11-10', '2026-11-13'].map((date) => buildOutflow({ ...WORDING, date }));
    const inflows = ['2026-11-13', '2026-11-16'].map((date) =>
      buildInflow({ accountId: 'savings', date }),
    );

    expect(pairTransfers(buildHousehold([...outflows, ...inflows]))).toHaveLength(2);
  });

  it('breaks a tie the same way in either row order', () => {
    const rows = [
      buildOutflow({ description: 'TRANSFER B' }),
      buildOutflow({ description: 'TRANSFER A' }),
      buildInflow({ accountId: 'savings' }),
    ];

    expect(pairTransfers(buildHousehold([...rows].reverse()))).toEqual(
      pairTransfers(buildHousehold(rows)),
    );
  });
});
