import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with null if there is no sensor, access is denied or no sample arrives within `timeoutMs`. */
  readHectopascals(timeoutMs: number): Promise<number | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Barometer');
