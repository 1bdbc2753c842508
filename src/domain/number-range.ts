/** Returns the value in `minValue`..`maxValue` nearest to `value`, or `minValue` if that range is empty. */
export function clampNumber(value: number, minValue: number, maxValue: number): number {
  return Math.max(minValue, Math.min(maxValue, value));
}

export function clampFraction(fraction: number): number {
  return clampNumber(fraction, 0, 1);
}
