import { getDayHours, HOUR_MS } from '@pressure-log/core/time';
import { describe, expect, it } from 'vitest';
import { findNearestMarker } from './markers';
import { createPlot, layOutMarkers } from './plot';
import { createPressureAxis } from './pressure-axis';

const DENVER = { lat: 39.75, lon: -105 };

function createDenverPlot(date, getTenths = () => 8350) {
  const timeZone = 'America/Denver';
  const range = getDayHours(date, timeZone);
  const series = { startHour: range.startHour, tenths: Array.from({ length: 30 }, (_, index) => getTenths(index)) };
  return createPlot({
    series,
    range,
    fittedRange: range,
    timeZone,
    unit: 'hPa',
    width: 250,
    height: 100,
    fontScale: 1,
  });
}

describe('createPlot', () => {
  it('draws 25 hours for 2026-11-01 in Denver', () => {
    const plot = createDenverPlot('2026-11-01');
    expect(plot.samples.map(({ hour }) => Math.round(plot.getX(hour)))).toEqual(
      Array.from({ length: 26 }, (_, index) => 10 * index),
    );
    expect(plot.timeTicks.map(({ time, hour }) => [time, hour - plot.range.startHour])).toEqual([
      ['00:00', 0],
      ['06:00', 7],
      ['12:00', 13],
      ['18:00', 19],
    ]);
  });

  it('draws 23 hours for 2027-03-14 in Denver, without a tick for the skipped hour', () => {
    const plot = createPlot({ ...createDenverPlot('2027-03-14'), width: 2000 });
    expect(plot.timeTicks).toHaveLength(23);
    expect(plot.timeTicks.slice(0, 3).map(({ time }) => time)).toEqual(['00:00', '01:00', '03:00']);
  });

  it('leaves a gap at a missing hour, and does not read it as 0', () => {
    const plot = createDenverPlot('2027-01-13', (index) => (index === 1 ? null : 8350));
    expect(plot.samples.slice(0, 3).map(({ level }) => level)).toEqual([0.5, null, 0.5]);
  });
});

describe('createPressureAxis', () => {
  it('spans 10 hPa on a calm day', () => {
    const { getLevel } = createPressureAxis({ minTenths: 10125, maxTenths: 10135 }, 'hPa', 4);
    expect([getLevel(10080), getLevel(10180)]).toEqual([0, 1]);
  });

  it.each([
    { unit: 'hPa', expected: ['1000', '1005', '1010', '1015'] },
    { unit: 'inHg', expected: ['29.6', '29.8', '30.0'] },
    { unit: 'mmHg', expected: ['750', '755', '760'] },
  ])('has round ticks in $unit', ({ unit, expected }) => {
    const { ticks } = createPressureAxis({ minTenths: 10000, maxTenths: 10150 }, unit, 4);
    expect(ticks.map(({ label }) => label)).toEqual(expected);
  });
});

describe('layOutMarkers', () => {
  it.each([
    { scenario: 'between two hours of the line', hourOffset: 0.5, cell: DENVER, expected: 50 },
    { scenario: 'from a nearby cell on the line', hourOffset: 0, cell: { lat: 40, lon: -105.25 }, expected: 75 },
    { scenario: 'from far away on the bottom edge', hourOffset: 0, cell: { lat: 35.75, lon: 139.75 }, expected: 89 },
    { scenario: 'in a gap on the bottom edge', hourOffset: 5, cell: DENVER, expected: 89 },
  ])('puts an entry $scenario', ({ hourOffset, cell, expected }) => {
    const plot = createDenverPlot('2027-01-13', (index) => [8300, 8350][index] ?? null);
    const entry = { face: 2, cell, loggedFor: (plot.range.startHour + hourOffset) * HOUR_MS };
    expect(layOutMarkers(plot, [entry], DENVER)[0].y).toBeCloseTo(expected);
  });
});

it.each([
  { scenario: 'the upper of two overlapping markers', x: 98, expectedIndex: 1 },
  { scenario: 'a marker that is partly covered', x: 102, expectedIndex: 1 },
  { scenario: 'the marker beside them', x: 112, expectedIndex: 2 },
  { scenario: 'no marker beyond maxDistance', x: 135, expectedIndex: -1 },
])('findNearestMarker returns $scenario', ({ x, expectedIndex }) => {
  const markers = [100, 100.5, 110].map((markerX) => ({ x: markerX, y: 50 }));
  expect(markers.indexOf(findNearestMarker(markers, { x, y: 50 }, 24))).toBe(expectedIndex);
});
