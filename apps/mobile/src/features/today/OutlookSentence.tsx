import { findDropOutlook, findEndedDrop } from '@pressure-log/core/outlook';
import type { AlertRule } from '@pressure-log/core/pressure';
import { getDayHours, getUtcOffsetMinutes, HOURS_PER_DAY, toEpochHour, toLocalDateTime } from '@pressure-log/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useNow, useTier, useTimeZone } from '../../services/hooks';
import { spacing, Text } from '../../ui';
import { useIsForecastStale, type Forecast } from '../../weather/forecast';
import { describeOutlook } from './describe-outlook';

interface OutlookSentenceProps {
  forecast: Forecast;
  rule: AlertRule;
  timeZone: string;
}

export function OutlookSentence({ forecast, rule, timeZone }: OutlookSentenceProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const isStale = useIsForecastStale(forecast);
  const isInOtherZone = getUtcOffsetMinutes(now, useTimeZone()) !== getUtcOffsetMinutes(now, timeZone);
  const startHour = toEpochHour(now);
  const endHour = startHour + useTier().forecastDays * HOURS_PER_DAY;
  const outlook = findDropOutlook(forecast.series, { startHour, endHour }, rule);
  const { date, time } = toLocalDateTime(now, timeZone);
  const endedDrop = findEndedDrop(forecast.series, { ...getDayHours(date, timeZone), endHour: startHour }, rule);
  const { headline, notes } = describeOutlook({ ...outlook, endedDrop }, { t, formatter, now, timeZone });
  if (isInOtherZone) {
    notes.push(
      t('today.localTime', { weekday: formatter.formatDate(date, 'weekday'), time: formatter.formatTime(time) }),
    );
  }
  return (
    <View testID="outlook" style={styles.container}>
      <Text role="heading" variant="title" color={isStale ? 'secondaryText' : 'text'}>
        {headline}
      </Text>
      {notes.length > 0 && (
        <Text variant="footnote" color="secondaryText">
          {notes.join(' ')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingBottom: spacing.xs },
});
