import { groupAlertEvents, type AlertHistory } from '@pressure-log/core/alerts';
import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, radius, ShareBar, spacing, Text, useTheme } from '../../ui';
import { AlertDayRow } from './AlertDayRow';
import { useAlertHistory, useAlertSummary } from './use-alert-report';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 20;

function Statistic({ name, count }: { name: 'hits' | 'falseAlarms' | 'missedDrops'; count: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.statistic, { backgroundColor: colors.fill }]}>
      <Text variant="title">{count}</Text>
      <Text variant="caption" color="secondaryText">
        {t(`alerts.card.${name}`, { count })}
      </Text>
    </View>
  );
}

function AlertReport({ history }: { history: AlertHistory }): ReactNode {
  const { t } = useTranslation();
  const summary = useAlertSummary(history);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const groups = groupAlertEvents(history.events);
  if (groups.length === 0 && summary.missedDropCount === 0) {
    return <Text color="secondaryText">{t('alerts.card.empty')}</Text>;
  }

  return (
    <>
      {summary.alertDays.dayCount > 0 &&
        (['alertDays', 'otherDays'] as const).map((name) => (
          <ShareBar
            key={name}
            label={t(`alerts.card.${name}`)}
            color={name === 'alertDays' ? 'cautionBar' : 'accent'}
            value={summary[name].unwellCount}
            maxValue={summary[name].dayCount}
            valueText={t('report.counts.unwellOn', { ...summary[name] })}
          />
        ))}
      <Text variant="footnote" color="secondaryText">
        {t(summary.alertDays.dayCount > 0 ? 'alerts.card.comparisonNote' : 'alerts.card.comparisonPending')}
      </Text>

      <Text role="heading" variant="label">
        {t('alerts.card.verificationTitle')}
      </Text>
      <View style={styles.statistics}>
        <Statistic name="hits" count={summary.hitCount} />
        <Statistic name="falseAlarms" count={summary.falseAlarmCount} />
        {summary.hasPressureHistory && <Statistic name="missedDrops" count={summary.missedDropCount} />}
      </View>
      <Text variant="footnote" color="secondaryText">
        {t('alerts.card.verificationNote')}
      </Text>

      {groups.slice(0, rowCount).map((group) => (
        <AlertDayRow key={group[0].dropDate + group[0].locationId} events={group} />
      ))}
      {groups.length > rowCount && (
        <Button
          variant="secondary"
          label={t('alerts.card.showEarlier')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}

export function AlertsCard(): ReactNode {
  const { t } = useTranslation();
  const { data: history, isFetching, isPaused, refetch } = useAlertHistory();

  function renderContent(): ReactNode {
    if (history !== undefined) return <AlertReport history={history} />;
    if (isFetching) return <Text color="secondaryText">{t('common.loading')}</Text>;
    if (isPaused) return <Text color="secondaryText">{t('alerts.card.offline')}</Text>;
    return (
      <>
        <Text color="secondaryText">{t('alerts.card.failed')}</Text>
        <Button variant="secondary" label={t('common.retry')} onPress={() => void refetch()} />
      </>
    );
  }

  return (
    <Card testID="alerts-card" icon={Bell} title={t('alerts.card.title')}>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: {
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    alignItems: 'center',
  },
});
