import { DROP_DAY_THRESHOLD_TENTHS } from '@pressure-log/core/pressure';
import {
  CUSTOM_THRESHOLD_STEP_TENTHS,
  MAX_CUSTOM_THRESHOLD_TENTHS,
  MIN_CUSTOM_THRESHOLD_TENTHS,
  SENSITIVITY_THRESHOLD_TENTHS,
} from '@pressure-log/core/settings';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { useSettings, useStoredValue, useTier } from '../../services/hooks';
import { IconButton, ListRow, ListSection, ProBadge, spacing, SwitchRow, Text, useReportWriteFailure } from '../../ui';
import { PRO_ALERT_STATE, saveProAlertChoices } from './pro-alert-rule';
import { useFrequencyText } from './use-frequency-text';

function ThresholdStepper({ tenths, onChange }: { tenths: number; onChange: (tenths: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatPressure } = useFormatter();
  const getFrequencyText = useFrequencyText();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('alerts.custom.decrease')}
        disabled={tenths <= MIN_CUSTOM_THRESHOLD_TENTHS}
        onPress={() => onChange(tenths - CUSTOM_THRESHOLD_STEP_TENTHS)}
      />
      <View accessible aria-live="polite" style={styles.stepperValue}>
        <Text variant="title" align="center" testID="custom-threshold">
          {formatPressure(tenths)}
        </Text>
        <Text variant="footnote" color="secondaryText" align="center">
          {getFrequencyText(tenths)}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        label={t('alerts.custom.increase')}
        disabled={tenths >= MAX_CUSTOM_THRESHOLD_TENTHS}
        onPress={() => onChange(tenths + CUSTOM_THRESHOLD_STEP_TENTHS)}
      />
    </View>
  );
}

export function ProRuleSection(): ReactNode {
  const { t } = useTranslation();
  const { formatPressure } = useFormatter();
  const navigation = useRootNavigation();
  const services = useServices();
  const sensitivityTenths = SENSITIVITY_THRESHOLD_TENTHS[useSettings().sensitivity];
  const [{ isOwnLogsModeOn, verdict, customThresholdTenths }] = useStoredValue(PRO_ALERT_STATE);
  const reportWriteFailure = useReportWriteFailure();

  if (!useTier().hasCustomAlertRule) {
    return (
      <ListSection>
        {(['custom', 'ownLogs'] as const).map((name) => (
          <ListRow
            key={name}
            title={t(`alerts.${name}.title`)}
            subtitle={t(`alerts.${name}.subtitle`)}
            accessory={<ProBadge />}
            onPress={() => navigation.navigate('Paywall')}
          />
        ))}
      </ListSection>
    );
  }

  const saveThreshold = (tenths: number | null): void =>
    reportWriteFailure(saveProAlertChoices(services, { customThresholdTenths: tenths }));
  const ownLogsStatus = t(`alerts.ownLogs.status.${verdict ?? 'noResult'}`, {
    threshold: formatPressure(DROP_DAY_THRESHOLD_TENTHS),
    fallback: t(`alerts.ownLogs.fallback.${customThresholdTenths === null ? 'sensitivity' : 'custom'}`, {
      threshold: formatPressure(customThresholdTenths ?? sensitivityTenths),
    }),
  });
  return (
    <ListSection>
      <SwitchRow
        title={t('alerts.custom.title')}
        subtitle={t('alerts.custom.subtitle')}
        isOn={customThresholdTenths !== null}
        onChange={(isOn) => saveThreshold(isOn ? sensitivityTenths : null)}
      />
      {customThresholdTenths !== null && <ThresholdStepper tenths={customThresholdTenths} onChange={saveThreshold} />}
      <SwitchRow
        title={t('alerts.ownLogs.title')}
        subtitle={isOwnLogsModeOn ? ownLogsStatus : t('alerts.ownLogs.subtitle')}
        isOn={isOwnLogsModeOn}
        onChange={(isOn) => reportWriteFailure(saveProAlertChoices(services, { isOwnLogsModeOn: isOn }))}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  stepperValue: { flex: 1 },
});
