import { useEffect } from 'react';
import { z } from 'zod';
import { useRootNavigation } from '../../navigation/routes';
import { useStoredValue } from '../../services/hooks';
import type { StoredValue } from '../../storage/value-store';

const routeSchema = z.enum(['Import', 'Account']).nullable();
export type RouteAfterOnboarding = z.infer<typeof routeSchema>;

/** These routes exist only once Onboarding is complete, so the choice is stored until then. */
export const ROUTE_AFTER_ONBOARDING: StoredValue<RouteAfterOnboarding> = {
  store: 'preferences',
  key: 'routeAfterOnboarding',
  schema: routeSchema,
  defaultValue: null,
};

/** Opens, once, the screen that the user asked for in Onboarding. */
export function useRouteAfterOnboarding(): void {
  const navigation = useRootNavigation();
  const [route, setRoute] = useStoredValue(ROUTE_AFTER_ONBOARDING);
  useEffect(() => {
    if (route === null) return;
    const openRoute = (): void => navigation.navigate(route);
    setRoute(null).then(openRoute, openRoute);
  }, [navigation, route, setRoute]);
}
