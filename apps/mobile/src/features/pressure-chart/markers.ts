import type { Entry } from '@pressure-log/core/entries';
import { getPressureTenths, isNearbyCell, type GridCell, type PressureSeries } from '@pressure-log/core/pressure';
import findLast from 'lodash/findLast';
import min from 'lodash/min';

/** More faces would hide the line, so a chart with more entries draws dots. */
export const MAX_FACE_MARKER_COUNT = 24;
export const FACE_MARKER_RADIUS = 11;

/** A tap cannot distinguish markers whose distances from it differ by less than this, in points. */
const TAP_TOLERANCE = 3;

export interface Point {
  x: number;
  y: number;
}

export interface Marker extends Point {
  entry: Entry;
}

/** An entry from far away was logged under other weather, so it must not be drawn on the line of `cell`. */
export function isLoggedNear(entry: Pick<Entry, 'cell'>, cell: GridCell): boolean {
  return entry.cell === null || isNearbyCell(entry.cell, cell);
}

/** Returns the value of the drawn line at a fractional epoch hour, or null inside a gap. */
export function interpolateTenths(series: PressureSeries, hour: number): number | null {
  const earlierTenths = getPressureTenths(series, Math.floor(hour));
  if (earlierTenths === null) return null;
  const laterTenths = getPressureTenths(series, Math.ceil(hour)) ?? earlierTenths;
  return earlierTenths + (laterTenths - earlierTenths) * (hour - Math.floor(hour));
}

/** Of markers that cover each other it returns the last, which is drawn on top. */
export function findNearestMarker(markers: readonly Marker[], point: Point, maxDistance: number): Marker | null {
  const measureDistance = ({ x, y }: Point): number => Math.hypot(x - point.x, y - point.y);
  const minDistance = min(markers.map(measureDistance)) ?? Infinity;
  if (minDistance > maxDistance) return null;
  return findLast(markers, (marker) => measureDistance(marker) < minDistance + TAP_TOLERANCE) ?? null;
}
