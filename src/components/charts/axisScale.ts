export interface AxisScale {
  step: number;
  stepCount: number;
}

const MAX_STEP_COUNT = 4;
const ROUND_MULTIPLIERS = [1, 2, 5];

/** Returns the smallest round whole step whose ticks, counted from zero, reach `maxValue`. */
export function calculateAxisScale(maxValue: number): AxisScale {
  const minStep = Math.max(1, maxValue / MAX_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = ROUND_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  const step = multiplier * magnitude;
  return { step, stepCount: Math.max(1, Math.ceil(maxValue / step)) };
}
