import { MAX_BACKDATE_DAYS, MAX_MEDICINE_NAME_CODE_POINTS, type EntryDraftError } from '@pressure-log/core/entries';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Returns the translated message of a validation error. */
export function useDraftError(error: FieldError | undefined): string | undefined {
  const { t } = useTranslation();
  const limits = { dayCount: MAX_BACKDATE_DAYS, maxLength: MAX_MEDICINE_NAME_CODE_POINTS };
  return error && t(`entryEditor.errors.${error.message as EntryDraftError}`, limits);
}
