import { calculateAxisScale } from './axisScale';

it.each([
  [0, 1, 1],
  [38, 10, 4],
  [412.3, 200, 3],
  [3000, 1000, 3],
  [6300, 2000, 4],
  [12_345_678.9, 5_000_000, 3],
])('reaches %d with a step of %d', (maxValue, step, stepCount) => {
  expect(calculateAxisScale(maxValue)).toEqual({ step, stepCount });
});
