import { QUIET_HOURS } from '@pressure-log/core/alerts';
import { HEADS_UP_HOURS, type Settings } from '@pressure-log/core/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { useSettings } from '../../services/hooks';
import {
  ListRow,
  ListSection,
  Screen,
  SegmentedControl,
  spacing,
  SwitchRow,
  Text,
  TimeField,
  useReportWriteFailure,
} from '../../ui';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';
import { ProRuleSection } from './ProRuleSection';
import { SensitivitySection } from './SensitivitySection';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useRootNavigation();
  const { diary } = useServices();
  const settings = useSettings();
  const reportWriteFailure = useReportWriteFailure();
  const updateSettings = (changes: Partial<Settings>): void => reportWriteFailure(diary.updateSettings(changes));

  return (
    <Screen>
      <NotificationsDeniedBanner />
      <SensitivitySection />
      <ProRuleSection />
      <ListSection>
        <SwitchRow
          title={t('alerts.tideFilter.title')}
          subtitle={t('alerts.tideFilter.subtitle')}
          isOn={settings.isTideFilterOn}
          onChange={(isTideFilterOn) => updateSettings({ isTideFilterOn })}
        />
      </ListSection>
      <ListSection title={t('alerts.times.title')} footer={t('alerts.times.footer')}>
        <View style={[styles.controls, styles.timeFields]}>
          {(['eveningTime', 'morningTime'] as const).map((name) => (
            <TimeField
              key={name}
              label={t(`alerts.times.${name}`)}
              value={settings[name]}
              onChange={(time) => updateSettings({ [name]: time })}
              style={styles.timeField}
            />
          ))}
        </View>
      </ListSection>
      <ListSection
        footer={t('alerts.headsUp.footer', {
          startTime: formatTime(QUIET_HOURS.startTime),
          endTime: formatTime(QUIET_HOURS.endTime),
        })}
      >
        <SwitchRow
          title={t('alerts.headsUp.title')}
          subtitle={t('alerts.headsUp.subtitle')}
          isOn={settings.headsUpOn}
          onChange={(headsUpOn) => updateSettings({ headsUpOn })}
        />
        {settings.headsUpOn && (
          <View style={styles.controls}>
            <Text variant="label">{t('alerts.headsUp.leadTime')}</Text>
            <SegmentedControl
              label={t('alerts.headsUp.leadTime')}
              options={HEADS_UP_HOURS.map((count) => ({ value: count, label: t('alerts.headsUp.hours', { count }) }))}
              value={settings.headsUpHours}
              onChange={(headsUpHours) => updateSettings({ headsUpHours })}
            />
          </View>
        )}
      </ListSection>
      <ListSection>
        <ListRow
          title={t('alerts.locations.title')}
          subtitle={t('alerts.locations.subtitle')}
          onPress={() => navigation.navigate('Locations')}
        />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.lg },
  timeFields: { flexDirection: 'row', flexWrap: 'wrap' },
  timeField: { flexGrow: 1, minWidth: 140 },
});
