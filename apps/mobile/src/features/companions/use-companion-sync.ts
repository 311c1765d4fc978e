import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { subscribeToForeground } from '../../services/foreground';
import { useCurrentLocation, useSettings, useTier, useTimeZone } from '../../services/hooks';
import { useCurrentHour, useForecast } from '../../weather/forecast';
import { importWatchTaps } from './companion-tasks';
import { publishSnapshot } from './publish-snapshot';

const WIDGET_URL = 'pressurelog://today';

function useSnapshotPublishing(): void {
  const services = useServices();
  const location = useCurrentLocation();
  const { data: forecast } = useForecast(location?.cell ?? null);
  const settings = useSettings();
  const tier = useTier();
  const formatter = useFormatter();
  const timeZone = useTimeZone();
  const currentHour = useCurrentHour();

  // A failure leaves the previous snapshot, which shows its own age.
  useEffect(() => {
    publishSnapshot(services).catch(() => {});
  }, [services, location, forecast, settings, tier, formatter, timeZone, currentHour]);

  // Signing out unmounts this hook, and must remove the location from the widgets.
  useEffect(() => () => void publishSnapshot(services).catch(() => {}), [services]);
}

/** Imports the taps that arrived before Onboarding ended, or whose write failed. */
function useTapImport(): void {
  const { adapters } = useServices();
  useEffect(() => {
    const startImport = (): void => void importWatchTaps(adapters).catch(() => {});
    startImport();
    return subscribeToForeground(startImport);
  }, [adapters]);
}

/** A launch starts on Today, so only a running app has to handle the link. */
function useWidgetLink(): void {
  const navigation = useRootNavigation();
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url !== WIDGET_URL) return;
      navigation.navigate('Tabs', { screen: 'Today', params: { locationId: CURRENT_LOCATION_ID } }, { pop: true });
    });
    return () => subscription.remove();
  }, [navigation]);
}

export function useCompanionSync(): void {
  useSnapshotPublishing();
  useTapImport();
  useWidgetLink();
}
