import { DROP_DAY_THRESHOLD_TENTHS } from '../pressure';
import { countUnwellDays } from './comparison';
import type { ClassifiedDay } from './count-days';
import type { DayCount } from './fisher-exact';

const DROP_BIN_EDGES_TENTHS = [DROP_DAY_THRESHOLD_TENTHS, 60, 80];
const SWING_BIN_EDGES_TENTHS = [0, 50, 100];

/** Both bounds are inclusive; `maxTenths` is null for the last bin. */
export interface BinnedDayCount extends DayCount {
  minTenths: number;
  maxTenths: number | null;
}

/** These carry no verdict: testing many small groups would find differences by chance. */
interface DetailedCounts {
  dropBins: BinnedDayCount[];
  riseDays: DayCount;
  nonRiseDays: DayCount;
  swingBins: BinnedDayCount[];
}

/** Each count leaves out the days on which its own measure is undetermined. */
export function computeDetailedCounts(days: readonly ClassifiedDay[]): DetailedCounts {
  return {
    dropBins: countByBin(days, 'maxDropTenths', DROP_BIN_EDGES_TENTHS),
    riseDays: countUnwellDays(days.filter((day) => day.isRiseDay === true)),
    nonRiseDays: countUnwellDays(days.filter((day) => day.isRiseDay === false)),
    swingBins: countByBin(days, 'dailyRangeTenths', SWING_BIN_EDGES_TENTHS),
  };
}

function countByBin(
  days: readonly ClassifiedDay[],
  measure: 'maxDropTenths' | 'dailyRangeTenths',
  edgesTenths: readonly number[],
): BinnedDayCount[] {
  return edgesTenths.map((minTenths, index) => {
    const nextEdgeTenths = edgesTenths[index + 1];
    const maxTenths = nextEdgeTenths === undefined ? null : nextEdgeTenths - 1;
    const binDays = days.filter(
      ({ [measure]: tenths }) => tenths !== null && tenths >= minTenths && tenths <= (maxTenths ?? Infinity),
    );
    return { minTenths, maxTenths, ...countUnwellDays(binDays) };
  });
}
