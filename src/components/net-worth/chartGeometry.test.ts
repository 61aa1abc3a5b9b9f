import {
  calculateXRatios,
  calculateYRatios,
  findNearestIndex,
  listAxisLabels,
} from './chartGeometry';

it('spaces points in proportion to time', () => {
  const points = ['2026-01-01', '2026-01-02', '2026-01-05'].map((date) => ({ date }));

  expect(calculateXRatios(points)).toEqual([0, 0.25, 1]);
});

it('scales negative and positive amounts to the same range', () => {
  const points = ['-100.00', '0.00', '300.00'].map((amount) => ({ amount }));

  expect(calculateYRatios(points)).toEqual([0, 0.25, 1]);
});

it('centers a constant series', () => {
  expect(calculateYRatios([{ amount: '5.00' }, { amount: '5.00' }])).toEqual([0.5, 0.5]);
});

it.each([
  [-0.2, 0],
  [0.4, 1],
  [1.3, 2],
])('selects the nearest point to ratio %s', (ratio, expectedIndex) => {
  expect(findNearestIndex([0, 0.25, 1], ratio)).toBe(expectedIndex);
});

it.each([
  ['2026-12-01', ['1 Dec', '2 Dec']],
  ['2025-12-02', ['Dec', 'Apr', 'Aug', 'Dec']],
  ['2022-12-02', ['Dec 2022', 'Dec 2024', 'Dec 2026']],
])('labels the axis from %s to 2 December 2026', (start, expectedLabels) => {
  expect(listAxisLabels(start, '2026-12-02')).toEqual(expectedLabels);
});
