import type { Entry } from '@pressure-log/core/entries';
import type { Location } from '@pressure-log/core/locations';
import type { AlertRule, PressureSeries } from '@pressure-log/core/pressure';
import type { HourRange } from '@pressure-log/core/time';
import clamp from 'lodash/clamp';
import { useCallback, useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useRootNavigation } from '../../navigation/routes';
import { MIN_TOUCH_TARGET } from '../../ui';
import { AxisLabels } from './AxisLabels';
import { ChartGestures, type RangeUpdate } from './ChartGestures';
import { NowCursor, ScrubCursor } from './Cursors';
import { FaceMarkers } from './FaceMarkers';
import { findNearestMarker, MAX_FACE_MARKER_COUNT, type Marker, type Point } from './markers';
import { createPlot, findVisibleDrops, layOutMarkers } from './plot';
import { PlotCanvas } from './PlotCanvas';
import { useChartSummary } from './use-chart-summary';

const READOUT_DURATION_MS = 5000;
const NO_MARKERS: readonly Marker[] = [];

export interface PressureChartProps {
  testID: string;
  series: PressureSeries;
  location: Pick<Location, 'cell' | 'timeZone'>;
  /** Epoch hours, which may be fractional. Its identity must be stable between renders. */
  range: HourRange;
  /** Selects the shaded intervals. Its identity must be stable between renders. */
  dropRule: AlertRule;
  /** The entries inside `range`. */
  entries: readonly Entry[];
  isStale: boolean;
  /** If given, the user can pan and zoom. */
  onRangeUpdate?: (update: RangeUpdate) => void;
}

export function PlotArea(props: PressureChartProps & { width: number; height: number; fontScale: number }): ReactNode {
  const { series, location, range, dropRule, entries, isStale, onRangeUpdate, width, height, fontScale } = props;
  const { cell, timeZone } = location;
  const navigation = useRootNavigation();
  const { unit } = useFormatter();
  const [scrub, setScrub] = useState<{ hour: number; range: HourRange } | null>(null);
  // The pressure axis is fixed during a gesture, and fits the new range afterwards.
  const [gestureStartRange, setGestureStartRange] = useState<HourRange | null>(null);
  const fittedRange = gestureStartRange ?? range;
  // Creating the canvas is the slowest part of a launch, so it renders at low priority, after the controls.
  const isCanvasMounted = useDeferredValue(true, false);

  const plot = useMemo(
    () => createPlot({ series, range, fittedRange, timeZone, unit, width, height, fontScale }),
    [series, range, fittedRange, timeZone, unit, width, height, fontScale],
  );
  const drops = useMemo(() => findVisibleDrops(series, range, dropRule), [series, range, dropRule]);
  const markers = useMemo(() => layOutMarkers(plot, entries, cell), [plot, entries, cell]);
  const areFacesShown = markers.length <= MAX_FACE_MARKER_COUNT;
  const summary = useChartSummary(plot, drops, entries);
  const openEntry = useCallback((entryId: string) => navigation.navigate('EntryEditor', { entryId }), [navigation]);

  useEffect(() => {
    if (scrub === null) return;
    const timeout = setTimeout(() => setScrub(null), READOUT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [scrub]);

  function scrubTo({ x }: Point): void {
    const hour = clamp(Math.round(plot.getHour(x)), Math.ceil(range.startHour), Math.floor(range.endHour));
    setScrub({ hour, range });
  }

  function handleTap(point: Point): void {
    const marker = findNearestMarker(markers, point, MIN_TOUCH_TARGET / 2);
    if (marker === null) scrubTo(point);
    else openEntry(marker.entry.id);
  }

  function updateRange(update: RangeUpdate): void {
    setGestureStartRange(fittedRange);
    onRangeUpdate?.(update);
  }

  return (
    <ChartGestures
      width={width}
      onTap={handleTap}
      onScrub={scrubTo}
      onRangeUpdate={onRangeUpdate && updateRange}
      onRangeUpdateEnd={() => setGestureStartRange(null)}
    >
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View testID={props.testID} accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
          <View style={styles.canvas}>
            {isCanvasMounted && (
              <PlotCanvas plot={plot} drops={drops} dots={areFacesShown ? NO_MARKERS : markers} isStale={isStale} />
            )}
          </View>
        </View>
        <AxisLabels plot={plot} />
        <NowCursor plot={plot} />
        {areFacesShown && <FaceMarkers markers={markers} onOpenEntry={openEntry} />}
        {scrub?.range === range && <ScrubCursor plot={plot} hour={scrub.hour} />}
      </View>
    </ChartGestures>
  );
}

const styles = StyleSheet.create({
  // The library wraps its canvas in a gesture root of its own, which must not receive touches.
  canvas: { flex: 1, pointerEvents: 'none' },
});
