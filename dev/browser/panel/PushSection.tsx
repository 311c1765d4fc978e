import type { PushMessage } from '@pressure-log/core/alerts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { notificationPermission, setNotificationPermission, tapPush } from '../../fakes/notifications';
import { OutboxSection } from './OutboxSection';

export function PushSection(): ReactNode {
  const isGranted = useStore(notificationPermission, (state) => state.isGranted);
  return (
    <OutboxSection<PushMessage>
      title="Pushes"
      path="/dev/pushes"
      emptyHint="Press “Next evening” until it is the evening before a drop."
      formatItem={({ title, body, isSilent, payload }) => (
        <>
          <strong>{title}</strong> {isSilent && '(silent)'} {body} <button onClick={() => tapPush(payload)}>Tap</button>
        </>
      )}
    >
      <label>
        <input type="checkbox" checked={isGranted} onChange={() => setNotificationPermission(!isGranted)} />{' '}
        Notifications allowed
      </label>
    </OutboxSection>
  );
}
