import { useEffect } from 'react';
import { useServices } from '../../services/context';
import { subscribeToForeground } from '../../services/foreground';
import { startSyncScheduler } from '../../sync/sync-scheduler';

export function useAutomaticSync(): void {
  const { session, adapters } = useServices();
  useEffect(
    () => startSyncScheduler({ session, network: adapters.network, subscribeToForeground }),
    [session, adapters],
  );
}
