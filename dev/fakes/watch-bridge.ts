import { pressureSnapshotSchema, type PressureSnapshot, type WatchTap } from '@pressure-log/core/companions';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { WatchBridge } from '../../apps/mobile/src/interfaces/watch-bridge';

interface CompanionState {
  widgetSnapshot: PressureSnapshot | null;
  watchSnapshot: PressureSnapshot | null;
  /** On the watch until the phone confirms them. */
  queuedTaps: WatchTap[];
  /** Delivered to the phone and not yet confirmed. */
  inboxTaps: WatchTap[];
  isConnected: boolean;
  /** Delivers the newest tap first, and that tap twice. */
  isDeliveryUnreliable: boolean;
}

/** The watch and the widget of the dev panel. Like the real ones, they outlive the app's process. */
export const companionDevices = createStore(
  persist(
    (): CompanionState => ({
      widgetSnapshot: null,
      watchSnapshot: null,
      queuedTaps: [],
      inboxTaps: [],
      isConnected: true,
      isDeliveryUnreliable: false,
    }),
    { name: 'dev-companions', storage: createJSONStorage(() => localStorage) },
  ),
);

function deliverQueuedTaps(): void {
  const { isConnected, isDeliveryUnreliable, queuedTaps, inboxTaps } = companionDevices.getState();
  if (!isConnected) return;
  const deliveredTaps = isDeliveryUnreliable ? [...queuedTaps.toReversed(), ...queuedTaps.slice(-1)] : queuedTaps;
  companionDevices.setState({ inboxTaps: [...inboxTaps, ...deliveredTaps] });
}

function deliverSnapshot(): void {
  companionDevices.setState(({ isConnected, widgetSnapshot }) =>
    isConnected ? { watchSnapshot: widgetSnapshot } : {},
  );
}

export function enqueueWatchTap(tap: WatchTap): void {
  companionDevices.setState(({ queuedTaps }) => ({ queuedTaps: [...queuedTaps, tap] }));
  deliverQueuedTaps();
}

export function toggleWatchConnection(): void {
  companionDevices.setState(({ isConnected }) => ({ isConnected: !isConnected }));
  deliverSnapshot();
  deliverQueuedTaps();
}

export function createFakeWatchBridge(): WatchBridge {
  return {
    async publishSnapshot(snapshot) {
      companionDevices.setState({ widgetSnapshot: snapshot && pressureSnapshotSchema.parse(snapshot) });
      deliverSnapshot();
    },
    listTaps: async () => companionDevices.getState().inboxTaps,
    async confirmTaps(tapIds) {
      const isUnconfirmed = (tap: WatchTap): boolean => !tapIds.includes(tap.id);
      companionDevices.setState(({ isConnected, inboxTaps, queuedTaps }) => ({
        inboxTaps: inboxTaps.filter(isUnconfirmed),
        queuedTaps: isConnected ? queuedTaps.filter(isUnconfirmed) : queuedTaps,
      }));
    },
    addTapListener(listener) {
      companionDevices.subscribe((state, previousState) => {
        if (state.inboxTaps.length > previousState.inboxTaps.length) listener();
      });
    },
  };
}
