import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { useConfirmation } from '../../ui';

interface ExitRequest {
  savedEntryId?: string;
  /** Opens the Warning Screen for the saved entry, above the Diary. */
  hasWarningSign?: boolean;
}

/** Asks before unsaved changes are discarded. `exitToDiary` leaves without asking. */
export function useEditorExit({ isDirty }: { isDirty: boolean }): {
  isExiting: boolean;
  exitToDiary: (request: ExitRequest) => void;
} {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const requestConfirmation = useConfirmation();
  const [exitRequest, setExitRequest] = useState<ExitRequest | null>(null);

  usePreventRemove(isDirty && exitRequest === null, ({ data }) => {
    void requestConfirmation({
      title: t('entryEditor.discard.title'),
      message: t('entryEditor.discard.message'),
      confirmLabel: t('entryEditor.discard.confirm'),
      cancelLabel: t('entryEditor.discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  // An effect, because the guard above is released only by the render that follows the request.
  useEffect(() => {
    if (exitRequest === null) return;
    const { savedEntryId, hasWarningSign } = exitRequest;
    navigation.popTo('Tabs', { screen: 'Diary', params: { savedEntryId } });
    if (hasWarningSign && savedEntryId !== undefined) navigation.navigate('Warning', { entryId: savedEntryId });
  }, [exitRequest, navigation]);

  return { isExiting: exitRequest !== null, exitToDiary: setExitRequest };
}
