import { pushPayloadSchema } from '@pressure-log/core/alerts';
import { DAY_MS, MINUTE_MS } from '@pressure-log/core/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { startProAlertRuleUpdates } from './pro-alert-rule';
import { useNotificationPermission } from './use-notification-permission';

const REGISTRATION_RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Registers at each start and for each new account, because neither platform reliably reports a changed token. */
function useTokenRegistration(): void {
  const { adapters, http, session } = useServices();
  const accountId = useStore(session.state, (state) => state.accountId);
  const hasPermission = useNotificationPermission();
  useQuery({
    queryKey: ['deviceToken', accountId],
    async queryFn() {
      const body = await adapters.notifications.getDeviceToken();
      return session.runAuthenticated((accessToken) =>
        http.sendRequest({ method: 'PUT', path: '/device-token', body, accessToken }, async () => null),
      );
    },
    enabled: accountId !== null && hasPermission === true,
    staleTime: DAY_MS,
    gcTime: 0,
    retry: 2,
    refetchInterval: (query) => query.state.status === 'error' && REGISTRATION_RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

export function useAlertTasks(): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const services = useServices();
  const { notifications } = services.adapters;

  useTokenRegistration();
  useEffect(() => startProAlertRuleUpdates(services), [services]);
  useEffect(
    () => notifications.startDisplay({ audible: t('alerts.channels.audible'), silent: t('alerts.channels.silent') }),
    [notifications, t],
  );
  useEffect(
    () =>
      notifications.subscribeToTaps((payload) => {
        const locationId = pushPayloadSchema.safeParse(payload).data?.locationId;
        if (locationId === undefined) return;
        navigation.navigate('Tabs', { screen: 'Today', params: { locationId } }, { pop: true });
      }),
    [notifications, navigation],
  );
}
