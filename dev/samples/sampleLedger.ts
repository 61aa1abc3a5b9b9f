import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import type { DecimalString, IsoDate, IsoMonth } from '@/types/primitives';
import { addMonthsToMonth, getMonthOfDate, listMonthsBetween, toEpochDay } from '@/utils/dates';
import {
  Decimal,
  isNegativeAmount,
  negateAmount,
  sumAmounts,
  toDecimalString,
} from '@/utils/money';
import { createRandomGenerator } from './createRandomGenerator';

export type SampleAccount = 'current' | 'card' | 'savings';

export interface SampleRow {
  account: SampleAccount;
  date: IsoDate;
  description: string;
  amount: DecimalString;
}

type ScheduledRow = [
  account: SampleAccount,
  day: number,
  description: string,
  amount: DecimalString,
];

type Habit = [
  account: SampleAccount,
  description: string,
  monthlyCount: number,
  minimumPence: number,
  maximumPence: number,
];

const COMPLETE_MONTH_COUNT = 11;

export const CANCELLED_SUBSCRIPTION_DESCRIPTION = 'DISNEY PLUS';
export const YEARLY_SUBSCRIPTION_DESCRIPTION = 'DROPBOX PLUS';

/** A double charge, and enough restaurant meals to raise their category above its average. */
const LAST_MONTH_ROWS: ScheduledRow[] = [
  ['card', 11, 'TRAINLINE LONDON', '-38.60'],
  ['card', 12, 'TRAINLINE LONDON', '-38.60'],
  ['card', 7, 'PIZZA EXPRESS LONDON', '-58.40'],
  ['current', 15, 'NANDOS CAMDEN', '-31.75'],
  ['current', 21, 'DISHOOM RESTAURANT LONDON', '-44.20'],
];

const HABITS: Habit[] = [
  ['current', 'TESCO STORES 3297', 6, 1400, 6800],
  ['card', 'SAINSBURYS S/MKTS LONDON', 3, 900, 4200],
  ['current', 'PRET A MANGER 0421 LONDON GBR', 8, 360, 795],
  ['card', 'PRET A MANGER 6206 LONDON', 5, 360, 795],
  ['card', 'TFL TRAVEL CHARGE TFL.GOV.UK/CP', 7, 290, 890],
  ['card', 'DELIVEROO LONDON', 2, 1600, 3400],
  ['card', 'AMZNMKTPLACE AMAZON.CO.UK', 2, 800, 6500],
  ['current', 'BOOTS 1132 LONDON', 1, 400, 2400],
  ['card', 'UNIQLO OXFORD STREET LONDON', 1, 1990, 7900],
  ['current', 'WAGAMAMA SOUTH BANK', 1, 2400, 5600],
];

/** `age` is the number of months before the current one. */
function listScheduledRows(age: number): ScheduledRow[] {
  const rows: ScheduledRow[] = [
    ['current', 1, 'HARBOUR LETTINGS RENT', '-1050.00'],
    ['current', 1, 'PUREGYM LTD', '-29.99'],
    ['current', 3, 'COUNCIL TAX', '-142.00'],
    ['card', 6, 'AUDIBLE UK', '-8.99'],
    ['card', 9, 'APPLE.COM/BILL', '-2.99'],
    ['current', 10, 'MARCUS SAVINGS', '-300.00'],
    ['savings', 10, 'Transfer from linked account', '300.00'],
    ['current', 13, 'OCTOPUS ENERGY', `-${78 + ((age * 7) % 25)}.40`],
    ['current', 14, 'SPOTIFY P1919A LONDON', '-11.99'],
    ['current', 18, 'VODAFONE LTD', '-24.00'],
    ['card', 19, CANCELLED_SUBSCRIPTION_DESCRIPTION, '-7.99'],
    ['card', 24, 'NETFLIX.COM', age <= 2 ? '-12.99' : '-10.99'],
    ['current', 25, 'NORTHWIND LTD', age <= 4 ? '3150.00' : '3000.00'],
    ['current', 28, 'THAMES WATER', '-27.50'],
    ['savings', 28, 'Interest applied', `${26 - age}.15`],
  ];
  if (age <= 6) {
    rows.push(['card', 16, 'SPOTIFY UK LONDON', '-11.99']);
  }
  if (age >= 1 && age <= 3) {
    rows.push(['card', 27, 'INTEREST CHARGE', '-20.50']);
  }
  if (age <= 3) {
    rows.push(['current', 22, 'BARCLAYCARD', '-35.00']);
  }
  if (age === 1) {
    rows.push(...LAST_MONTH_ROWS);
  }
  if (age === 4) {
    rows.push(['card', 12, 'EASYJET AIRLINE LUTON', '-386.40']);
  }
  if (age === COMPLETE_MONTH_COUNT) {
    // It renews on the first day of next month, which is never more than 31 days away.
    rows.push(['card', 1, YEARLY_SUBSCRIPTION_DESCRIPTION, '-79.00']);
  }
  return rows;
}

function listHabitRows(month: IsoMonth): ScheduledRow[] {
  const getRandomInteger = createRandomGenerator(toEpochDay(`${month}-01`));
  return HABITS.flatMap(([account, description, monthlyCount, minimumPence, maximumPence]) =>
    times(monthlyCount, (): ScheduledRow => {
      const amount = new Decimal(getRandomInteger(minimumPence, maximumPence)).dividedBy(-100);
      return [account, getRandomInteger(1, 28), description, toDecimalString(amount)];
    }),
  );
}

function listRepaymentRows(previousMonthRows: readonly SampleRow[]): ScheduledRow[] {
  const purchases = previousMonthRows.filter(
    (row) => row.account === 'card' && isNegativeAmount(row.amount),
  );
  if (purchases.length === 0) {
    return [];
  }
  const amount = toDecimalString(sumAmounts(purchases.map((row) => row.amount)));
  return [
    ['current', 20, 'AMERICAN EXPRESS', amount],
    ['card', 21, 'PAYMENT RECEIVED - THANK YOU', negateAmount(amount)],
  ];
}

/** Generates a year of rows in three accounts, oldest first, up to the day before `today`. */
export function generateSampleLedger(today: IsoDate): SampleRow[] {
  const currentMonth = getMonthOfDate(today);
  const months = listMonthsBetween(
    addMonthsToMonth(currentMonth, -COMPLETE_MONTH_COUNT),
    currentMonth,
  );
  const monthlyRows: SampleRow[][] = [];
  for (const [index, month] of months.entries()) {
    const rows = [
      ...listScheduledRows(COMPLETE_MONTH_COUNT - index),
      ...listHabitRows(month),
      ...listRepaymentRows(monthlyRows.at(-1) ?? []),
    ];
    monthlyRows.push(
      rows.map(([account, day, description, amount]) => ({
        account,
        date: `${month}-${String(day).padStart(2, '0')}`,
        description,
        amount,
      })),
    );
  }
  return sortBy(monthlyRows.flat(), ({ date }) => date).filter(({ date }) => date < today);
}
