/** A server process whose pushes never complete. It reports its URL, and then each push, to its parent. */
import { createLogger } from '../../apps/server/src/logger';
import { startDevServer } from '../../dev/server/start-dev-server';

const sender = { sendPush: ({ accountId }) => new Promise(() => process.send({ accountId })) };
const { url } = await startDevServer({
  environment: { DATABASE_URL: process.argv[2], PORT: '0' },
  logger: createLogger('silent', process.stderr),
  isScheduleEnabled: false,
  createOverrides: () => ({ pushSenders: { ios: sender, android: sender } }),
});
process.on('disconnect', () => process.exit());
process.send({ url });
