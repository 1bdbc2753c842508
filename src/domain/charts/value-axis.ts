import { formatNumber } from '../number-format';
import type { ValueRange } from './scale';

const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];

export interface AxisTick {
  value: number;
  label: string;
}

export interface ValueAxis extends ValueRange {
  ticks: AxisTick[];
}

/** Returns a round integer step, preferring one that puts a tick on `maxValue`. */
function getTickStep({ minValue, maxValue }: ValueRange): number {
  const extent = maxValue - minValue;
  const minStep = Math.max(1, extent / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).filter(
    (step) => Number.isInteger(step) && step >= minStep,
  );
  return steps.find((step) => maxValue % step === 0 && step * 2 <= extent) ?? Math.min(...steps);
}

/** Abbreviates `value` as "2.5k" or "1.25M" when two decimals represent it exactly. */
function formatTickLabel(value: number): string {
  const [unit, suffix] = Math.abs(value) >= 1_000_000 ? [1_000_000, 'M'] : [1_000, 'k'];
  const canAbbreviate = Math.abs(value) >= unit && value % (unit / 100) === 0;
  return canAbbreviate ? `${formatNumber(value / unit)}${suffix}` : formatNumber(value);
}

/** Returns an axis that spans `values`, with at most five ticks at round values. */
export function buildValueAxis(values: readonly number[]): ValueAxis {
  const smallestValue = values.reduce((min, value) => (value < min ? value : min), values[0] ?? 0);
  const maxValue = values.reduce((max, value) => (value > max ? value : max), smallestValue + 1);
  const step = getTickStep({ minValue: smallestValue, maxValue });
  // A positive range starts on a tick, which serves as the baseline.
  const minValue = smallestValue > 0 ? Math.floor(smallestValue / step) * step : smallestValue;
  const ticks: AxisTick[] = [];
  // Adding 0 converts -0 to 0.
  for (let value = Math.ceil(minValue / step) * step + 0; value <= maxValue; value += step)
    ticks.push({ value, label: formatTickLabel(value) });
  return { minValue, maxValue, ticks };
}
