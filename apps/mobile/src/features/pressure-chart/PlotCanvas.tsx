import { isUnwell } from '@pressure-log/core/entries';
import type { HourRange } from '@pressure-log/core/time';
import { Circle, Group, Rect } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactNode } from 'react';
import { CartesianChart, Line } from 'victory-native';
import { useTheme } from '../../ui';
import type { Marker } from './markers';
import type { Plot } from './plot';

const Y_KEYS: 'level'[] = ['level'];
/** The labels are native text, because Skia text has no font fallback and ignores the system's text size. */
const HIDDEN_Y_AXIS = [{ tickCount: 0, lineWidth: 0, labelOffset: 0 }];
const HIDDEN_X_AXIS = { tickCount: 0, lineWidth: 0, labelOffset: 0 };
const MAX_SEPARATOR_COUNT = 16;
const DOT_RADIUS = 2.75;

interface PlotCanvasProps {
  plot: Plot;
  drops: readonly HourRange[];
  /** Markers that are too dense to be drawn as faces. Unwell ones are squares. */
  dots: readonly Marker[];
  isStale: boolean;
}

export const PlotCanvas = memo(function PlotCanvas({ plot, drops, dots, isStale }: PlotCanvasProps): ReactNode {
  const { colors, faceColors } = useTheme();
  const { width, height, range, getX } = plot;
  // The line is given in levels, because the library would round a domain in tenths and move it off the labels.
  const domain = useMemo(
    (): Record<'x' | 'y', [number, number]> => ({ x: [range.startHour, range.endHour], y: [0, 1] }),
    [range],
  );
  const midnights = plot.timeTicks.filter(({ labelKind }) => labelKind !== 'time');
  const isDense = midnights.length > MAX_SEPARATOR_COUNT;
  const separators = isDense ? midnights.filter(({ labelKind }) => labelKind !== null) : midnights;

  function renderDot({ entry, x, y }: Marker, dotRadius: number, color: string): ReactNode {
    if (!isUnwell(entry)) return <Circle cx={x} cy={y} r={dotRadius - 1} color={color} />;
    return <Rect x={x - dotRadius} y={y - dotRadius} width={2 * dotRadius} height={2 * dotRadius} color={color} />;
  }

  return (
    <CartesianChart
      data={plot.samples}
      xKey="hour"
      yKeys={Y_KEYS}
      domain={domain}
      xAxis={HIDDEN_X_AXIS}
      yAxis={HIDDEN_Y_AXIS}
      explicitSize={{ width, height }}
    >
      {({ points }) => (
        <>
          {drops.map(({ startHour, endHour }) => (
            <Rect
              key={startHour}
              x={getX(startHour)}
              width={getX(endHour) - getX(startHour)}
              height={height}
              color={isStale ? colors.fill : colors.cautionFill}
            />
          ))}
          {plot.pressureAxis.ticks.map(({ label, level }) => (
            <Rect key={label} y={(1 - level) * height} width={width} height={0.5} color={colors.separator} />
          ))}
          {separators.map(({ hour }) => (
            <Rect key={hour} x={getX(hour)} width={1} height={height} color={colors.separator} />
          ))}
          <Rect y={height - 1} width={width} height={1} color={colors.separator} />
          <Line
            points={points.level}
            connectMissingData={false}
            curveType={isDense ? 'linear' : 'monotoneX'}
            color={isStale ? colors.outline : colors.accent}
            strokeWidth={isDense ? 1.25 : 2.5}
            strokeCap="round"
            strokeJoin="round"
          />
          {dots.map((dot) => (
            <Group key={dot.entry.id}>
              {renderDot(dot, DOT_RADIUS + 0.75, colors.secondaryText)}
              {renderDot(dot, DOT_RADIUS, faceColors[dot.entry.face])}
            </Group>
          ))}
        </>
      )}
    </CartesianChart>
  );
});
