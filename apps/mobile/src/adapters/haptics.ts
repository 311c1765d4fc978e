import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../interfaces/haptics';

export function createHaptics(): Haptics {
  return { playConfirmation: () => trigger('impactLight') };
}
