import { resolveProAlertRule } from '@pressure-log/core/alerts';
import {
  resolveAlertRule,
  SENSITIVITIES,
  SENSITIVITY_THRESHOLD_TENTHS,
  type Sensitivity,
} from '@pressure-log/core/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/context';
import { useSettings, useStoredValue, useTier } from '../../services/hooks';
import { Banner, Button, ListSection, RadioRow, useReportWriteFailure } from '../../ui';
import { PRO_ALERT_STATE, saveProAlertChoices } from './pro-alert-rule';
import { useFrequencyText } from './use-frequency-text';

export function SensitivitySection(): ReactNode {
  const { t } = useTranslation();
  const { formatPressure } = useFormatter();
  const services = useServices();
  const settings = useSettings();
  const tier = useTier();
  const [proState] = useStoredValue(PRO_ALERT_STATE);
  const getFrequencyText = useFrequencyText();
  const reportWriteFailure = useReportWriteFailure();
  const hasCustomThreshold = tier.hasCustomAlertRule && proState.customThresholdTenths !== null;
  const isRuleFromOtherPhone =
    tier.hasCustomAlertRule &&
    ![proState.ownedRule, resolveProAlertRule(proState, settings)].some((rule) => shallow(rule, settings.proAlertRule));

  async function selectSensitivity(sensitivity: Sensitivity): Promise<void> {
    await services.diary.updateSettings({ sensitivity });
    await saveProAlertChoices(services, { customThresholdTenths: null });
  }

  function describeThreshold(thresholdTenths: number): string {
    const thresholdText = t('alerts.sensitivity.threshold', { threshold: formatPressure(thresholdTenths) });
    return [thresholdText, getFrequencyText(thresholdTenths)].filter(Boolean).join('\n');
  }

  return (
    <>
      {isRuleFromOtherPhone && (
        <Banner
          icon={Smartphone}
          message={t('alerts.otherPhone.message', {
            threshold: formatPressure(resolveAlertRule(settings, tier).thresholdTenths),
          })}
        >
          <Button
            variant="secondary"
            label={t('alerts.otherPhone.action')}
            onPress={() => reportWriteFailure(saveProAlertChoices(services, {}))}
          />
        </Banner>
      )}
      <ListSection role="radiogroup" title={t('alerts.sensitivity.title')}>
        {SENSITIVITIES.map((sensitivity) => (
          <RadioRow
            key={sensitivity}
            title={t(`alerts.sensitivity.${sensitivity}`)}
            subtitle={describeThreshold(SENSITIVITY_THRESHOLD_TENTHS[sensitivity])}
            isSelected={!hasCustomThreshold && settings.sensitivity === sensitivity}
            onSelect={() => reportWriteFailure(selectSensitivity(sensitivity))}
          />
        ))}
      </ListSection>
    </>
  );
}
