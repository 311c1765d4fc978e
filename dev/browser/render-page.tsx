import type { Clock } from '@pressure-log/core/time';
import { createRoot } from 'react-dom/client';
import { App } from '../../apps/mobile/src/app/App';
import { registerCompanionTasks } from '../../apps/mobile/src/features/companions';
import { createBrowserAdapters } from './adapters';
import { DevPanel } from './panel/DevPanel';

export function renderPage(clock: Clock): void {
  const adapters = createBrowserAdapters(clock);
  registerCompanionTasks(adapters);
  createRoot(document.getElementById('root')!).render(<App adapters={adapters} />);

  // At phone size the panel is absent from the document, so it sends no request and matches no selector.
  const panelRoot = createRoot(document.getElementById('dev-panel')!);
  const wideWindow = matchMedia('(min-width: 820px)');
  const renderPanel = (): void => panelRoot.render(wideWindow.matches && <DevPanel adapters={adapters} />);
  wideWindow.addEventListener('change', renderPanel);
  renderPanel();
}
