import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the JSON array of each WatchTap that was received and has not been confirmed. */
  listTaps(): Promise<string>;
  /** Removes the taps from the inbox, and tells the watch to remove them from its queue. */
  confirmTaps(tapIds: string[]): Promise<void>;
  readonly onTapReceived: CodegenTypes.EventEmitter<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('WatchInbox');
