// Computes expected amounts in pence straight from the scenario's files, with none of the app's code.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import expected from '../fixtures/scenario/expected.json';

export const SCENARIO_DIRECTORY = join(__dirname, '../fixtures/scenario');

export const GROCERIES = ['TESCO', 'SAINSBURYS'];
export const EATING_OUT = ['PRET', 'COSTA', 'DELIVEROO'];
export const SUBSCRIPTIONS = ['PUREGYM', 'SPOTIFY', 'NETFLIX', 'APPLE', 'DISNEY'];

const TRANSFER_KEYWORDS = ['MARCUS', 'AMERICAN EXPRESS', 'PAYMENT RECEIVED', 'Transfer from'];
const INCOME_KEYWORDS = ['NORTHWIND', 'Interest applied'];

function readCells(fileName) {
  const lines = readFileSync(join(SCENARIO_DIRECTORY, fileName), 'utf8').trim().split('\n');
  return lines.slice(1).map((line) => line.trim().split(','));
}

const toPence = (text) => Math.round(Number(text) * 100);
const toMonthDay = (date) => `${date.slice(3, 5)}-${date.slice(0, 2)}`;
const hasKeyword = (row, keywords) => keywords.some((keyword) => row.text.includes(keyword));

function readCurrentAccountRows() {
  // The two files overlap. A line's running balance makes it unique.
  const lines = new Map(
    [...readCells('current-1.csv'), ...readCells('current-2.csv')].map((cells) => [
      cells.join(),
      cells,
    ]),
  );
  return [...lines.values()].map((cells) => ({
    date: toMonthDay(cells[0]),
    text: `current: ${cells[4]}`,
    pence: toPence(cells[6]) - toPence(cells[5]),
  }));
}

const ROWS = [
  ...readCurrentAccountRows(),
  ...readCells('card.csv').map((cells) => ({
    date: toMonthDay(cells[0]),
    text: `card: ${cells[1]}`,
    pence: -toPence(cells[4]),
  })),
  ...readCells('savings.csv').map(([date, text, amount]) => ({
    date: `${date.slice(4, 6)}-${date.slice(6)}`,
    text,
    pence: toPence(amount),
  })),
].filter((row) => !hasKeyword(row, TRANSFER_KEYWORDS));

/** `period` lies in 2026 and is a month, a day or a range of either: `10`, `07-14`, `04..06`. */
function listRows(period, keywords, isIncome) {
  const [start, end = start] = period.split('..');
  return ROWS.filter(
    (row) =>
      row.date >= start &&
      row.date.slice(0, end.length) <= end &&
      hasKeyword(row, [keywords].flat()) &&
      hasKeyword(row, INCOME_KEYWORDS) === isIncome,
  );
}

export function sumSpend(period, keywords = '') {
  return listRows(period, keywords, false).reduce((total, row) => total - row.pence, 0);
}

export function sumIncome(period, keywords = '') {
  return listRows(period, keywords, true).reduce((total, row) => total + row.pence, 0);
}

export function sumSavings(period) {
  return sumIncome(period) - sumSpend(period);
}

export function listPayments(period, keywords = '') {
  return listRows(period, keywords, false)
    .map((row) => -row.pence)
    .filter((pence) => pence > 0);
}

export function findLargest(period, keywords = '') {
  return Math.max(...listPayments(period, keywords));
}

export function formatPence(pence) {
  return (Math.round(Math.abs(pence)) / 100).toLocaleString('en-GB', {
    style: 'currency',
    currency: 'GBP',
  });
}

export const SAFE_TO_SPEND = Math.round(Number(expected.safeToSpend) * 100);
export const MONTHLY_SUBSCRIPTIONS = sumSpend('11', SUBSCRIPTIONS);
