import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { AdjustableClock } from '../adjustable-clock';
import { requestDevRoute } from './dev-api';

const clock = new AdjustableClock();
await Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  requestDevRoute<{ now: string }>('GET', '/dev/clock').then(
    ({ now }) => clock.setTime(Date.parse(now)),
    () => console.warn('GET /dev/clock failed; the app uses real time'),
  ),
]);
// Skia reads CanvasKit when it is imported, so no static import may reach it.
const { renderPage } = await import('./render-page');
renderPage(clock);
