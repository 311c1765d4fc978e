// Hermes has no `crypto`, which `uuid` needs.
import 'react-native-get-random-values';
import { name, serverUrl } from './app.json';
import { createNativeAdapters } from './src/adapters';
import { registerApp } from './src/app/register-app';

registerApp(name, createNativeAdapters(serverUrl));
