import { findCurrentLocation } from '@pressure-log/core/locations';
import { resolveAlertRule } from '@pressure-log/core/settings';
import { getTierLimits, isCachedEntitlementActive } from '@pressure-log/core/tiers';
import { createI18n, selectLanguage } from '../../i18n/create-i18n';
import { createFormatter } from '../../i18n/formatter';
import { readDeviceState, type Services } from '../../services/services';
import type { Forecast } from '../../weather/forecast';
import { getForecastQueryKey } from '../../weather/query-keys';
import { createSnapshot } from './create-snapshot';

/** Publishes the cached forecast of the current location, or removes the snapshot if there is none. */
export async function publishSnapshot({ adapters, diary, queryClient, session }: Services): Promise<void> {
  const { locations, settings } = diary.state.getState();
  const location = findCurrentLocation(locations);
  const forecast = location && queryClient.getQueryData<Forecast>(getForecastQueryKey(location.cell));
  if (!forecast) return adapters.watchBridge.publishSnapshot(null);

  const device = readDeviceState(adapters);
  const language = selectLanguage(device.languageTags);
  const tier = getTierLimits({ isPro: isCachedEntitlementActive(session.state.getState().entitlement, device.now) });
  return adapters.watchBridge.publishSnapshot(
    createSnapshot({
      forecast,
      locationName: location.name,
      alertRule: resolveAlertRule(settings, tier),
      hasWidgetGraph: tier.hasWidgetGraph,
      now: device.now,
      timeZone: device.timeZone,
      formatter: createFormatter({ ...device, language, unit: settings.unit }),
      t: createI18n(language).t,
    }),
  );
}
