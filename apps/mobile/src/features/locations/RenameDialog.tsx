import { MAX_LOCATION_NAME_CODE_POINTS, type Location } from '@pressure-log/core/locations';
import { countCodePoints, removeUnstorableCharacters } from '@pressure-log/core/schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { Button, Dialog, TextField } from '../../ui';

export function RenameDialog({ location, onClose }: { location: Location; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { diary } = useServices();
  const [text, setText] = useState(location.name);
  const [error, setError] = useState<string>();

  function saveName(): void {
    const name = removeUnstorableCharacters(text).trim();
    const limit = MAX_LOCATION_NAME_CODE_POINTS;
    if (name === '') setError(t('locations.nameRequired'));
    else if (countCodePoints(name) > limit) setError(t('locations.nameTooLong', { limit }));
    else diary.updateLocation(location.id, { name }).then(onClose, () => setError(t('common.saveFailed')));
  }

  return (
    <Dialog title={t('locations.renameTitle')} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        label={t('locations.name')}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <Button label={t('common.save')} onPress={saveName} />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
