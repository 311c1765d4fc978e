import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { useConfirmation } from '../../ui';

interface ExitRequest {
  /** The entry for which the Warning Screen opens, above the Diary. */
  warningEntryId?: string;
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
    navigation.popTo('Tabs', { screen: 'Diary' });
    if (exitRequest.warningEntryId !== undefined)
      navigation.navigate('Warning', { entryId: exitRequest.warningEntryId });
  }, [exitRequest, navigation]);

  return { isExiting: exitRequest !== null, exitToDiary: setExitRequest };
}
