import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/context';
import { defineFlag } from '../../storage/preferences';
import type { StoredValue } from '../../storage/value-store';

/** Outside the device backup, because a new phone must ask again. */
const HAS_REQUESTED_PERMISSION: StoredValue<boolean> = {
  ...defineFlag('hasRequestedNotificationPermission'),
  store: 'deviceValues',
};

/** Asks once per installation, and checks again at each return to the foreground. Undefined until it is known. */
export function useNotificationPermission(): boolean | undefined {
  const { adapters, deviceValues } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    async queryFn() {
      if (deviceValues.getValue(HAS_REQUESTED_PERMISSION)) return adapters.notifications.hasPermission();
      const isGranted = await adapters.notifications.requestPermission();
      // A failed write only repeats the request, and must not disable alerts.
      await deviceValues.setValue(HAS_REQUESTED_PERMISSION, true).catch(() => {});
      return isGranted;
    },
    networkMode: 'always',
  }).data;
}
