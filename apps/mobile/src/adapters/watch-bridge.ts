import { watchTapSchema } from '@pressure-log/core/companions';
import type { WatchBridge } from '../interfaces/watch-bridge';
import type { Spec as SnapshotPublisher } from './specs/NativeSnapshotPublisher';
import type { Spec as WatchInbox } from './specs/NativeWatchInbox';

/** `inbox` is null on Android, which has a widget but no watch app. */
export function createWatchBridge(publisher: SnapshotPublisher, inbox: WatchInbox | null): WatchBridge {
  return {
    publishSnapshot: (snapshot) => publisher.publishSnapshot(snapshot && JSON.stringify(snapshot)),
    async listTaps() {
      const messages = inbox ? (JSON.parse(await inbox.listTaps()) as unknown[]) : [];
      // An invalid message stays unconfirmed, so it is neither lost nor an obstacle to the others.
      return messages.flatMap((message) => watchTapSchema.safeParse(message).data ?? []);
    },
    confirmTaps: async (tapIds) => inbox?.confirmTaps(tapIds),
    addTapListener: (listener) => void inbox?.onTapReceived(listener),
  };
}
