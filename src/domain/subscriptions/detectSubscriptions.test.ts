import { addDaysToDate } from '@/utils/dates';
import {
  buildCharge,
  buildCharges,
  buildDetectedSnapshot,
} from '@test/support/subscriptionBuilders';

function listSubscriptions(transactions, options) {
  return buildDetectedSnapshot(transactions, options).subscriptions;
}

describe('a new series', () => {
  it('is detected from three monthly charges', () => {
    expect(listSubscriptions(buildCharges({ start: '2026-09-03', count: 3 }))).toMatchObject([
      { cadence: 'monthly', typicalAmount: '9.99', nextExpected: '2026-12-03', status: 'detected' },
    ]);
  });

  it('is not detected from two charges', () => {
    expect(listSubscriptions(buildCharges({ count: 2 }))).toEqual([]);
  });

  it.each([
    [6, 'weekly'],
    [8, 'weekly'],
    [27, 'monthly'],
    [33, 'monthly'],
    [360, 'yearly'],
    [370, 'yearly'],
  ])('with an interval of %i days is %s', (intervalDays, cadence) => {
    const charges = buildCharges({ start: '2024-01-10', count: 3, intervalDays });

    expect(listSubscriptions(charges)).toMatchObject([{ cadence }]);
  });

  it.each([1, 5, 9, 14, 26, 34, 359, 371])(
    'is not detected at an interval of %i days',
    (intervalDays) => {
      expect(
        listSubscriptions(buildCharges({ start: '2020-01-10', count: 6, intervalDays })),
      ).toEqual([]);
    },
  );

  it('may vary by 10%', () => {
    expect(
      listSubscriptions(buildCharges({ amounts: ['-10.00', '-11.00', '-10.50'] })),
    ).toHaveLength(1);
  });

  it('may not vary by more than 10%', () => {
    expect(listSubscriptions(buildCharges({ amounts: ['-10.00', '-11.01', '-10.50'] }))).toEqual(
      [],
    );
  });

  it.each(['transfers', 'fees', 'cash'])('is not detected in %s', (categoryId) => {
    expect(listSubscriptions(buildCharges({ categoryId }))).toEqual([]);
  });

  it('is not detected from inflows', () => {
    expect(listSubscriptions(buildCharges({ amount: '9.99' }))).toEqual([]);
  });

  it('is not made of charges on different accounts', () => {
    const charges = [
      ...buildCharges({ count: 2 }),
      ...buildCharges({ start: '2026-10-03', count: 2, accountId: 'card' }),
    ];

    expect(listSubscriptions(charges)).toEqual([]);
  });

  it('is detected for a merchant named __proto__', () => {
    expect(listSubscriptions(buildCharges({ merchant: '__proto__' }))).toHaveLength(1);
  });
});

describe('several plans at one merchant', () => {
  it.each([
    ['different prices', { start: '2026-08-17', amount: '-2.99' }],
    ['similar prices on nearby days', { start: '2026-08-05', amount: '-10.49' }],
    ['one price on different days', { start: '2026-08-17' }],
    ['one price on the same day', {}],
  ])('are separate with %s', (_name, secondPlan) => {
    const subscriptions = listSubscriptions([...buildCharges(), ...buildCharges(secondPlan)]);

    expect(subscriptions.map(({ transactionIds }) => transactionIds.length)).toEqual([4, 4]);
  });

  it('do not merge when one of them ends', () => {
    const subscriptions = listSubscriptions([
      ...buildCharges({ start: '2026-03-03', amount: '-2.99' }),
      ...buildCharges({ start: '2026-03-05', count: 9 }),
    ]);

    expect(subscriptions).toMatchObject([
      { typicalAmount: '2.99', status: 'cancelled' },
      { typicalAmount: '9.99', status: 'detected' },
    ]);
  });
});

describe('a merchant with mostly one-off purchases', () => {
  function buildMixedCharges(categoryId) {
    const amounts = ['-2.10', '-31.00', '-4.75', '-58.20', '-17.40', '-26.00'];
    return [
      ...buildCharges({ categoryId }),
      ...buildCharges({ start: '2026-08-12', intervalDays: 19, amounts, categoryId }),
    ];
  }

  it('is ignored in Transport', () => {
    expect(listSubscriptions(buildMixedCharges('transport'))).toEqual([]);
  });

  it('keeps its plan in Software', () => {
    expect(listSubscriptions(buildMixedCharges('software'))).toMatchObject([
      { typicalAmount: '9.99' },
    ]);
  });

  it('does not take a purchase on the expected date for a new price', () => {
    const charges = [
      ...buildMixedCharges('software'),
      buildCharge('2026-12-02', { amount: '-79.00' }),
    ];

    expect(listSubscriptions(charges)).toMatchObject([{ typicalAmount: '9.99' }]);
  });

  it('is ignored when a weekly shop is similar three times by chance', () => {
    const amounts = [61, 63, 62, 88, 45, 71, 52, 94, 66, 41].map((pounds) => `-${pounds}.20`);

    expect(
      listSubscriptions(buildCharges({ intervalDays: 7, amounts, categoryId: 'groceries' })),
    ).toEqual([]);
  });
});

describe('a habit at one price', () => {
  function buildVisits(dayOffsets, categoryId) {
    return dayOffsets.map((offset) =>
      buildCharge(addDaysToDate('2026-08-01', offset), { categoryId }),
    );
  }

  it('is ignored when its weekday keeps changing', () => {
    expect(listSubscriptions(buildVisits([0, 7, 14, 18, 28, 31, 41], 'eating-out'))).toEqual([]);
  });

  it('is ignored in Entertainment when many visits are off schedule', () => {
    expect(listSubscriptions(buildVisits([0, 1, 40, 47, 54, 100, 101], 'entertainment'))).toEqual(
      [],
    );
  });
});

describe('an established series', () => {
  it('continues at a new price', () => {
    const charges = buildCharges({ amounts: ['-9.99', '-9.99', '-9.99', '-24.99'] });

    expect(listSubscriptions(charges)).toMatchObject([
      { typicalAmount: '24.99', priceIncrease: { date: '2026-11-03', previousAmount: '9.99' } },
    ]);
  });

  it('stays one series after three charges at the new price', () => {
    const charges = [
      ...buildCharges({ start: '2026-04-03' }),
      ...buildCharges({ amount: '-12.99' }),
    ];

    expect(listSubscriptions(charges)).toMatchObject([
      { firstDate: '2026-04-03', typicalAmount: '12.99' },
    ]);
  });

  it('includes two earlier charges at an old price', () => {
    const amounts = ['-7.99', '-7.99', '-9.99', '-9.99', '-9.99'];

    expect(listSubscriptions(buildCharges({ start: '2026-07-03', amounts }))).toMatchObject([
      { firstDate: '2026-07-03', priceIncrease: { previousAmount: '7.99' } },
    ]);
  });

  it.each([
    ['2026-11-07', '2026-11-07'],
    ['2026-10-30', '2026-10-30'],
    ['2026-11-08', '2026-10-03'],
  ])('with a new price on %s was last charged on %s', (date, lastDate) => {
    const charges = [...buildCharges({ count: 3 }), buildCharge(date, { amount: '-12.99' })];

    expect(listSubscriptions(charges)).toMatchObject([{ lastDate }]);
  });

  it('prefers its own price to a purchase nearer the expected date', () => {
    const charges = [
      ...buildCharges({ count: 3 }),
      buildCharge('2026-11-03', { amount: '-12.49' }),
      buildCharge('2026-11-05'),
    ];

    expect(listSubscriptions(charges)).toMatchObject([
      { typicalAmount: '9.99', lastDate: '2026-11-05' },
    ]);
  });

  it('follows a change of billing date', () => {
    const charges = [
      ...buildCharges({ start: '2026-06-03' }),
      ...buildCharges({ start: '2026-10-15', count: 2 }),
    ];

    expect(listSubscriptions(charges)).toMatchObject([
      { status: 'detected', nextExpected: '2026-12-15' },
    ]);
  });

  it.each([
    ['exchange rate movements', ['-8.01', '-8.12', '-7.95', '-8.30']],
    ['a prorated first charge', ['-7.40', '-9.99', '-9.99', '-9.99']],
    ['one discounted month', ['-9.99', '-9.99', '-9.99', '-4.99', '-9.99']],
    ['a price cut', ['-9.99', '-9.99', '-9.99', '-7.99']],
  ])('reports no price increase for %s', (_name, amounts) => {
    expect(listSubscriptions(buildCharges({ amounts }))).toMatchObject([{ priceIncrease: null }]);
  });
});

describe('a bill', () => {
  const variableAmounts = ['-61.20', '-88.40', '-140.05', '-172.90'];

  it.each(['housing', 'bills', 'insurance', 'taxes', 'debt-repayments'])(
    'in %s may have any amounts',
    (categoryId) => {
      expect(
        listSubscriptions(buildCharges({ categoryId, amounts: variableAmounts })),
      ).toMatchObject([{ isBill: true, typicalAmount: '172.90', priceIncrease: null }]);
    },
  );

  it('reports no price increase for one higher month', () => {
    const amounts = ['-24.00', '-24.00', '-24.00', '-31.50'];

    expect(listSubscriptions(buildCharges({ categoryId: 'bills', amounts }))).toMatchObject([
      { priceIncrease: null },
    ]);
  });

  it('reports a price increase once the new price repeats', () => {
    const amounts = ['-24.00', '-24.00', '-24.00', '-27.00', '-27.00'];

    expect(listSubscriptions(buildCharges({ categoryId: 'bills', amounts }))).toMatchObject([
      { priceIncrease: { previousAmount: '24.00' } },
    ]);
  });

  it('is separate from a second variable bill of the same supplier', () => {
    const charges = [
      ...buildCharges({ categoryId: 'bills', amounts: variableAmounts }),
      ...buildCharges({
        categoryId: 'bills',
        start: '2026-08-20',
        amounts: ['-12.00', '-19.00', '-33.00', '-45.00'],
      }),
    ];

    expect(listSubscriptions(charges)).toMatchObject([
      { typicalAmount: '172.90' },
      { typicalAmount: '45.00' },
    ]);
  });
});
