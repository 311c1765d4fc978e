import type { LocationFields } from '@pressure-log/core/locations';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLocationName } from '../../../i18n/format-location-name';
import { useLocations } from '../../../services/hooks';
import { Button, Dialog, DialogList, ListRow, ListSection } from '../../../ui';
import { LocationSearchField, LocationSearchResults } from '../../locations';

export type ImportLocation = Pick<LocationFields, 'name' | 'cell' | 'timeZone'>;

function LocationDialog({
  onSelect,
  onClose,
}: {
  onSelect: (location: ImportLocation) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const locations = useLocations();
  const [text, setText] = useState('');
  return (
    <Dialog title={t('dataImport.location.title')} onClose={onClose}>
      <LocationSearchField value={text} onChangeText={setText} />
      {text.trim() === '' ? (
        <DialogList>
          {locations.map((location) => (
            <ListRow
              key={location.id}
              icon={MapPin}
              title={formatLocationName(t, location.name)}
              onPress={() => onSelect(location)}
            />
          ))}
        </DialogList>
      ) : (
        <LocationSearchResults text={text.trim()} onSelect={onSelect} />
      )}
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

/** The choice applies to the import only, and adds no saved location. */
export function LocationSection({
  location,
  onChange,
}: {
  location: ImportLocation | null;
  onChange: (location: ImportLocation) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function selectLocation(selectedLocation: ImportLocation): void {
    onChange(selectedLocation);
    setIsDialogOpen(false);
  }

  return (
    <>
      <ListSection
        title={t('dataImport.location.title')}
        footer={t(location ? 'dataImport.location.hint' : 'dataImport.location.missingHint')}
      >
        <ListRow
          testID="import-location"
          icon={MapPin}
          title={location ? formatLocationName(t, location.name) : t('dataImport.location.choose')}
          subtitle={location?.timeZone.replaceAll('_', ' ')}
          onPress={() => setIsDialogOpen(true)}
        />
      </ListSection>
      {isDialogOpen && <LocationDialog onSelect={selectLocation} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
