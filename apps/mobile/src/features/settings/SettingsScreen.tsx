import { PRESSURE_UNITS } from '@pressure-log/core/pressure';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import Import from 'lucide-react-native/icons/import';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { useSettings, useStoredValue, useTier } from '../../services/hooks';
import { ARE_TAGS_ON, IS_PERIOD_LOG_ON } from '../../storage/preferences';
import type { StoredValue } from '../../storage/value-store';
import {
  ListRow,
  ListSection,
  ProBadge,
  SegmentedControl,
  spacing,
  SwitchRow,
  TabScreen,
  useReportWriteFailure,
} from '../../ui';
import { AccountSettingsRow } from '../account';
import { BarometerSettingsRow } from '../barometer';
import { SubscriptionSettingsRow } from '../billing';
import { HealthDataSettingsRow } from '../monthly-review';

interface PreferenceRowProps {
  preference: StoredValue<boolean>;
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

function PreferenceRow({ preference, ...props }: PreferenceRowProps): ReactNode {
  const [isOn, setIsOn] = useStoredValue(preference);
  const reportWriteFailure = useReportWriteFailure();
  return <SwitchRow {...props} isOn={isOn} onChange={(value) => reportWriteFailure(setIsOn(value))} />;
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { diary } = useServices();
  const { unit } = useSettings();
  const { hasExport } = useTier();
  const [isPeriodLogOn] = useStoredValue(IS_PERIOD_LOG_ON);
  const reportWriteFailure = useReportWriteFailure();
  return (
    <TabScreen title={t('settings.title')}>
      <ListSection>
        <AccountSettingsRow />
        <SubscriptionSettingsRow />
      </ListSection>
      <ListSection title={t('settings.alertsSection')}>
        <ListRow icon={Bell} title={t('alerts.title')} onPress={() => navigation.navigate('NotificationSettings')} />
        <ListRow icon={MapPin} title={t('locations.title')} onPress={() => navigation.navigate('Locations')} />
      </ListSection>
      <ListSection title={t('settings.unit')}>
        <View style={styles.unitRow}>
          <SegmentedControl
            label={t('settings.unit')}
            options={PRESSURE_UNITS.map((value) => ({ value, label: value }))}
            value={unit}
            onChange={(value) => reportWriteFailure(diary.updateSettings({ unit: value }))}
          />
        </View>
      </ListSection>
      <ListSection title={t('settings.loggingSection')} footer={t('settings.loggingFooter')}>
        <PreferenceRow
          preference={ARE_TAGS_ON}
          icon={Tag}
          title={t('settings.tags')}
          subtitle={t('settings.tagsHint')}
        />
        <BarometerSettingsRow />
        <HealthDataSettingsRow />
        <PreferenceRow
          preference={IS_PERIOD_LOG_ON}
          icon={Droplet}
          title={t('periodLog.title')}
          subtitle={t('settings.periodLogHint')}
        />
        {isPeriodLogOn && (
          <ListRow
            icon={CalendarDays}
            title={t('settings.periodDates')}
            onPress={() => navigation.navigate('PeriodLog')}
          />
        )}
      </ListSection>
      <ListSection title={t('settings.dataSection')}>
        <ListRow icon={Import} title={t('dataImport.title')} onPress={() => navigation.navigate('Import')} />
        <ListRow icon={Archive} title={t('backup.title')} onPress={() => navigation.navigate('Backup')} />
        <ListRow
          icon={FileText}
          title={t('dataExport.title')}
          accessory={!hasExport && <ProBadge />}
          onPress={() => navigation.navigate('Export')}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon={Info}
          title={t('settings.aboutTitle')}
          subtitle={t('settings.aboutHint')}
          onPress={() => navigation.navigate('About')}
        />
      </ListSection>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ unitRow: { padding: spacing.sm } });
