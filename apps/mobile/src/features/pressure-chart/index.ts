export { ChartLegend } from './ChartLegend';
export { ForecastPlaceholder } from './ForecastPlaceholder';
export { ForecastUpdateNote } from './ForecastUpdateNote';
export { findVisibleDrops, sliceVisibleSeries } from './plot';
export { PressureChart } from './PressureChart';
export { isLoggedNear, MAX_FACE_MARKER_COUNT } from './markers';
export { useChartEntries } from './use-chart-entries';
