import { COUNT_WINDOW_DAYS } from '@pressure-log/core/counts';
import { DAY_MS } from '@pressure-log/core/time';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../apps/mobile/src/services/context';
import { useCurrentLocation, useIsPro, useTimeZone } from '../../../apps/mobile/src/services/hooks';
import { createForecastQuery } from '../../../apps/mobile/src/weather/forecast';
import { airplaneMode } from '../../fakes/network';
import { createSampleDiary } from '../../sample-diary';
import { requestDevRoute } from '../dev-api';

const PRO_DURATION_MS = 365 * DAY_MS;

export function PhoneSection(): ReactNode {
  const services = useServices();
  const { adapters, diary, queryClient, session } = services;
  const accountId = useStore(session.state, (state) => state.accountId);
  const cell = useCurrentLocation()?.cell;
  const timeZone = useTimeZone();
  const isPro = useIsPro();
  const isOffline = useStore(airplaneMode, (state) => state.isOn);
  const {
    mutate: runAction,
    error,
    isPending,
  } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });

  async function loadSampleDiary(): Promise<void> {
    if (cell === undefined) throw new Error('Choose a location in the app first.');
    const { series } = await queryClient.ensureQueryData(createForecastQuery(services, cell));
    await diary.insertEntries(
      createSampleDiary({ cell, timeZone, series, now: adapters.clock.getTime(), dayCount: COUNT_WINDOW_DAYS }),
    );
  }

  async function togglePro(): Promise<void> {
    const proExpiresAt = isPro ? null : new Date(adapters.clock.getTime() + PRO_DURATION_MS).toISOString();
    await requestDevRoute('PUT', `/dev/accounts/${accountId}/entitlement`, { proExpiresAt });
    await session.syncNow();
  }

  return (
    <section>
      <h2>Dev panel</h2>
      <button disabled={isPending} onClick={() => runAction(loadSampleDiary)}>
        Load a 90-day sample diary
      </button>
      <label>
        <input
          type="checkbox"
          checked={isPro}
          disabled={accountId === null || isOffline}
          onChange={() => runAction(togglePro)}
        />{' '}
        Pro
      </label>
      <label>
        <input type="checkbox" checked={isOffline} onChange={() => airplaneMode.setState({ isOn: !isOffline })} />{' '}
        Offline
      </label>
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
