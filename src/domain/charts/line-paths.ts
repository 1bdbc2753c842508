import type { DailyHistoryEntry } from '../history';
import { getDayPoint, type ChartFrame, type ChartPoint } from './scale';

const MAX_LINE_SEGMENTS = 180;

/** SVG path strings; a path without data is empty. */
export interface CumulativePaths {
  writtenLine: string;
  writtenArea: string;
  plannedLine: string;
  /** The end of `writtenLine`. */
  lastWrittenPoint: ChartPoint | null;
}

/** Returns evenly spaced points of daily `values`, including the first and last. `values[0]` is at `firstDayIndex`. */
export function samplePoints(
  values: readonly number[],
  frame: ChartFrame,
  firstDayIndex: number,
): ChartPoint[] {
  const lastIndex = values.length - 1;
  const stride = Math.max(1, Math.ceil(lastIndex / MAX_LINE_SEGMENTS));
  const points: ChartPoint[] = [];
  values.forEach((value, index) => {
    if (index % stride === 0 || index === lastIndex)
      points.push(getDayPoint(frame, firstDayIndex + index, value));
  });
  return points;
}

export function buildLinePath(points: readonly ChartPoint[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

/** Returns the written and planned totals of consecutive `days` as paths with a bounded number of points. */
export function buildCumulativePaths(
  days: readonly DailyHistoryEntry[],
  frame: ChartFrame,
  firstDayIndex = 0,
): CumulativePaths {
  const writtenTotals = days.map(({ writtenWords }) => writtenWords).filter((total) => total !== null);
  const plannedTotals = days.map(({ plannedWords }) => plannedWords);
  const writtenPoints = samplePoints(writtenTotals, frame, firstDayIndex);
  const writtenLine = buildLinePath(writtenPoints);
  const [firstPoint] = writtenPoints;
  return {
    writtenLine,
    writtenArea: firstPoint ? `${writtenLine}V${frame.height}H${firstPoint.x}Z` : '',
    plannedLine: buildLinePath(samplePoints(plannedTotals, frame, firstDayIndex)),
    lastWrittenPoint: writtenPoints.at(-1) ?? null,
  };
}
