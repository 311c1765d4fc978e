import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledBar } from './LabeledBar';
import { toPercent } from './report-text';

/** A horizontal bar on a scale of 0 to 100%, which appends its percentage to `valueText`. */
export function ShareBar({ valueText, ...barProps }: ComponentProps<typeof LabeledBar>): ReactNode {
  const { t } = useTranslation();
  const { value, maxValue } = barProps;
  const suffix = maxValue === 0 ? '' : ` · ${t('report.percent', { percent: toPercent(value, maxValue) })}`;
  return <LabeledBar {...barProps} valueText={valueText + suffix} />;
}
