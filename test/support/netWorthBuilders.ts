import { buildSnapshot } from './builders';

/** `values` maps dates to amounts. The name is also the ID. */
export function buildItem({ name = 'Savings', kind = 'cash_account', ...overrides } = {}) {
  return {
    id: name,
    name,
    kind,
    currency: 'GBP',
    isDebt: kind === 'debt',
    linkedAccountId: null,
    updatedAt: '2026-12-01T09:00:00.000Z',
    values: {},
    ...overrides,
  };
}

export function buildRate(overrides = {}) {
  return {
    currency: 'EUR',
    baseCurrency: 'GBP',
    perHome: '0.85',
    asOf: '2026-12-01',
    ...overrides,
  };
}

/** Takes the options of `buildSnapshot`, and stores `items` as asset items and value points. */
export function buildNetWorthSnapshot({ items = [], ...options } = {}) {
  return buildSnapshot({
    assetItems: items.map(({ values: _values, ...item }) => item),
    valuePoints: items.flatMap(({ id: itemId, values }) =>
      Object.entries(values).map(([date, value]) => ({ id: itemId + date, itemId, date, value })),
    ),
    ...options,
  });
}
