/** Reports a missing requirement once, before it would fail every test file. */
import { StartupError } from '../apps/server/src/config';
import { createTemporaryDatabase, dropDatabase } from '../dev/server/database';
import { findChromiumPath } from '../dev/web-build';

try {
  await dropDatabase(await createTemporaryDatabase());
  await findChromiumPath();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
