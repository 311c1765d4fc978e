import type { Location } from '../locations';
import { CHANGE_WINDOW_HOURS, convertPressure, formatPressure } from '../pressure';
import type { Settings } from '../settings';
import {
  addDays,
  getTimeFormatter,
  getUtcOffsetMinutes,
  HOUR_MS,
  toEpochHour,
  toInstant,
  toLocalDate,
  toLocalDateTime,
} from '../time';
import type { Alert } from './alert';
import type { PushMessage } from './push';
import { PUSH_TEXT } from './push-text';

/** A heads-up makes no sound from `startTime` until `endTime` in the phone's zone. */
export const QUIET_HOURS = { startTime: '22:00', endTime: '07:00' };

interface PushContext {
  location: Pick<Location, 'id' | 'name' | 'timeZone'>;
  settings: Pick<Settings, 'language' | 'unit' | 'timeZone' | 'uses24HourClock'>;
  now: number;
}

function formatAlertText(alert: Alert, { location, settings, now }: PushContext): Pick<PushMessage, 'title' | 'body'> {
  const text = PUSH_TEXT[settings.language];
  const timeFormatter = getTimeFormatter(settings.language, settings);
  const formatHour = (hour: number): string =>
    timeFormatter.formatHour(toLocalDateTime(hour * HOUR_MS, location.timeZone).time);
  const currentHour = toEpochHour(now);
  const day = alert.dropDate > toLocalDate(now, location.timeZone) ? 'tomorrow' : 'today';
  const steepestEndHour = alert.steepestHour + CHANGE_WINDOW_HOURS;
  const hasBegun = currentHour >= alert.startHour;
  const isPast = currentHour >= steepestEndHour;
  const sentences = [
    text.formatDrop({
      size: formatPressure(alert.dropTenths, settings.unit),
      day,
      startTime: formatHour(alert.steepestHour),
      endTime: formatHour(steepestEndHour),
      isPast,
    }),
    alert.isContinuation
      ? text.continuation
      : !hasBegun && alert.startHour < alert.steepestHour && text.formatStart(formatHour(alert.startHour)),
    hasBegun && (currentHour >= alert.endHour ? text.over : isPast ? text.ongoing : text.begun),
    alert.nextStartHour !== null && text.formatNextStart(formatHour(alert.nextStartHour)),
    alert.forecastDropTenths > alert.dropTenths &&
      text.formatDayMaximum(formatPressure(alert.forecastDropTenths, settings.unit)),
    getUtcOffsetMinutes(now, location.timeZone) !== getUtcOffsetMinutes(now, settings.timeZone) && text.localTime,
  ];
  return {
    title: text.formatTitle(location.name, alert.kind === 'headsUp' ? 'soon' : day),
    body: sentences.filter(Boolean).join(text.sentenceSeparator),
  };
}

function getMessageExpiry(alert: Alert, { location, now }: PushContext): number {
  // "Today" and "tomorrow" change their meaning at midnight.
  const tomorrow = addDays(toLocalDate(now, location.timeZone), 1);
  const midnight = toInstant({ date: tomorrow, time: '00:00' }, location.timeZone);
  const dropDeadline = (alert.kind === 'headsUp' ? alert.startHour : alert.endHour) * HOUR_MS;
  return dropDeadline > now ? Math.min(midnight, dropDeadline) : midnight;
}

/** Creates the message as of `context.now`, so a late or repeated delivery is worded for its own time. */
export function createPushMessage(alert: Alert, context: PushContext): PushMessage {
  const { kind, dropDate } = alert;
  const locationId = context.location.id;
  const { time } = toLocalDateTime(context.now, context.settings.timeZone);
  return {
    ...formatAlertText(alert, context),
    isSilent: kind === 'headsUp' && (time >= QUIET_HOURS.startTime || time < QUIET_HOURS.endTime),
    payload: { kind, locationId, dropDate, dropHpa: convertPressure(alert.forecastDropTenths, 'hPa') },
    collapseId: `${kind}:${dropDate}:${locationId}`,
    expiresAt: getMessageExpiry(alert, context),
  };
}
