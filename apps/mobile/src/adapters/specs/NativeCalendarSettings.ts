import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The user's choice in the system settings, or else the region's default. 0 is Sunday. */
  getFirstDayOfWeek(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CalendarSettings');
