import { pino, type DestinationStream, type Logger, type LevelWithSilent } from 'pino';

export type { Logger };

export function createLogger(level: LevelWithSilent, destination: DestinationStream): Logger {
  return pino({ level }, destination);
}
