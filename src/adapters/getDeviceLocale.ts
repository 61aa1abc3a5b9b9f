import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '@/types/locale';
import { isCurrencyCode } from '@/utils/currencies';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
  return {
    languageTag,
    regionCode,
    currencyCode: currencyCode !== null && isCurrencyCode(currencyCode) ? currencyCode : null,
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
  };
}
