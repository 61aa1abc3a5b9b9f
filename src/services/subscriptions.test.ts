import { TODAY } from '@test/support/builders';
import { createTestContext } from '@test/support/createTestContext';
import {
  buildCharge,
  buildCharges,
  buildDetectedSnapshot,
} from '@test/support/subscriptionBuilders';
import {
  answerSubscriptionUsage,
  cancelSubscription,
  dismissSubscription,
  markRecurring,
  restoreSubscription,
} from './subscriptions';

function createContext(transactions) {
  return createTestContext({ snapshot: buildDetectedSnapshot(transactions) });
}

function getSubscriptions({ store }) {
  return store.getSnapshot().subscriptions;
}

/** Detects the subscriptions of other `transactions`, with the decisions stored in `context`. */
function detectWithDecisions({ store }, transactions, options = {}) {
  const { subscriptionDecisions } = store.getSnapshot();
  return buildDetectedSnapshot(transactions, { subscriptionDecisions, ...options }).subscriptions;
}

it.each([
  [true, { status: 'confirmed', unusedHint: false }],
  [false, { status: 'detected', unusedHint: true }],
])('stores the usage answer %s', async (isUsed, expected) => {
  const charges = buildCharges();
  const context = await createContext(charges);

  await answerSubscriptionUsage(context, { subscriptionId: charges[0].id, isUsed });

  expect(getSubscriptions(context)).toMatchObject([expected]);
});

it('records the date of a cancellation', async () => {
  const charges = buildCharges();
  const context = await createContext(charges);

  await cancelSubscription(context, charges[0].id);

  expect(getSubscriptions(context)).toMatchObject([{ status: 'cancelled', cancelledOn: TODAY }]);
});

it('changes nothing for a subscription that no longer exists', async () => {
  const context = await createContext(buildCharges());
  const snapshot = context.store.getSnapshot();

  await dismissSubscription(context, 'deleted');

  expect(context.store.getSnapshot()).toBe(snapshot);
});

describe('restoreSubscription', () => {
  it.each([dismissSubscription, cancelSubscription])(
    'reverses %p and keeps the usage answer',
    async (deactivate) => {
      const charges = buildCharges();
      const context = await createContext(charges);
      await answerSubscriptionUsage(context, { subscriptionId: charges[0].id, isUsed: true });
      await deactivate(context, charges[0].id);

      await restoreSubscription(context, charges[0].id);

      expect(getSubscriptions(context)).toMatchObject([{ status: 'confirmed' }]);
    },
  );

  it('makes a lapsed subscription active from its next date', async () => {
    const charges = buildCharges({ start: '2026-01-03' });
    const context = await createContext(charges);

    await restoreSubscription(context, charges[0].id);

    expect(getSubscriptions(context)).toMatchObject([
      { status: 'detected', nextExpected: '2026-12-03' },
    ]);
  });

  it('lets a restored subscription lapse again', async () => {
    const charges = buildCharges({ start: '2026-01-03' });
    const context = await createContext(charges);

    await restoreSubscription(context, charges[0].id);

    expect(detectWithDecisions(context, charges, { periodEnd: '2027-01-31' })).toMatchObject([
      { status: 'cancelled' },
    ]);
  });
});

describe('a decision', () => {
  const renameCharge = (charge) => ({ ...charge, merchant: 'Films' });

  it.each([
    [
      'a later import at a new price',
      (charges) => [...charges, buildCharge('2026-12-03', { amount: '-14.99' })],
    ],
    ['an earlier import', (charges) => [...buildCharges({ start: '2026-04-03' }), ...charges]],
    ['a rename', (charges) => charges.map(renameCharge)],
    ['the rename of one charge', ([first, ...others]) => [renameCharge(first), ...others]],
    ['the deletion of its first charge', (charges) => charges.slice(1)],
    ['the deletion of all but two charges', (charges) => charges.slice(2)],
    ['deleting and importing its statement again', () => buildCharges()],
  ])('survives %s', async (_name, changeCharges) => {
    const charges = buildCharges();
    const context = await createContext(charges);

    await dismissSubscription(context, charges[0].id);

    expect(detectWithDecisions(context, changeCharges(charges))).toMatchObject([
      { status: 'dismissed' },
    ]);
  });

  it('persists after a rename followed by a fresh import', async () => {
    const charges = buildCharges();
    const context = await createContext(charges);
    const merchantAliases = [{ merchant: 'Netflix', alias: 'Films' }];

    await dismissSubscription(context, charges[0].id);

    expect(
      detectWithDecisions(context, buildCharges().map(renameCharge), { merchantAliases }),
    ).toMatchObject([{ status: 'dismissed' }]);
  });

  it('leaves another plan at the same price unchanged', async () => {
    const charges = [...buildCharges(), ...buildCharges({ start: '2026-08-17' })];
    const context = await createContext(charges);

    await dismissSubscription(context, charges[0].id);

    expect(getSubscriptions(context)).toMatchObject([
      { status: 'dismissed' },
      { status: 'detected' },
    ]);
  });

  it('does not keep a series whose charges became transfers', async () => {
    const charges = buildCharges({ categoryId: 'debt-repayments' });
    const context = await createContext(charges);

    await cancelSubscription(context, charges[0].id);

    const transfers = charges.map((charge) => ({ ...charge, categoryId: 'transfers' }));
    expect(detectWithDecisions(context, transfers)).toEqual([]);
  });
});

describe('markRecurring', () => {
  it.each(['software', 'fees', 'transfers'])('lists a single charge in %s', async (categoryId) => {
    const charge = buildCharge('2026-03-10', { categoryId });
    const context = await createContext([charge]);

    await markRecurring(context, { transactionKey: charge, cadence: 'yearly' });

    expect(getSubscriptions(context)).toMatchObject([
      { status: 'confirmed', nextExpected: '2027-03-10' },
    ]);
  });

  it('takes the next renewal, not a purchase near its date', async () => {
    const charge = buildCharge('2026-03-10', { amount: '-95.00', categoryId: 'shopping' });
    const context = await createContext([charge]);

    await markRecurring(context, { transactionKey: charge, cadence: 'yearly' });

    const laterCharges = [
      buildCharge('2027-03-10', { amount: '-31.40', categoryId: 'shopping' }),
      buildCharge('2027-03-12', { amount: '-99.00', categoryId: 'shopping' }),
    ];
    expect(detectWithDecisions(context, [charge, ...laterCharges])).toMatchObject([
      { typicalAmount: '99.00' },
    ]);
  });

  it('stays one subscription once detection finds it too', async () => {
    const charges = buildCharges();
    const context = await createContext(charges.slice(-1));

    await markRecurring(context, { transactionKey: charges[3], cadence: 'monthly' });

    expect(detectWithDecisions(context, charges)).toMatchObject([
      { status: 'confirmed', isDetected: true },
    ]);
  });

  it.each([
    ['monthly', [{ cadence: 'monthly' }]],
    [null, []],
  ])('replaces a yearly mark with %s', async (cadence, expected) => {
    const charge = buildCharge('2026-11-10');
    const context = await createContext([charge]);
    await markRecurring(context, { transactionKey: charge, cadence: 'yearly' });

    await markRecurring(context, { transactionKey: charge, cadence });

    expect(getSubscriptions(context)).toMatchObject(expected);
  });
});
