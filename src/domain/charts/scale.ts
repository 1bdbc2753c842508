export interface ValueRange {
  minValue: number;
  maxValue: number;
}

/** A plot area whose origin is its top left corner. `minValue` is at the bottom edge. */
export interface ChartFrame extends ValueRange {
  width: number;
  height: number;
  /** The number of equal day columns that fill `width`. */
  dayCount: number;
}

export interface ChartPoint {
  x: number;
  y: number;
}

/** Keeps path strings short. */
export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

/** Returns the left edge of the column at `dayIndex`, which may be fractional. */
export function getDayX({ width, dayCount }: ChartFrame, dayIndex: number): number {
  return roundCoordinate((dayIndex * width) / dayCount);
}

export function getValueY({ height, minValue, maxValue }: ChartFrame, value: number): number {
  return roundCoordinate(((maxValue - value) * height) / Math.max(1, maxValue - minValue));
}

/** Returns the point for `value` at the centre of the column at `dayIndex`. */
export function getDayPoint(frame: ChartFrame, dayIndex: number, value: number): ChartPoint {
  return { x: getDayX(frame, dayIndex + 0.5), y: getValueY(frame, value) };
}
