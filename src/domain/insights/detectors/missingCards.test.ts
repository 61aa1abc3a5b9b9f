import { buildStatement } from '@test/support/builders';
import { buildCharge, findInsightsOfKind } from '@test/support/subscriptionBuilders';

function buildRepayment(merchant, overrides = {}) {
  return buildCharge('2026-11-20', {
    merchant,
    amount: '-250.00',
    categoryId: 'debt-repayments',
    ...overrides,
  });
}

function findMissingCards(...rows) {
  return findInsightsOfKind('statement_gap', [
    ...rows,
    buildCharge('2026-11-03', { accountId: 'card' }),
  ]);
}

it('reports repayments to a card that was never imported', () => {
  expect(findMissingCards(buildRepayment('Barclaycard'))).toMatchObject([
    {
      title: "Barclaycard hasn't been imported",
      message: 'You have repaid £250.00 since 20 Nov. Import its statement to see what you bought.',
    },
  ]);
});

it('reports a card whose statements were all deleted', () => {
  const rows = [
    buildRepayment('Amex'),
    buildCharge('2026-11-03', { accountId: 'card', statementIds: [] }),
  ];

  expect(
    findInsightsOfKind('statement_gap', rows, { statements: [buildStatement()] }),
  ).toHaveLength(1);
});

it('ignores a loan', () => {
  expect(findMissingCards(buildRepayment('Zopa Loans'))).toEqual([]);
});

it('ignores a card that is no longer repaid', () => {
  expect(findMissingCards(buildRepayment('Barclaycard', { date: '2026-05-20' }))).toEqual([]);
});

it('ignores the issuer of an imported card', () => {
  expect(findMissingCards(buildRepayment('Amex'))).toEqual([]);
});

it('ignores an issuer whose earlier repayment reached an imported card', () => {
  const pairedRepayment = buildRepayment('MBNA', {
    date: '2026-10-20',
    categoryId: 'transfers',
    transferCounterpart: { id: 'inflow', date: '2026-10-21', accountId: 'card' },
  });

  expect(findMissingCards(pairedRepayment, buildRepayment('MBNA'))).toEqual([]);
});
