import type { TimeInterval } from '../../interfaces/health-reader';

/** Returns the union of the intervals, oldest first. A watch and a phone can both record the same sleep. */
export function mergeIntervals(intervals: readonly TimeInterval[]): TimeInterval[] {
  const merged: TimeInterval[] = [];
  for (const { startTime, endTime } of [...intervals].sort((left, right) => left.startTime - right.startTime)) {
    const previous = merged.at(-1);
    if (previous && startTime <= previous.endTime) previous.endTime = Math.max(previous.endTime, endTime);
    else if (endTime > startTime) merged.push({ startTime, endTime });
  }
  return merged;
}
