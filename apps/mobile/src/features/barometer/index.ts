export { BarometerSettingsRow } from './BarometerSettingsRow';
export { useBarometerCleanup, useBarometerReading } from './hooks';
export {
  findBarometerReading,
  listBarometerReadings,
  mergeBarometerReadings,
  recordBarometerReading,
} from './reading-store';
