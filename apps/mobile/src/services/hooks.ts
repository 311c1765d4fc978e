import { findCurrentLocation, type Location } from '@pressure-log/core/locations';
import type { Settings } from '@pressure-log/core/settings';
import { getTierLimits, isCachedEntitlementActive, type TierLimits } from '@pressure-log/core/tiers';
import type { LocalDate } from '@pressure-log/core/time';
import { useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { DiaryEntry } from '../storage/diary';
import type { StoredValue } from '../storage/value-store';
import { useServices } from './context';
import { getToday } from './services';

/**
 * Returns all entries, newest first, whatever the tier. A screen that is mounted but not focused is updated when it
 * regains focus, so that a write renders only what the user sees.
 */
export function useEntries(): readonly DiaryEntry[] {
  const { state } = useServices().diary;
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notifyChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', notifyChange);
      const unsubscribeFromDiary = state.subscribe(() => {
        if (navigation.isFocused()) notifyChange();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromDiary();
      };
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => state.getState().entries);
}

export function useLocations(): readonly Location[] {
  return useStore(useServices().diary.state, (state) => state.locations);
}

export function useCurrentLocation(): Location | null {
  return findCurrentLocation(useLocations());
}

export function useSettings(): Settings {
  return useStore(useServices().diary.state, (state) => state.settings);
}

/** Returns the value and its setter, which rejects if the write fails. */
export function useStoredValue<T>(definition: StoredValue<T>): [T, (value: T) => Promise<void>] {
  const store = useServices()[definition.store];
  const value = useStore(store.state, () => store.getValue(definition));
  return [value, useCallback((nextValue) => store.setValue(definition, nextValue), [store, definition])];
}

/** Returns an instant that advances once a minute, for rendering. Event handlers read the clock instead. */
export function useNow(): number {
  return useStore(useServices().deviceState, (state) => state.now);
}

export function useTimeZone(): string {
  return useStore(useServices().deviceState, (state) => state.timeZone);
}

export function useToday(): LocalDate {
  return useStore(useServices().deviceState, getToday);
}

const subscribeToConnectivity = onlineManager.subscribe.bind(onlineManager);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}

export function useIsPro(): boolean {
  const { session, deviceState } = useServices();
  const entitlement = useStore(session.state, (state) => state.entitlement);
  return useStore(deviceState, (state) => isCachedEntitlementActive(entitlement, state.now));
}

export function useTier(): TierLimits {
  return getTierLimits({ isPro: useIsPro() });
}
