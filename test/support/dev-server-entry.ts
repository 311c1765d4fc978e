/** The child process of `forkDevServer`. It reports its URL, and answers each message with its peak memory use. */
import { createLogger } from '../../apps/server/src/logger';
import { startDevServer } from '../../dev/server/start-dev-server';

const { url } = await startDevServer({
  environment: process.env,
  logger: createLogger('error', process.stderr),
  isScheduleEnabled: false,
});
let peakRssBytes = 0;
setInterval(() => (peakRssBytes = Math.max(peakRssBytes, process.memoryUsage.rss())), 20);
process.on('message', () => process.send?.(peakRssBytes));
process.on('disconnect', () => process.exit());
process.send?.(url);
