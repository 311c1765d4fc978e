import type { HourRange } from '@pressure-log/core/time';
import type { ReactNode } from 'react';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Point } from './markers';

/** A vertical drag is left to the scroll view. */
const DRAG_THRESHOLD = 8;
const DRAG_OFFSETS: [number, number] = [-DRAG_THRESHOLD, DRAG_THRESHOLD];
const LONG_PRESS_MS = 250;
const MIN_VISIBLE_HOURS = 12;

export type RangeUpdate = (range: HourRange) => HourRange;

interface ChartGesturesProps {
  width: number;
  children: ReactNode;
  onTap: (point: Point) => void;
  onScrub: (point: Point) => void;
  /** If given, a drag pans, a pinch zooms, and scrubbing starts with a long press. */
  onRangeUpdate: ((update: RangeUpdate) => void) | undefined;
  onRangeUpdateEnd: () => void;
}

export function ChartGestures(props: ChartGesturesProps): ReactNode {
  const { width, children, onTap, onScrub, onRangeUpdate, onRangeUpdateEnd } = props;
  const isRangeAdjustable = onRangeUpdate !== undefined;

  function panRange({ changeX }: { changeX: number }): void {
    onRangeUpdate?.(({ startHour, endHour }) => {
      const offsetHours = (changeX / width) * (endHour - startHour);
      return { startHour: startHour - offsetHours, endHour: endHour - offsetHours };
    });
  }

  function zoomRange({ scaleChange, focalX }: { scaleChange: number; focalX: number }): void {
    onRangeUpdate?.(({ startHour, endHour }) => {
      const hourCount = Math.max(MIN_VISIBLE_HOURS, (endHour - startHour) / scaleChange);
      const nextStartHour = startHour + (focalX / width) * (endHour - startHour - hourCount);
      return { startHour: nextStartHour, endHour: nextStartHour + hourCount };
    });
  }

  // The callbacks set React state, so they run on the JavaScript thread.
  const pan = usePanGesture({
    disableReanimated: true,
    enabled: isRangeAdjustable,
    activeOffsetX: DRAG_OFFSETS,
    averageTouches: true,
    onUpdate: panRange,
    onDeactivate: onRangeUpdateEnd,
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    enabled: isRangeAdjustable,
    onUpdate: zoomRange,
    onDeactivate: onRangeUpdateEnd,
  });
  const scrub = usePanGesture({
    disableReanimated: true,
    maxPointers: 1,
    activeOffsetX: DRAG_OFFSETS,
    activateAfterLongPress: isRangeAdjustable ? LONG_PRESS_MS : 0,
    onActivate: onScrub,
    onUpdate: onScrub,
  });
  const tap = useTapGesture({ disableReanimated: true, maxDistance: DRAG_THRESHOLD, onActivate: onTap });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), scrub, tap);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}
