import times from 'lodash/times';
import { buildRow } from '@test/support/importBuilders';
import { inferAccountType } from './inferAccountType';

function buildRows(otherRowCount, interestAmount = '1.20') {
  return [
    ...times(2, () => buildRow({ description: 'INTEREST (GROSS)', amount: interestAmount })),
    ...times(otherRowCount, () => buildRow()),
  ];
}

it.each([null, 'current'])('infers savings for a %s CSV with frequent interest', (accountType) => {
  expect(inferAccountType({ accountType, rows: buildRows(6) }, 'csv')).toBe('savings');
});

it('infers nothing where interest is a small share of the rows', () => {
  expect(inferAccountType({ accountType: null, rows: buildRows(7) }, 'csv')).toBeNull();
});

it('ignores interest that was charged', () => {
  expect(inferAccountType({ accountType: null, rows: buildRows(2, '-1.20') }, 'csv')).toBeNull();
});

it('keeps the type that a PDF states', () => {
  expect(inferAccountType({ accountType: 'current', rows: buildRows(2) }, 'pdf')).toBe('current');
});
