import type { Bucket } from './buckets';
import { getDayX, getValueY, roundCoordinate, type ChartFrame } from './scale';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 24;
const MAX_CORNER_RADIUS = 4;
/** Keeps a small log, or logs that sum to 0, visible. */
const MIN_BAR_HEIGHT = 1.5;
const MAX_GOAL_STEP_RATIO = 0.2;
/** Narrower steps blur the dashes of the goal line, so it slopes instead. */
const MIN_STEP_WIDTH = 6;

/** SVG path strings. One path holds all bars of a kind, so the node count does not depend on the range. */
interface BarPaths {
  /** Bars that meet their goal or have none. */
  metBars: string;
  belowGoalBars: string;
  cutBars: string;
  goalLine: string;
  dayOffBands: string;
}

function getBucketEdges(bucket: Bucket, frame: ChartFrame): { left: number; right: number } {
  return { left: getDayX(frame, bucket.dayIndex), right: getDayX(frame, bucket.dayIndex + bucket.dayCount) };
}

/** Returns a bar from the zero line with two rounded corners at its far end. */
function buildBarPath(bucket: Bucket, frame: ChartFrame): string {
  const { left, right } = getBucketEdges(bucket, frame);
  const zeroY = getValueY(frame, 0);
  const width = Math.min(MAX_BAR_WIDTH, (right - left) * BAR_WIDTH_RATIO);
  const height = Math.max(MIN_BAR_HEIGHT, Math.abs(getValueY(frame, bucket.netWords) - zeroY));
  const radius = roundCoordinate(Math.min(MAX_CORNER_RADIUS, width / 2, height));
  const directionY = bucket.netWords < 0 ? 1 : -1;
  const radiusY = radius * directionY;
  return (
    `M${roundCoordinate((left + right - width) / 2)} ${zeroY}v${roundCoordinate((height - radius) * directionY)}` +
    `q0 ${radiusY} ${radius} ${radiusY}h${roundCoordinate(width - 2 * radius)}` +
    `q${radius} 0 ${radius} ${-radiusY}V${zeroY}Z`
  );
}

/** Returns a step line, with a gap at a bucket without a goal and at a large step, as to a partial week. */
function buildGoalLine(buckets: readonly Bucket[], frame: ChartFrame): string {
  let previousY = Infinity;
  let path = '';
  for (const bucket of buckets) {
    const y = bucket.goalWords === null ? Infinity : getValueY(frame, bucket.goalWords);
    if (y !== Infinity) {
      const { left, right } = getBucketEdges(bucket, frame);
      const isConnected = Math.abs(y - previousY) <= frame.height * MAX_GOAL_STEP_RATIO;
      const connector = right - left < MIN_STEP_WIDTH ? `L${right} ${y}` : `V${y}H${right}`;
      path += isConnected ? connector : `M${left} ${y}H${right}`;
    }
    previousY = y;
  }
  return path;
}

export function buildBarPaths(buckets: readonly Bucket[], frame: ChartFrame): BarPaths {
  const paths = { metBars: '', belowGoalBars: '', cutBars: '', dayOffBands: '' };
  for (const bucket of buckets) {
    if (bucket.writingDayCount === 0) {
      const { left, right } = getBucketEdges(bucket, frame);
      paths.dayOffBands += `M${left} 0H${right}V${frame.height}H${left}Z`;
    }
    if (bucket.logCount === 0) continue;
    if (bucket.netWords < 0) paths.cutBars += buildBarPath(bucket, frame);
    else if (bucket.netWords < (bucket.goalWords ?? 0)) paths.belowGoalBars += buildBarPath(bucket, frame);
    else paths.metBars += buildBarPath(bucket, frame);
  }
  return { ...paths, goalLine: buildGoalLine(buckets, frame) };
}
