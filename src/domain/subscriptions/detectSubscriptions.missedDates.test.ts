import { buildStatement } from '@test/support/builders';
import {
  buildCharge,
  buildCharges,
  buildDetectedSnapshot,
} from '@test/support/subscriptionBuilders';

describe('missed dates', () => {
  const buildEarlyCharges = () => buildCharges({ start: '2026-01-03' });

  it.each([
    ['2026-04-30', 'detected'],
    ['2026-05-31', 'detected'],
    ['2026-06-06', 'detected'],
    ['2026-06-07', 'cancelled'],
  ])('with statements up to %s leave the status %s', (periodEnd, status) => {
    expect(buildDetectedSnapshot(buildEarlyCharges(), { periodEnd }).subscriptions).toMatchObject([
      { status },
    ]);
  });

  it('do not count in a gap between statements', () => {
    const statements = [
      buildStatement({ periodStart: '2026-01-01', periodEnd: '2026-04-30' }),
      buildStatement({ id: 'november' }),
    ];
    const charges = [...buildEarlyCharges(), buildCharge('2026-11-03', { amount: '-12.99' })];

    expect(buildDetectedSnapshot(charges, { statements }).subscriptions).toMatchObject([
      { status: 'detected', lastDate: '2026-11-03' },
    ]);
  });

  it("do not count against another account's statements", () => {
    const statements = [
      buildStatement({ periodStart: '2026-01-01', periodEnd: '2026-04-30' }),
      buildStatement({ id: 'card', accountId: 'card', periodStart: '2026-01-01' }),
    ];

    expect(buildDetectedSnapshot(buildEarlyCharges(), { statements }).subscriptions).toMatchObject([
      { status: 'detected' },
    ]);
  });
});
