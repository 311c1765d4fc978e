import type { LocationMatch } from '@pressure-log/core/geocoding';
import { isSameCell } from '@pressure-log/core/pressure';
import { useMutation } from '@tanstack/react-query';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { useLocations, useStoredValue } from '../../services/hooks';
import { IS_ONBOARDED } from '../../storage/preferences';
import { Button, Screen, Text, useReportWriteFailure, useToast } from '../../ui';
import { FollowDeviceError, useFollowDevice } from './FollowDevice';
import { LocationSearchField } from './LocationSearchField';
import { addSavedLocation, saveCurrentLocation } from './location-actions';
import { SearchResults } from './SearchResults';

/** It is also the last step of Onboarding if the position of the device is unknown. */
export function LocationSearchScreen({ navigation, route }: ScreenProps<'LocationSearch'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const reportWriteFailure = useReportWriteFailure();
  const showToast = useToast();
  const locations = useLocations();
  const followDevice = useFollowDevice();
  const [isOnboarded, setIsOnboarded] = useStoredValue(IS_ONBOARDED);
  const [text, setText] = useState('');
  const isForCurrentLocation = route.params.target === 'current';

  function closeScreen(): void {
    if (isOnboarded) navigation.goBack();
    else reportWriteFailure(setIsOnboarded(true));
  }

  const saveMatch = useMutation({
    async mutationFn(match: LocationMatch) {
      if (isForCurrentLocation) return saveCurrentLocation(services, { ...match, followsDevice: false });
      const isDuplicate = locations.some(
        ({ name, cell, followsDevice }) => !followsDevice && name === match.name && isSameCell(cell, match.cell),
      );
      if (!isDuplicate) await addSavedLocation(services, match);
      // This also replaces the Undo of a deleted location, which could now exceed the limit.
      showToast({ message: t(isDuplicate ? 'locations.duplicate' : 'locations.added', { name: match.name }) });
    },
    onError: () => showToast({ message: t('common.saveFailed') }),
  });

  function selectMatch(match: LocationMatch): void {
    if (!saveMatch.isPending && !saveMatch.isSuccess) saveMatch.mutate(match, { onSuccess: closeScreen });
  }

  function selectDeviceLocation(): void {
    followDevice.mutate(undefined, { onSuccess: (result) => result === 'following' && closeScreen() });
  }

  return (
    <Screen
      footer={
        !isOnboarded && (
          <Button testID="location-skip" variant="plain" label={t('locations.search.skip')} onPress={closeScreen} />
        )
      }
    >
      <LocationSearchField
        testID="location-search"
        autoFocus
        autoCapitalize="words"
        clearButtonMode="while-editing"
        value={text}
        onChangeText={setText}
      />
      {text.trim() !== '' ? (
        <SearchResults text={text.trim()} onSelect={selectMatch} />
      ) : (
        <>
          <Text variant="footnote" color="secondaryText">
            {t('locations.search.hint')}
          </Text>
          {isForCurrentLocation && (
            <Button
              variant="secondary"
              icon={Navigation}
              label={t('locations.device.use')}
              isBusy={followDevice.isPending}
              onPress={selectDeviceLocation}
            />
          )}
          <FollowDeviceError mutation={followDevice} />
        </>
      )}
    </Screen>
  );
}
