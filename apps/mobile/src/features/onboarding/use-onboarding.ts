import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { IS_ONBOARDED } from '../../storage/preferences';
import { useReportWriteFailure } from '../../ui';
import { updateDeviceLocation } from '../locations';
import { ROUTE_AFTER_ONBOARDING, type RouteAfterOnboarding } from './route-after-onboarding';

/** How long each step may take before search is offered. A later answer still completes Onboarding. */
const STEP_TIMEOUT_MS = 6000;

interface Onboarding {
  isLocating: boolean;
  submitChoices: (choices: { hasConsent: boolean; nextRoute: RouteAfterOnboarding }) => void;
  skipDeviceLocation: () => void;
}

export function useOnboarding(): Onboarding {
  const services = useServices();
  const { adapters, diary, preferences, session } = services;
  const navigation = useRootNavigation();
  const reportWriteFailure = useReportWriteFailure();
  const [step, setStep] = useState<'permission' | 'position' | null>(null);

  const skipDeviceLocation = useCallback(() => {
    setStep(null);
    if (preferences.getValue(IS_ONBOARDED)) return;
    // Search needs the server, and logging must not wait for it.
    if (onlineManager.isOnline()) navigation.navigate('LocationSearch', { target: 'current' });
    else reportWriteFailure(preferences.setValue(IS_ONBOARDED, true));
  }, [navigation, preferences, reportWriteFailure]);

  useEffect(() => {
    if (step === null) return;
    const timeout = setTimeout(skipDeviceLocation, STEP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [step, skipDeviceLocation]);

  async function locateDevice(): Promise<void> {
    if (await adapters.geolocation.requestPermission().catch(() => false)) {
      setStep((currentStep) => currentStep && 'position');
      await updateDeviceLocation(services);
    }
    if (diary.findCurrentCell() === null) skipDeviceLocation();
    else await preferences.setValue(IS_ONBOARDED, true);
  }

  return {
    isLocating: step !== null,
    skipDeviceLocation,
    submitChoices({ hasConsent, nextRoute }) {
      setStep('permission');
      // Creates the account while the location is being found. After a failure, the first sync creates it.
      session.runAuthenticated(async () => {}).catch(() => {});
      reportWriteFailure(
        Promise.all([session.setConsent(hasConsent), preferences.setValue(ROUTE_AFTER_ONBOARDING, nextRoute)])
          .then(locateDevice)
          .finally(() => setStep(null)),
      );
    },
  };
}
