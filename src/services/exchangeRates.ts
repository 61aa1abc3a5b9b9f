import { upsertRate } from '@/domain/currency/exchangeRates';
import type { ServiceContext } from '@/types/dependencies';
import type { FxRate } from '@/types/netWorth';

export function saveExchangeRate(
  { store }: Pick<ServiceContext, 'store'>,
  rate: FxRate,
): Promise<void> {
  return store.commit(({ fxRates }) => ({ fxRates: upsertRate(fxRates, rate) }));
}
