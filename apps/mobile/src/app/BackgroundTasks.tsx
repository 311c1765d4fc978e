import { useEffect } from 'react';
import { useAutomaticSync } from '../features/account';
import { useAlertTasks } from '../features/alerts';
import { useBarometerCleanup } from '../features/barometer';
import { usePurchaseRecovery } from '../features/billing';
import { useCompanionSync } from '../features/companions';
import { useDeviceLocationTracking } from '../features/locations';
import { selectLanguage } from '../i18n/create-i18n';
import { useServices } from '../services/context';
import { subscribeToForeground } from '../services/foreground';
import { useTimeZone } from '../services/hooks';
import { startEntryBackfill } from '../weather/entry-backfill';

/** Tells the server the zone and locale for alerts. It ignores synced changes, or two phones would alternate. */
function useLocaleReporting(): void {
  const { diary, deviceState } = useServices();
  const observedTimeZone = useTimeZone();
  useEffect(() => {
    function reportLocale(): void {
      const { timeZone, uses24HourClock, languageTags } = deviceState.getState();
      // A failed write is repeated at the next return to the foreground.
      diary.updateSettings({ timeZone, uses24HourClock, language: selectLanguage(languageTags) }).catch(() => {});
    }
    reportLocale();
    return subscribeToForeground(reportLocale);
  }, [diary, deviceState, observedTimeZone]);
}

/** Work that runs from the end of Onboarding, whichever screen is open. */
export function BackgroundTasks(): null {
  const services = useServices();
  useEffect(() => startEntryBackfill(services), [services]);
  useLocaleReporting();
  useAutomaticSync();
  useDeviceLocationTracking();
  useAlertTasks();
  usePurchaseRecovery();
  useCompanionSync();
  useBarometerCleanup();
  return null;
}
