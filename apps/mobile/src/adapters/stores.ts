import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Stores } from '../interfaces/key-value-store';

export async function openStores(): Promise<Stores> {
  return {
    diary: createAsyncStorage('diary'),
    device: createAsyncStorage('device'),
    cache: createAsyncStorage('cache'),
  };
}
