import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { registerCompanionTasks } from '../features/companions';
import type { Adapters } from '../interfaces/adapters';
import { App } from './App';

/** Registers the screens and the background work on a phone. A background launch renders no component. */
export function registerApp(moduleName: string, adapters: Adapters): void {
  const Root = (): ReactNode => <App adapters={adapters} />;
  AppRegistry.registerComponent(moduleName, () => Root);
  registerCompanionTasks(adapters);
}
