import { describe, expect, it } from 'vitest';
import { listForecastCandidates, listHistoryRunHours } from './run-schedule';

const NOW = 485 * 3_600_000;
const formatRuns = (runs) => runs.map(({ model, runHour }) => `${model} ${runHour}`).join(', ');

describe('listForecastCandidates at hour 485', () => {
  it.each([
    { model: 'gfs', runHour: 480, expected: '' },
    { model: 'gfs', runHour: 462, expected: 'gfs 480, gfs 474, gfs 468' },
    { model: 'gfs', runHour: 456, expected: 'gfs 480, gfs 474, gfs 468, gfs 462, ecmwf 480, ecmwf 468' },
    { model: 'ecmwf', runHour: 468, expected: 'gfs 480, gfs 474, gfs 468, gfs 462, ecmwf 480' },
  ])('lists "$expected" while $model $runHour is in service', ({ expected, ...current }) => {
    expect(formatRuns(listForecastCandidates(current, NOW))).toBe(expected);
  });

  it('offers an empty archive the newest run of either model after the recent GFS runs', () => {
    expect(formatRuns(listForecastCandidates(null, NOW).slice(3, 9))).toBe(
      'gfs 462, ecmwf 480, ecmwf 468, gfs 456, ecmwf 456, gfs 450',
    );
  });
});

it('lists the history runs from the forecast back to the one that contains the first hour', () => {
  expect(listHistoryRunHours({ model: 'gfs', runHour: 480 }, NOW, 1)).toEqual([474, 468, 462, 456]);
  expect(listHistoryRunHours({ model: 'gfs', runHour: 480 }, NOW, 0)).toEqual([]);
});
