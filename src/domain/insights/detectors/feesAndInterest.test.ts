import { buildStatement } from '@test/support/builders';
import { buildCharge, buildCharges, findInsightsOfKind } from '@test/support/subscriptionBuilders';

const INTEREST = {
  accountId: 'card',
  merchant: 'Interest charge',
  categoryId: 'fees',
  amount: '-20.50',
};
const FEE = { merchant: 'Unpaid item fee', categoryId: 'fees', amount: '-12.00' };

function findInterest({ savingsBalance = null, cardBalance = null, rows = [] } = {}) {
  const statements = [
    buildStatement({ accountId: 'card', periodStart: '2026-09-01', closingBalance: cardBalance }),
    buildStatement({ id: 'savings', accountId: 'savings', closingBalance: savingsBalance }),
  ];
  const charges = buildCharges({ start: '2026-09-20', count: 3, ...INTEREST });
  return findInsightsOfKind('fees_and_interest', [...charges, ...rows], { statements })[0];
}

it('adds up the interest on a card', () => {
  expect(findInterest()).toMatchObject({
    title: 'Card interest cost you £61.50',
    message: 'Over 3 months on Amex Card.',
  });
});

it('projects interest in each of the latest three months to a year', () => {
  expect(findInterest().leak.yearlyCost.toFixed(2)).toBe('246.00');
});

it('does not project a single fee', () => {
  const [insight] = findInsightsOfKind('fees_and_interest', [buildCharge('2026-11-05', FEE)]);

  expect(insight.leak.yearlyCost.toFixed(2)).toBe('12.00');
});

it.each([
  ['8200.00', '-900.00', 'Your £8,200.00 of savings would have covered the £900.00 you owed.'],
  ['300.00', '-900.00', 'Your £300.00 of savings would have covered only part of the £900.00'],
  ['8200.00', null, 'You had £8,200.00 in savings at the time.'],
])('compares savings of %s with a card balance of %s', (savingsBalance, cardBalance, sentence) => {
  expect(findInterest({ savingsBalance, cardBalance }).message).toContain(sentence);
});

it('uses the savings held on the date of the charge', () => {
  const deposit = buildCharge('2026-11-25', {
    accountId: 'savings',
    amount: '8000.00',
    categoryId: 'transfers',
  });

  expect(findInterest({ savingsBalance: '8200.00', rows: [deposit] }).message).toContain(
    'You had £200.00',
  );
});

it('ignores a fee that was refunded', () => {
  const rows = [
    buildCharge('2026-11-05', FEE),
    buildCharge('2026-11-08', { ...FEE, amount: '12.00' }),
  ];

  expect(findInsightsOfKind('fees_and_interest', rows)).toEqual([]);
});

it('ignores a fee from more than a year ago', () => {
  expect(findInsightsOfKind('fees_and_interest', [buildCharge('2025-11-30', FEE)])).toEqual([]);
});
