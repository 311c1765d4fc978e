import { createEntryFields, type EntryFields, type Face } from '@pressure-log/core/entries';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/context';
import type { Services } from '../../services/services';
import { getEntryFields } from '../../storage/diary';
import { Button, EmptyState, Screen } from '../../ui';
import { EntryForm } from './EntryForm';

/** Completes the fields of a new entry. The form shows no face as chosen, and requires one. */
const PLACEHOLDER_FACE: Face = 3;

/** Returns null if `entryId` names a deleted entry. */
function readOriginalFields(
  { diary, deviceState, adapters }: Services,
  entryId: string | undefined,
): EntryFields | null {
  if (entryId !== undefined) {
    const entry = diary.findEntry(entryId);
    return entry === undefined ? null : getEntryFields(entry);
  }
  const now = adapters.clock.getTime();
  const cell = diary.findCurrentCell();
  const { timeZone } = deviceState.getState();
  return createEntryFields({ face: PLACEHOLDER_FACE, cell, loggedFor: now, createdAt: now, timeZone });
}

export function EntryEditorScreen({ route: { params }, navigation }: ScreenProps<'EntryEditor'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { entryId } = params;
  const original = useMemo(() => readOriginalFields(services, entryId), [services, entryId]);
  if (original === null) {
    return (
      <Screen footer={<Button label={t('common.close')} onPress={() => navigation.goBack()} />}>
        <EmptyState icon={BookOpen} title={t('entryEditor.notFound')} />
      </Screen>
    );
  }
  return <EntryForm key={entryId} entryId={entryId} original={original} />;
}
