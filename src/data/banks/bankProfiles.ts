import type { BankProfile } from '@/types/banks';
import banks from './banks.json';

/** A test checks the file against a schema, so that startup does not have to. */
export const BANK_PROFILES = banks as readonly BankProfile[];
