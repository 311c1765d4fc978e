import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');

/** Returns the standard output. Throws if the command fails. */
export function runReactNativeCommand(commandArguments: string[]): string {
  const cliPath = join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], { cwd: MOBILE_DIRECTORY, encoding: 'utf8' });
}
