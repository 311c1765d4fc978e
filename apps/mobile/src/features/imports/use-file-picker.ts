import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../interfaces/file-picker';
import { useServices } from '../../services/context';
import { useToast } from '../../ui';

/** Returns the function that opens the picker. `onPick` is not called if the user dismisses it. */
export function useFilePicker(onPick: (file: PickedFile) => void): () => void {
  const { t } = useTranslation();
  const { filePicker } = useServices().adapters;
  const showToast = useToast();
  const { mutate } = useMutation({
    mutationFn: () => filePicker.pickFile(),
    onSuccess: (file) => file && onPick(file),
    onError: () => showToast({ message: t('dataImport.fileErrors.unreadable') }),
  });
  return () => mutate();
}
