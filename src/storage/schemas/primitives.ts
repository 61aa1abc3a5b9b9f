import { z } from 'zod';

/** Matches the stored form of a decimal number: `-7.45`. */
const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

/** Matches an ISO 4217 code: `GBP`. */
const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;

export const idSchema = z.string().min(1);
export const dateSchema = z.iso.date();
export const dateTimeSchema = z.iso.datetime();
export const decimalSchema = z.string().regex(DECIMAL_PATTERN);
export const currencySchema = z.string().regex(CURRENCY_CODE_PATTERN);
