import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  printImage(pngBase64: string, jobName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Printer');
