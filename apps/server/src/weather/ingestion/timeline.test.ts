import { describe, expect, it } from 'vitest';
import { spliceForecast, spliceHistory } from './timeline';

/** A run of one cell with constant pressure, so that every change in a result comes from a boundary. */
function createRun(runHour, tenths, { lastStep = 6, terrainId = 'gfs' } = {}) {
  return { runHour, lastStep, terrainId, decodeStep: () => Int16Array.of(tenths) };
}

function readHours(timeline, startHour, endHour) {
  const hours = Array.from({ length: endHour - startHour }, (_, index) => timeline.get(startHour + index));
  return Promise.all(hours.map(async (hour) => (await hour?.loadTenths())?.[0] ?? null));
}

const repeatValue = (value, count) => new Array(count).fill(value);

async function createTimeline(forecastRun) {
  const timeline = new Map();
  await spliceForecast(timeline, forecastRun, null);
  return timeline;
}

describe('spliceForecast', () => {
  it('spreads the discontinuity over the six hours before the new run, and removes the rest of the old one', async () => {
    const timeline = await createTimeline(createRun(0, 9000, { lastStep: 264 }));
    await spliceForecast(timeline, createRun(6, 9012, { lastStep: 1 }), 0);
    expect(await readHours(timeline, 0, 9)).toEqual([9000, 9002, 9004, 9006, 9008, 9010, 9012, 9012, null]);
  });

  it('erases the six hours before a run with another terrain', async () => {
    const timeline = await createTimeline(createRun(0, 9000, { lastStep: 264 }));
    await spliceForecast(timeline, createRun(12, 8500, { terrainId: 'ecmwf' }), 0);
    expect(await readHours(timeline, 4, 13)).toEqual([9000, 9000, ...repeatValue(null, 6), 8500]);
  });

  it('keeps only the first 24 hours of the replaced forecast after downtime', async () => {
    const timeline = await createTimeline(createRun(0, 9000, { lastStep: 264 }));
    await spliceForecast(timeline, createRun(72, 8900), 0);
    expect(await readHours(timeline, 0, 73)).toEqual([...repeatValue(9000, 24), ...repeatValue(null, 48), 8900]);
  });

  it('derives no discontinuity from a cell that is missing in one run', async () => {
    const timeline = await createTimeline(createRun(0, 9000));
    await spliceForecast(timeline, createRun(6, 0), 0);
    expect(await readHours(timeline, 0, 6)).toEqual(repeatValue(9000, 6));
  });
});

describe('spliceHistory', () => {
  const runs = [createRun(0, 9000), createRun(6, 9012), createRun(12, 9006)];

  it.each([
    [2, 1, 0],
    [2, 0, 1, 0],
  ])('joins both ends of each run when they arrive in the order %i, %i, %i', async (...runIndexes) => {
    const timeline = await createTimeline(createRun(18, 9024));
    for (const index of runIndexes) await spliceHistory(timeline, runs[index]);
    expect((await readHours(timeline, 0, 19)).map((tenths) => tenths - 9000)).toEqual([
      0, 2, 4, 6, 8, 10, 12, 11, 10, 9, 8, 7, 6, 9, 12, 15, 18, 21, 24,
    ]);
  });

  it('gives the same series after filling a gap as after uninterrupted service', async () => {
    const firstForecast = createRun(0, 9000, { lastStep: 264 });
    const uninterrupted = await createTimeline(firstForecast);
    for (const run of [runs[1], runs[2], createRun(18, 9024)])
      await spliceForecast(uninterrupted, run, run.runHour - 6);
    const filled = await createTimeline(firstForecast);
    await spliceForecast(filled, createRun(18, 9024), 0);
    for (const run of [runs[2], runs[1]]) await spliceHistory(filled, run);
    expect(await readHours(filled, 0, 24)).toEqual(await readHours(uninterrupted, 0, 24));
  });

  it('leaves exactly the six hours before a change of orography missing', async () => {
    const timeline = await createTimeline(createRun(12, 8500, { terrainId: 'gfs-17' }));
    for (const run of [runs[1], runs[0]]) await spliceHistory(timeline, run);
    expect(await readHours(timeline, 0, 13)).toEqual([...repeatValue(9000, 6), ...repeatValue(null, 6), 8500]);
  });
});
