import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores a PressureSnapshot, redraws the widgets and, on iOS, sends it to the watch. Null removes it. */
  publishSnapshot(snapshotJson: string | null): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SnapshotPublisher');
