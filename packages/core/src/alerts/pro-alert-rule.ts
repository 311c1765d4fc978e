import type { Verdict } from '../counts';
import { DROP_DAY_RULE, type AlertRule } from '../pressure';

export interface ProAlertChoices {
  isOwnLogsModeOn: boolean;
  /** The 90-day verdict; null while the counts have no result. */
  verdict: Verdict | null;
  customThresholdTenths: number | null;
}

/** Returns the value of `proAlertRule` in the settings. Null selects the sensitivity's threshold. */
export function resolveProAlertRule(choices: ProAlertChoices, settings: { isTideFilterOn: boolean }): AlertRule | null {
  if (choices.isOwnLogsModeOn && choices.verdict === 'higher') return DROP_DAY_RULE;
  if (choices.customThresholdTenths === null) return null;
  return { thresholdTenths: choices.customThresholdTenths, isTideFilterOn: settings.isTideFilterOn };
}
