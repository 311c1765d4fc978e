import type { AlertEvent } from '@pressure-log/core/alerts';
import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { toPressureTenths } from '@pressure-log/core/pressure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useLocations } from '../../services/hooks';
import { Badge, spacing, Text, useTheme } from '../../ui';

function DropFigure({ label, dropHpa }: { label: string; dropHpa: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatPressure } = useFormatter();
  return (
    <View style={styles.line}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <Text variant="footnote">
        {dropHpa === null ? t('alerts.card.noData') : formatPressure(toPressureTenths(dropHpa))}
      </Text>
    </View>
  );
}

/** @param events The events of one location and `dropDate`, newest first. */
export function AlertDayRow({ events }: { events: [AlertEvent, ...AlertEvent[]] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const [{ locationId, dropDate, updatedDropHpa, outcome }] = events;
  const locationName = useLocations().find(({ id }) => id === locationId)?.name ?? t('alerts.card.removedLocation');
  return (
    <View accessible testID="alert-day" style={[styles.row, { borderColor: colors.separator }]}>
      <View style={styles.line}>
        <Text variant="label" style={styles.title}>
          {formatDate(dropDate, 'weekdayMonthDay')}
          {/* The current location may have moved since, so its present name would mislead. */}
          {locationId !== CURRENT_LOCATION_ID && ` · ${locationName}`}
        </Text>
        <Badge tone={outcome === 'hit' ? 'accent' : 'neutral'} label={t(`alerts.card.outcome.${outcome ?? 'open'}`)} />
      </View>
      {[...events].reverse().map(({ kind, forecastDropHpa }) => (
        <DropFigure key={kind} label={t(`alerts.card.forecast.${kind}`)} dropHpa={forecastDropHpa} />
      ))}
      <DropFigure label={t('alerts.card.updated')} dropHpa={updatedDropHpa} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
