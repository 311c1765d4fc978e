import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { openStores } from '../../apps/mobile/src/adapters/stores';
import { AdjustableClock } from '../adjustable-clock';
import { requestDevRoute } from './dev-api';

const REPLACEMENT_COUNT_KEY = 'dev-pressure-replacement-count';

const clock = new AdjustableClock();

async function syncClock(): Promise<void> {
  const { now } = await requestDevRoute<{ now: string }>('GET', '/dev/clock');
  clock.setTime(Date.parse(now));
}

/** `PUT /dev/pressure` rewrites past pressure, which the app otherwise keeps without expiry. */
async function discardReplacedPressure(): Promise<void> {
  const { replacementCount } = await requestDevRoute<{ replacementCount: number }>('GET', '/dev/pressure');
  if (replacementCount === Number(localStorage.getItem(REPLACEMENT_COUNT_KEY))) return;
  await (await openStores()).cache.clear();
  localStorage.setItem(REPLACEMENT_COUNT_KEY, String(replacementCount));
}

await Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  syncClock().catch(console.warn),
  discardReplacedPressure().catch(console.warn),
]);
// Skia reads CanvasKit when it is imported, so no static import may reach it.
const { renderPage } = await import('./render-page');
renderPage(clock);
