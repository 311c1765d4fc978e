import { cellNameResponseSchema } from '@pressure-log/core/geocoding';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { subscribeToForeground } from '../../services/foreground';
import { useCurrentLocation } from '../../services/hooks';
import { nameCurrentLocation, updateDeviceLocation } from './location-actions';

function useCurrentLocationNaming(): void {
  const services = useServices();
  const { language } = useTranslation().i18n;
  const location = useCurrentLocation();
  const cell = location?.name === '' ? location.cell : null;
  const { data } = useQuery({
    queryKey: ['cellName', cell, language],
    queryFn:
      cell === null
        ? skipToken
        : () =>
            services.http.requestJson(
              { method: 'GET', path: '/geocoding/reverse', query: { ...cell, language } },
              cellNameResponseSchema,
            ),
    staleTime: Infinity,
  });
  const name = data?.name ?? null;

  useEffect(() => {
    // After a failed write the location is shown as "Current location".
    if (cell !== null && name !== null) nameCurrentLocation(services, cell, name).catch(() => {});
  }, [services, cell, name]);
}

/** Follows the device at launch and at each return to the foreground, and names each new grid cell. */
export function useDeviceLocationTracking(): void {
  const services = useServices();
  useCurrentLocationNaming();
  useEffect(() => {
    // After a failure the last known location stays until the next return to the foreground.
    const updateLocation = (): void => void updateDeviceLocation(services).catch(() => {});
    updateLocation();
    return subscribeToForeground(updateLocation);
  }, [services]);
}
