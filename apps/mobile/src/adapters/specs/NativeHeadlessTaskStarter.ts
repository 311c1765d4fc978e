import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the headless task that AppRegistry has under `taskKey`, with the data `{ taskId }`. */
  startTask(taskKey: string, taskId: string): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('HeadlessTaskStarter');
