import { StartupError } from './config';

/** Runs `start`, and stops what it started on SIGINT or SIGTERM. */
export async function runProcess(start: () => Promise<{ close: () => Promise<void> }>): Promise<void> {
  try {
    const { close } = await start();
    let closing: Promise<never> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => {
        closing ??= close().then(() => process.exit(0));
      });
    }
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
