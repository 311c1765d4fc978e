import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { TIER_LIMITS } from '@pressure-log/core/tiers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { useCurrentLocation, useIsPro, useLocations, useTier } from '../../services/hooks';
import { Button, EmptyState, Screen, Text, useToast } from '../../ui';
import { CurrentLocationSection, SavedLocationSection } from './LocationSections';

export function LocationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const locations = useLocations();
  const currentLocation = useCurrentLocation();
  const isPro = useIsPro();
  const { locationCount } = useTier();
  const limit = TIER_LIMITS.pro.locationCount;

  function addLocation(): void {
    if (locations.length < locationCount) navigation.navigate('LocationSearch', { target: 'saved' });
    else if (isPro) showToast({ message: t('locations.limitReached', { limit }) });
    else navigation.navigate('Paywall');
  }

  if (currentLocation === null) {
    const chooseLocation = (): void => navigation.navigate('LocationSearch', { target: 'current' });
    return (
      <Screen footer={<Button label={t('locations.choose')} onPress={chooseLocation} />}>
        <EmptyState icon={MapPin} title={t('today.states.noLocation.title')} message={t('locations.emptyMessage')} />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button testID="add-location" icon={Plus} label={t('locations.add')} onPress={addLocation} />}>
      <CurrentLocationSection location={currentLocation} />
      {locations.map(
        (location, index) =>
          location.id !== CURRENT_LOCATION_ID && (
            <SavedLocationSection
              key={location.id}
              title={index === 1 ? t('locations.saved') : undefined}
              location={location}
              isLocked={index >= locationCount}
            />
          ),
      )}
      <Text variant="footnote" color="secondaryText" align="center">
        {isPro ? t('locations.usage', { used: locations.length, limit }) : t('locations.proHint', { limit })}
      </Text>
    </Screen>
  );
}
