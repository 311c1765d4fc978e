import axe from 'axe-core';
import { it } from 'vitest';
import { expect, setUpApp } from '../support/browser';
import { visitEveryScreen } from '../support/screen-tour';

const app = setUpApp();

const TOUR_TIMEOUT_MS = 300_000;
const MAX_TAB_PRESS_COUNT = 30;
const BACKGROUND_COLORS = { light: 'rgb(241, 243, 241)', dark: 'rgb(11, 15, 14)' };
const PRESSURE_CHART_SUMMARY = /^Pressure chart: .+ Lowest [\d.]+ inHg, highest [\d.]+ inHg\./;
const CHART_SUMMARIES = {
  Today: PRESSURE_CHART_SUMMARY,
  Graph: PRESSURE_CHART_SUMMARY,
  Report: /^Bar chart\. Unwell on \d+% of drop days and \d+% of other days\./,
  DoctorSummary: /Jan 12, Unwell, Headache/,
  MonthlyReview: /Jan 12.*Very bad/,
};

async function preparePage(page) {
  await page.evaluate(axe.source);
  // Chromium drops the change event of a MediaQueryList whose `matches` is read before the next frame.
  await page.evaluate(() => {
    const { get } = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches');
    Object.defineProperty(MediaQueryList.prototype, 'matches', {
      get() {
        return get.call(matchMedia(this.media));
      },
    });
  });
}

function listSeriousFindings(page) {
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'], selectors: false });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

async function activateWithKeyboard(control) {
  const page = control.page();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return page.keyboard.press('Enter');
    await page.keyboard.press('Tab');
  }
  throw new Error(`${control} was not focused within ${MAX_TAB_PRESS_COUNT} Tab presses`);
}

it(
  'passes axe on every screen, light and dark, speaks each chart and shows only the chosen unit',
  async () => {
    const findings = [];
    const colorSchemes = ['light', 'dark'];

    async function inspectScreen(page, screenName) {
      if (screenName === 'Onboarding') await preparePage(page);
      // Reversing starts each screen in the scheme that is already rendered.
      for (const colorScheme of colorSchemes.reverse()) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('#root > div')).toHaveCSS('background-color', BACKGROUND_COLORS[colorScheme]);
        findings.push(
          ...(await listSeriousFindings(page)).map((finding) => `${screenName}, ${colorScheme}, ${finding}`),
        );
      }
      if (screenName in CHART_SUMMARIES) {
        await expect(page.getByRole('img', { name: CHART_SUMMARIES[screenName] }).first()).toBeAttached();
      }
      expect(await page.locator('body').innerHTML(), screenName).not.toMatch(/\d\s?hPa/);
    }

    await visitEveryScreen(app, inspectScreen, { unit: 'inHg' });
    expect(findings).toEqual([]);
  },
  TOUR_TIMEOUT_MS,
);

it('onboards, logs and undoes by role, name and keyboard alone', async () => {
  const page = await app.openPhone({ hasTouch: false });
  await activateWithKeyboard(page.getByRole('button', { name: 'Continue' }));
  const faces = page.getByRole('group', { name: 'How do you feel?' });
  await expect(faces.getByRole('button')).toHaveCount(5);
  await activateWithKeyboard(faces.getByRole('button', { name: 'Very bad' }));
  await expect(page.getByRole('heading', { name: 'Logged' })).toBeVisible();
  await activateWithKeyboard(page.getByRole('button', { name: 'Undo' }));
  await expect(page.getByRole('heading', { name: 'How do you feel?' })).toBeVisible();
  await activateWithKeyboard(faces.getByRole('button', { name: 'Okay' }));
  await expect(page.getByRole('heading', { name: 'Logged' })).toBeVisible();
  await activateWithKeyboard(page.getByRole('tab', { name: 'Diary' }));
  await expect(page.getByTestId('diary-entry')).toHaveAccessibleName(/Okay/);
});
