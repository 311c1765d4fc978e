import { StartupError } from './config';

/** Below the 30 seconds after which orchestrators commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function exitWithMessage(message: string): never {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

/** Runs `start`, and stops what it started on SIGINT or SIGTERM. */
export async function runProcess(start: () => Promise<{ close: () => Promise<void> }>): Promise<void> {
  try {
    const { close } = await start();
    let closing: Promise<never> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => {
        setTimeout(exitWithMessage, SHUTDOWN_TIMEOUT_MS, `Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms.`);
        closing ??= close().then(() => process.exit(0));
      });
    }
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    exitWithMessage(error.message);
  }
}
