import { MINUTE_MS } from '@pressure-log/core/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectLanguage } from '../i18n/create-i18n';
import { createFormatter } from '../i18n/formatter';
import { FormatterContext } from '../i18n/use-formatter';
import { useServices } from '../services/context';
import { subscribeToForeground } from '../services/foreground';
import { useNow, useSettings } from '../services/hooks';
import { readDeviceState } from '../services/services';

/** Keeps time, locale, connectivity and focus current for its children. */
export function DeviceProvider({ children }: { children: ReactNode }): ReactNode {
  const { adapters, deviceState } = useServices();
  const { i18n } = useTranslation();
  const { unit } = useSettings();
  const now = useNow();
  const locale = useStore(
    deviceState,
    useShallow(({ languageTags, regionCode, uses24HourClock, firstDayOfWeek }) => ({
      language: selectLanguage(languageTags),
      regionCode,
      uses24HourClock,
      firstDayOfWeek,
    })),
  );

  useLayoutEffect(() => {
    onlineManager.setEventListener((setOnline) => adapters.network.subscribe(setOnline));
    focusManager.setEventListener((notifyFocus) => subscribeToForeground(() => notifyFocus()));
  }, [adapters]);

  // A layout effect subscribes before the effects of the children, whose foreground listeners read the new state.
  useLayoutEffect(
    () => subscribeToForeground(() => deviceState.setState(readDeviceState(adapters))),
    [adapters, deviceState],
  );

  useEffect(() => {
    const timeout = setTimeout(
      () => deviceState.setState(readDeviceState(adapters)),
      MINUTE_MS - (now % MINUTE_MS) + 10,
    );
    return () => clearTimeout(timeout);
  }, [adapters, deviceState, now]);

  useEffect(() => {
    if (i18n.language !== locale.language) void i18n.changeLanguage(locale.language);
  }, [i18n, locale.language]);

  const formatter = useMemo(() => createFormatter({ ...locale, unit }), [locale, unit]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
