import type { BankProfile } from '@/types/banks';
import banks from './banks.json';

export const BANK_PROFILES: readonly BankProfile[] = banks;
