import { addDays, DAY_MS, HOUR_MS, toInstant, toLocalDateTime, type LocalTime } from '@pressure-log/core/time';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNow, useSettings, useTimeZone } from '../../../apps/mobile/src/services/hooks';
import { requestDevRoute } from '../dev-api';

export function ClockSection(): ReactNode {
  const now = useNow();
  const timeZone = useTimeZone();
  const { eveningTime, morningTime } = useSettings();
  const local = toLocalDateTime(now, timeZone);
  const { mutate: setClock, error } = useMutation({
    async mutationFn(instant: number) {
      await requestDevRoute('PUT', '/dev/clock', { now: instant });
      await requestDevRoute('POST', '/dev/jobs');
      location.reload();
    },
  });
  const findNextInstant = (time: LocalTime): number =>
    toInstant({ date: addDays(local.date, time > local.time ? 0 : 1), time }, timeZone);

  return (
    <section>
      <h2>
        Clock: {local.date} {local.time} ({timeZone})
      </h2>
      <p>
        <button onClick={() => setClock(now + HOUR_MS)}>+1 hour</button>{' '}
        <button onClick={() => setClock(now + DAY_MS)}>+1 day</button>{' '}
        <button onClick={() => setClock(Date.now())}>Real time</button>
      </p>
      <p>
        <button onClick={() => setClock(findNextInstant(eveningTime))}>Next evening</button>{' '}
        <button onClick={() => setClock(findNextInstant(morningTime))}>Next morning</button>
      </p>
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
