/** Writes the README's screenshots: the web build for a free user, with the sample diary and the fake weather. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect as playwrightExpect, type Page } from '@playwright/test';
import { COUNT_WINDOW_DAYS } from '@pressure-log/core/counts';
import { HOURS_PER_DAY, toEpochHour } from '@pressure-log/core/time';
import { runWithServer } from '../bench/temporary-server';
import { createSampleDiary } from '../dev/sample-diary';
import { FakeWeatherSource } from '../dev/server/fake-weather-source';
import type { DevServer } from '../dev/server/start-dev-server';
import { buildWebApp, launchChromium, serveWebApp } from '../dev/web-build';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../docs/images');
const CELL = { lat: 40.75, lon: -74 };
const TIME_ZONE = 'America/New_York';
/** The fake weather of CELL has a daytime drop on the next day. */
const NOW = Date.parse('2027-05-03T09:41-04:00');
const TIMEOUT_MS = 60_000;
const FRAME_COMPARISON_INTERVAL_MS = 1000;

const expect = playwrightExpect.configure({ timeout: TIMEOUT_MS });

/** Retries until the account that Onboarding creates exists and has given consent. */
async function storeSampleDiary({ app, clock }: DevServer): Promise<void> {
  const { series } = await new FakeWeatherSource(clock).readCell(CELL, {
    startHour: toEpochHour(NOW) - (COUNT_WINDOW_DAYS + 2) * HOURS_PER_DAY,
    endHour: toEpochHour(NOW),
  });
  const entries = createSampleDiary({ cell: CELL, timeZone: TIME_ZONE, series, now: NOW, dayCount: COUNT_WINDOW_DAYS });
  const body = entries.map(({ loggedFor, timeZone, face, symptoms, doses, impact }) => ({
    ...CELL,
    loggedFor,
    timeZone,
    face,
    symptoms,
    doses,
    impact,
  }));
  await expect(async () => {
    const [account] = (await app.inject('/dev/accounts')).json<{ id: string }[]>();
    const response = await app.inject({ method: 'POST', url: `/dev/accounts/${account?.id}/entries`, body });
    expect(response.statusCode, response.body).toBe(200);
  }).toPass({ timeout: TIMEOUT_MS });
}

/** A canvas does not signal that it has drawn, so this waits for two equal frames. */
async function saveScreenshot(page: Page, name: string): Promise<void> {
  const path = join(OUTPUT_DIRECTORY, `${name}.png`);
  await expect(async () => {
    const previousImage = await page.screenshot();
    await page.waitForTimeout(FRAME_COMPARISON_INTERVAL_MS);
    expect(previousImage.equals(await page.screenshot({ path })), `${name} is still changing`).toBe(true);
  }).toPass({ timeout: TIMEOUT_MS });
  console.log(path);
}

async function captureScreens(page: Page, server: DevServer): Promise<void> {
  await page.getByTestId('onboarding-consent').tap();
  await page.getByTestId('onboarding-continue').tap();
  await expect(page.getByTestId('location-switcher')).toHaveText('New York City');
  await storeSampleDiary(server);
  server.clock.setTime(NOW);
  await page.reload();

  await expect(page.getByTestId('outlook')).toContainText(/^Pressure falls .* tomorrow/);
  await expect(page.getByTestId('yesterday-card')).toBeHidden();
  await expect(page.getByTestId('today-chart').locator('canvas')).toBeVisible();
  await saveScreenshot(page, 'today');
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, 'today-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await page.getByTestId('tab-report').tap();
  await expect(page.getByTestId('counts-card')).toContainText('higher on drop days');
  await saveScreenshot(page, 'report');

  await page.getByRole('button', { name: 'Doctor summary' }).tap();
  await expect(page.getByText('Last 30 days: unwell on')).toBeVisible();
  await saveScreenshot(page, 'doctor-summary');
}

await runWithServer(async (server) => {
  const browser = await launchChromium();
  const webAppDirectory = await mkdtemp(join(tmpdir(), 'pressure-log-web-'));
  const webServer = await serveWebApp(webAppDirectory, server.url);
  try {
    await buildWebApp(webAppDirectory);
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      hasTouch: true,
      locale: 'en-US',
      reducedMotion: 'reduce',
      timezoneId: TIME_ZONE,
      geolocation: { latitude: CELL.lat, longitude: CELL.lon },
      permissions: ['geolocation'],
    });
    server.clock.setTime(NOW);
    await page.goto(webServer.url);
    await captureScreens(page, server);
  } finally {
    await browser.close();
    await webServer.close();
    await rm(webAppDirectory, { recursive: true });
  }
});
