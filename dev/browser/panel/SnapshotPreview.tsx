import type { PressureSnapshot, SnapshotHour } from '@pressure-log/core/companions';
import type { ReactNode } from 'react';
import { useNow } from '../../../apps/mobile/src/services/hooks';

function PressureGraph({ snapshot, hours }: { snapshot: PressureSnapshot; hours: SnapshotHour[] }): ReactNode {
  const commands = hours.map(({ level }, index) =>
    level === null ? '' : `${(hours[index - 1]?.level ?? null) === null ? 'M' : 'L'}${index} ${1 - level}`,
  );
  const hourCount = hours.length - 1;
  return (
    <div className="snapshot-graph" role="img" aria-label={`The next ${hourCount} hours`}>
      <svg viewBox={`0 0 ${hourCount} 1`} preserveAspectRatio="none">
        {hours.slice(0, -1).map((hour, index) => hour.isInDrop && <rect key={index} x={index} width={1} height={1} />)}
        <path d={commands.join('')} />
      </svg>
      <div className="snapshot-value-axis">
        <span>{snapshot.maximumText}</span>
        <span>{snapshot.minimumText}</span>
      </div>
      <div className="snapshot-time-axis">
        {[0, Math.floor(hourCount / 2), hourCount].map((index, labelIndex) => (
          <span key={labelIndex}>{hours[index]?.timeText}</span>
        ))}
      </div>
    </div>
  );
}

interface SnapshotPreviewProps {
  snapshot: PressureSnapshot | null;
  /** 0 hides the graph. */
  graphHourCount: number;
}

/** Draws a snapshot as the native views do: it selects the current hour and applies no other rule. */
export function SnapshotPreview({ snapshot, graphHourCount }: SnapshotPreviewProps): ReactNode {
  const now = useNow();
  const hours = snapshot?.hours.filter(({ endTime }) => endTime > now).slice(0, graphHourCount + 1) ?? [];
  const [currentHour] = hours;
  if (!snapshot || !currentHour) return <p>Open Pressure Log to see the pressure. {snapshot?.updatedText}</p>;
  const isStale = now >= snapshot.staleTime;
  return (
    <div className="snapshot" data-stale={isStale}>
      <div>
        <small>{snapshot.locationName}</small>
        <strong>{currentHour.valueText}</strong>
        <small>
          {snapshot.unit} {currentHour.trendSymbol} {currentHour.trendText}
        </small>
      </div>
      {hours.length > 1 && <PressureGraph snapshot={snapshot} hours={hours} />}
      <p>{isStale ? snapshot.updatedText : currentHour.outlookText}</p>
    </div>
  );
}
