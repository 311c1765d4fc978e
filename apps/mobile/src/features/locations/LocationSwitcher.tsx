import { CURRENT_LOCATION_ID, type Location } from '@pressure-log/core/locations';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../navigation/routes';
import { useLocations, useTier } from '../../services/hooks';
import { Button, Dialog, DialogList, Icon, RadioRow, spacing, Text, Touchable } from '../../ui';

function useAvailableLocations(): readonly Location[] {
  return useLocations().slice(0, useTier().locationCount);
}

/** Falls back to the current location if `locationId` was deleted or is beyond the limit of the tier. */
export function useSelectedLocation(locationId: string | undefined): Location | null {
  const locations = useAvailableLocations();
  return locations.find(({ id }) => id === locationId) ?? locations[0] ?? null;
}

interface LocationSwitcherProps {
  testID: string;
  location: Location;
  onSelect: (locationId: string) => void;
}

/** With a single location there is nothing to switch to, so it opens Locations. */
export function LocationSwitcher({ testID, location, onSelect }: LocationSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const locations = useAvailableLocations();
  const [isOpen, setIsOpen] = useState(false);
  const name = formatLocationName(t, location.name);

  function openLocations(): void {
    setIsOpen(false);
    navigation.navigate('Locations');
  }

  function selectLocation(locationId: string): void {
    setIsOpen(false);
    onSelect(locationId);
  }

  return (
    <>
      <Touchable
        testID={testID}
        aria-label={t('locations.switcherLabel', { name })}
        onPress={locations.length > 1 ? () => setIsOpen(true) : openLocations}
        style={styles.button}
      >
        <Icon icon={location.followsDevice ? Navigation : MapPin} color="accent" size={17} />
        <Text variant="headline" color="accent" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon icon={ChevronDown} color="accent" size={18} />
      </Touchable>
      {isOpen && (
        <Dialog title={t('locations.switcherTitle')} onClose={() => setIsOpen(false)}>
          <DialogList role="radiogroup">
            {locations.map((option) => (
              <RadioRow
                key={option.id}
                icon={option.followsDevice ? Navigation : MapPin}
                title={formatLocationName(t, option.name)}
                subtitle={option.id === CURRENT_LOCATION_ID && option.name ? t('common.currentLocation') : undefined}
                isSelected={option.id === location.id}
                onSelect={() => selectLocation(option.id)}
              />
            ))}
          </DialogList>
          <Button variant="secondary" label={t('locations.manage')} onPress={openLocations} />
          <Button variant="plain" label={t('common.close')} onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  name: { flexShrink: 1 },
});
