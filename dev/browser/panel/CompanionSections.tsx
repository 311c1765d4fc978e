import { FACES, type Face } from '@pressure-log/core/entries';
import { VOCABULARY } from '@pressure-log/core/vocabulary';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../apps/mobile/src/services/context';
import { useTimeZone } from '../../../apps/mobile/src/services/hooks';
import { FaceIcon } from '../../../apps/mobile/src/ui';
import { backgroundScheduler } from '../../fakes/background-refresh';
import { companionDevices, enqueueWatchTap, toggleWatchConnection } from '../../fakes/watch-bridge';
import './companions.css';
import { SnapshotPreview } from './SnapshotPreview';

export function WatchSection(): ReactNode {
  const { clock } = useServices().adapters;
  const timeZone = useTimeZone();
  const { watchSnapshot, queuedTaps, isConnected, isDeliveryUnreliable } = useStore(companionDevices);
  const logFace = (face: Face): void =>
    enqueueWatchTap({ id: crypto.randomUUID(), face, loggedFor: clock.getTime(), timeZone });
  return (
    <section aria-label="Watch">
      <h2>Watch</h2>
      <div className="watch-preview">
        <SnapshotPreview snapshot={watchSnapshot} graphHourCount={12} />
        <div className="watch-faces">
          {FACES.map((face) => (
            <button key={face} aria-label={`Watch: ${VOCABULARY.en.faces[face]}`} onClick={() => logFace(face)}>
              <FaceIcon face={face} size={36} />
            </button>
          ))}
        </div>
        <p role="status">Waiting for the phone: {queuedTaps.length}</p>
      </div>
      <label>
        <input type="checkbox" checked={isConnected} onChange={toggleWatchConnection} /> In range of the phone
      </label>
      <label>
        <input
          type="checkbox"
          checked={isDeliveryUnreliable}
          onChange={() => companionDevices.setState({ isDeliveryUnreliable: !isDeliveryUnreliable })}
        />{' '}
        Reorder and repeat taps
      </label>
    </section>
  );
}

export function WidgetSection(): ReactNode {
  const snapshot = useStore(companionDevices, (state) => state.widgetSnapshot);
  const { mutate, error, isPending } = useMutation({ mutationFn: async () => backgroundScheduler.getState().task?.() });
  return (
    <section aria-label="Widget">
      <h2>Widget</h2>
      <div className="widget-preview">
        <SnapshotPreview snapshot={snapshot} graphHourCount={snapshot?.hasWidgetGraph ? 24 : 0} />
      </div>
      <button disabled={isPending} onClick={() => mutate()}>
        Run the background refresh
      </button>
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
