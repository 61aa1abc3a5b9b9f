import { listForeignCurrencies, type ForeignCurrency } from '@/domain/currency/exchangeRates';
import { saveExchangeRate } from '@/services/exchangeRates';
import type { FxRate } from '@/types/netWorth';
import { useServiceMutation, type ServiceMutation } from './useService';
import { useSnapshot } from './useStore';

export function useForeignCurrencies(): ForeignCurrency[] {
  return listForeignCurrencies(useSnapshot());
}

export function useSaveExchangeRate(): ServiceMutation<FxRate> {
  return useServiceMutation(saveExchangeRate);
}
