/**
 * Own-logs mode and the custom threshold stay on this phone; only the rule that they resolve to syncs. A phone
 * replaces the synced rule when its user changes a choice, and afterwards only while that rule is still the one that
 * it wrote. Two phones with different choices therefore never overwrite each other in turn.
 */
import { resolveProAlertRule, type ProAlertChoices } from '@pressure-log/core/alerts';
import {
  classifyDays,
  compareDropDays,
  COUNT_WINDOW_DAYS,
  listRequiredSeries,
  listWindowDays,
  VERDICTS,
} from '@pressure-log/core/counts';
import type { AlertRule } from '@pressure-log/core/pressure';
import { settingsSchema } from '@pressure-log/core/settings';
import debounce from 'lodash/debounce';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { getToday, type Services } from '../../services/services';
import type { StoredValue } from '../../storage/value-store';
import { loadSeriesByCell } from '../../weather/load-series';

/** Keeps the recount out of the path from a tap to its confirmation. */
const UPDATE_DELAY_MS = 1000;

type RuleServices = Pick<Services, 'diary' | 'preferences' | 'deviceState' | 'pressureHistory'>;

const ruleSchema = settingsSchema.shape.proAlertRule;

export const PRO_ALERT_STATE: StoredValue<ProAlertChoices & { ownedRule: AlertRule | null }> = {
  store: 'preferences',
  key: 'proAlertState',
  schema: z.object({
    isOwnLogsModeOn: z.boolean(),
    verdict: z.enum(VERDICTS).nullable(),
    customThresholdTenths: ruleSchema.unwrap().shape.thresholdTenths.nullable(),
    ownedRule: ruleSchema,
  }),
  defaultValue: { isOwnLogsModeOn: false, verdict: null, customThresholdTenths: null, ownedRule: null },
};

/** Keeps the stored verdict while a series of the window cannot be downloaded. */
async function refreshVerdict({ diary, preferences, deviceState, pressureHistory }: RuleServices): Promise<void> {
  const { entries } = diary.state.getState();
  const days = listWindowDays(entries, getToday(deviceState.getState()), COUNT_WINDOW_DAYS);
  const requests = listRequiredSeries(days);
  const seriesByCell = await loadSeriesByCell(pressureHistory, requests);
  if (seriesByCell.size < requests.length) return;
  const verdict = compareDropDays(classifyDays(days, seriesByCell), entries.length).result?.verdict ?? null;
  if (verdict === preferences.getValue(PRO_ALERT_STATE).verdict) return;
  await preferences.updateValue(PRO_ALERT_STATE, (state) => (state.isOwnLogsModeOn ? { ...state, verdict } : state));
}

async function publishRule({ diary, preferences }: RuleServices, cause: 'userChoice' | 'automatic'): Promise<void> {
  const state = preferences.getValue(PRO_ALERT_STATE);
  const { settings } = diary.state.getState();
  const rule = resolveProAlertRule(state, settings);
  if (cause === 'automatic') {
    // The synced rule already equals `rule` if the app stopped between the two writes below.
    const isOwner = shallow(settings.proAlertRule, state.ownedRule) || shallow(settings.proAlertRule, rule);
    if (!isOwner || shallow(rule, state.ownedRule)) return;
  }
  await diary.updateSettings({ proAlertRule: rule });
  await preferences.updateValue(PRO_ALERT_STATE, (latestState) => ({ ...latestState, ownedRule: rule }));
}

export async function refreshProAlertRule(services: RuleServices): Promise<void> {
  if (services.preferences.getValue(PRO_ALERT_STATE).isOwnLogsModeOn) await refreshVerdict(services);
  await publishRule(services, 'automatic');
}

export async function saveProAlertChoices(
  services: RuleServices,
  changes: Partial<Omit<ProAlertChoices, 'verdict'>>,
): Promise<void> {
  await services.preferences.updateValue(PRO_ALERT_STATE, (state) => ({ ...state, ...changes }));
  await publishRule(services, 'userChoice');
  if (changes.isOwnLogsModeOn) await refreshProAlertRule(services);
}

/** Follows the diary, the settings and the date. Returns the function that stops. */
export function startProAlertRuleUpdates(services: RuleServices): () => void {
  // A failed write is repeated at the next change or start.
  const scheduleRefresh = debounce(() => void refreshProAlertRule(services).catch(() => {}), UPDATE_DELAY_MS);
  const unsubscribeFromDiary = services.diary.state.subscribe(scheduleRefresh);
  const unsubscribeFromDate = services.deviceState.subscribe((state, previousState) => {
    if (getToday(state) !== getToday(previousState)) scheduleRefresh();
  });
  scheduleRefresh();
  return () => {
    unsubscribeFromDiary();
    unsubscribeFromDate();
    scheduleRefresh.cancel();
  };
}
