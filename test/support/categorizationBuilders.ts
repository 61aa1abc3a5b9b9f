import { createCategorizer } from '@/domain/categorization/createCategorizer';
import { buildSnapshot } from './builders';

export function buildMerchantRule(merchantPattern, overrides = {}) {
  return {
    id: merchantPattern,
    merchantPattern,
    categoryId: 'gifts',
    createdAt: '2026-11-01T09:00:00.000Z',
    hits: 0,
    ...overrides,
  };
}

/** Categorises one row, by default an outflow on a UK current account. */
export function categorizeDescription(
  description,
  {
    amount = '-10.00',
    payee,
    typeLabel,
    accountType = 'current',
    regionCode = 'GB',
    ...tables
  } = {},
) {
  const categorizeRow = createCategorizer(buildSnapshot(tables), regionCode);
  return categorizeRow({ description, amount, payee, typeLabel }, accountType);
}
