import type { Language } from '../settings';
import { en } from './en';
import { ja } from './ja';

/** The user-facing names of entry values, shared by screens, exports and imports. */
export const VOCABULARY: Record<Language, typeof en> = { en, ja };
