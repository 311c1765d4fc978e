import { addDays } from '@pressure-log/core/time';
import { createI18n, selectLanguage } from '../../apps/mobile/src/i18n/create-i18n';
import { runJobsAt } from './alerts';
import { bringToForeground, completeOnboarding, DEFAULT_NOW, expect, NEW_YORK } from './browser';

const UNWELL_ENTRY = {
  face: 1,
  symptoms: ['headache', 'nausea', 'lightSensitivity'],
  doses: [
    { name: 'Sumatriptan', class: 'triptan', count: 1 },
    { name: 'Ibuprofen', class: 'painkiller', count: 2 },
  ],
  tags: ['poorSleep'],
  impact: 2,
  note: 'Behind the left eye. Lay down in the dark.',
};
const ENTRIES = Array.from({ length: 40 }, (_, index) => ({
  ...NEW_YORK,
  ...(index % 3 === 0 ? UNWELL_ENTRY : { face: 3 + (index % 3) }),
  loggedFor: `${addDays('2027-01-12', -index)}T19:00:00Z`,
}));
const IMPORT_CSV = 'Date,Headache (0-10),Medication\n1/2/2026,8,Zorvex\n3/4/2026,2,\nsoon,3,';

/**
 * Walks one fresh install through every screen and kind of dialog: first empty and free, then filled and Pro.
 * Awaits `inspectScreen(page, screenName)` at each one. `contextOptions` are those of `app.openPhone`.
 */
export async function visitEveryScreen(app, inspectScreen, { locale = 'en-US', unit = 'hPa', ...contextOptions } = {}) {
  const { t } = createI18n(selectLanguage([locale]));
  const { requestJson } = app.server;
  const page = await app.openPhone({ locale, ...contextOptions });
  const findControl = (role, key) => page.getByRole(role, { name: new RegExp(`^${t(key)}`) }).last();
  const tapControl = (key, role = 'button') => findControl(role, key).click();
  const tapTestId = (testId) => page.getByTestId(testId).filter({ visible: true }).first().click();
  const goBack = () => page.locator('[aria-label$="back"]:visible').last().click();

  /** `content` is a test ID or a locator that appears once the screen has loaded. */
  async function visitScreen(screenName, content) {
    const locator = typeof content === 'string' ? page.getByTestId(content) : content;
    await locator.filter({ visible: true }).first().waitFor();
    await inspectScreen(page, screenName);
  }

  async function visitDialog(screenName) {
    await visitScreen(screenName, page.getByRole('dialog'));
    await page.keyboard.press('Escape');
  }

  async function pickFile(testId, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapTestId(testId)]);
    await chooser.setFiles(file);
  }

  await visitScreen('Onboarding', 'onboarding-continue');
  await completeOnboarding(page, { hasConsent: true });
  await tapTestId('tab-settings');
  await page.getByRole('radio', { name: unit }).click();
  await tapTestId('tab-diary');
  await visitScreen('EmptyDiary', page.getByText(t('diary.empty')));
  await tapTestId('tab-report');
  await visitScreen('EmptyReport', 'counts-card');
  await tapControl('monthlyReview.title');
  await visitScreen('Paywall', 'plan-yearly');
  await tapControl('billing.legal.terms.title');
  await visitDialog('Terms');
  await tapTestId('paywall-subscribe');
  await visitScreen('ActiveSubscription', page.getByText(t('billing.activeTitle')));
  await tapTestId('paywall-close');

  await expect.poll(() => requestJson('GET', '/dev/accounts')).toHaveProperty('0.consentGiven', true);
  const [account] = await requestJson('GET', '/dev/accounts');
  await requestJson('POST', `/dev/accounts/${account.id}/entries`, { body: ENTRIES });
  for (const day of [10, 11, 12]) await runJobsAt(app.server, `2027-01-${day}T20:00-05:00`);
  app.server.clock.setTime(DEFAULT_NOW);
  await bringToForeground(page);

  await visitScreen('Report', 'drop-size-card');
  await page.getByTestId('counts-card').getByRole('button').click();
  await visitScreen('CountDays', 'count-day');
  await goBack();
  await tapControl('doctorSummary.title');
  await visitScreen('DoctorSummary', findControl('button', 'doctorSummary.print'));
  await goBack();
  await tapControl('dataExport.title');
  await visitScreen('Export', 'export-share');
  await goBack();

  await tapTestId('tab-settings');
  for (const key of ['settings.tags', 'settings.barometer', 'monthlyReview.health.title', 'periodLog.title']) {
    await tapControl(key, 'switch');
  }
  await visitScreen('Settings', findControl('button', 'settings.periodDates'));
  await tapControl('settings.periodDates');
  await tapControl('periodLog.add');
  await visitScreen('PeriodDialog', page.getByRole('dialog'));
  await tapControl('common.save');
  await visitScreen('PeriodLog', 'period-row');
  await goBack();
  await tapTestId('settings-account');
  await visitScreen('Account', 'sync-status');
  await tapTestId('account-email');
  await visitScreen('EmailDialog', page.getByRole('dialog'));
  await page.getByRole('textbox').fill('tour@example.com');
  await tapControl('account.email.sendCode');
  await findControl('button', 'account.email.resend').waitFor();
  await visitDialog('CodeDialog');
  await tapControl('account.deleteAccount.label');
  await visitDialog('DeletionDialog');
  await goBack();
  await tapControl('alerts.title');
  await tapControl('alerts.headsUp.title', 'switch');
  await tapControl('alerts.custom.title', 'switch');
  await visitScreen('NotificationSettings', 'custom-threshold');
  await goBack();
  await tapControl('dataImport.title');
  await visitScreen('Import', 'import-choose');
  await pickFile('import-choose', { name: 'diary.csv', mimeType: 'text/csv', buffer: Buffer.from(IMPORT_CSV) });
  await page.getByRole('radio', { name: t('dataImport.dateOrder.dayFirst') }).click();
  await visitScreen('ImportPreview', 'import-mapping-1');
  await tapTestId('import-location');
  await visitDialog('ImportLocationDialog');
  await page.getByRole('button', { name: 'Zorvex' }).click();
  await visitDialog('ImportMedicineDialog');
  await goBack();
  await tapControl('backup.title');
  await visitScreen('Backup', 'backup-create');
  const [download] = await Promise.all([page.waitForEvent('download'), tapTestId('backup-create')]);
  await pickFile('backup-restore', await download.path());
  await visitDialog('RestoreDialog');
  await goBack();
  await tapControl('settings.aboutTitle');
  await visitScreen('About', page.getByText(t('settings.credits.licence.title')));
  await goBack();

  await tapTestId('tab-report');
  await tapControl('monthlyReview.title');
  await visitScreen('MonthlyReview', page.getByText(t('monthlyReview.health.restingHeartRate')));
  await goBack();
  await tapTestId('tab-graph');
  await visitScreen('Graph', 'graph-chart');
  await tapTestId('tab-today');
  await visitScreen('Today', 'today-chart');
  await tapTestId('face-2');
  await visitScreen('LogConfirmation', 'log-confirmation');
  await tapControl('today.addDetails');
  await tapControl('entryEditor.addMedicine');
  await tapControl('vocabulary.symptoms.speechDifficulty', 'checkbox');
  await tapTestId('editor-save');
  await visitScreen('EntryEditor', page.getByText(t('entryEditor.errors.nameMissing')));
  await tapControl('entryEditor.removeMedicine');
  await tapTestId('editor-save');
  await visitScreen('Warning', 'warning-screen');
  await tapControl('warning.dismiss');
  await visitScreen('Diary', 'diary-entry');

  await tapTestId('tab-today');
  await tapTestId('location-switcher');
  await tapTestId('add-location');
  await page.getByTestId('location-search').fill('Boston');
  await visitScreen('LocationSearch', 'location-result');
  await tapTestId('location-result');
  await visitScreen('Locations', 'toast');
  await page.getByTestId('location-row').last().getByRole('button').first().click();
  await visitDialog('RenameDialog');
  await goBack();
  await tapTestId('location-switcher');
  await visitDialog('LocationSwitcher');
}
