import { zodResolver } from '@hookform/resolvers/zod';
import {
  createEntryDraft,
  createEntryDraftSchema,
  getMaxNoteCodePoints,
  type EntryDraft,
  type ValidEntryDraft,
} from '@pressure-log/core/entries';
import { getWarningLevel } from '@pressure-log/core/warning-signs';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useServices } from '../../services/context';
import { useStoredValue } from '../../services/hooks';
import { ARE_TAGS_ON } from '../../storage/preferences';
import { Button, FieldError, Screen, useReportWriteFailure } from '../../ui';
import { recordBarometerReading } from '../barometer';
import { useDeleteEntry } from '../diary';
import { FaceCard, NoteCard, TagsCard } from './DetailCards';
import { MedicationCard } from './MedicationCard';
import { PressureCard } from './PressureCard';
import { saveEntry, type EditorTarget } from './save-entry';
import { CommonSymptomsCard, WarningNotice, WarningSymptomsCard } from './SymptomCards';
import { TimeAndLocationCard } from './TimeAndLocationCard';
import { useEditorExit } from './use-editor-exit';

const VALIDATED_FIELD_NAMES = ['face', 'date', 'time', 'doses', 'note'] as const;

export function EntryForm({ entryId, original }: EditorTarget): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const deleteEntry = useDeleteEntry();
  const reportWriteFailure = useReportWriteFailure();
  const [areTagsOn] = useStoredValue(ARE_TAGS_ON);
  const [insertId] = useState(() => createUuid());
  const [schema] = useState(() => createEntryDraftSchema(original, services.adapters.clock));
  const form = useForm<EntryDraft, unknown, ValidEntryDraft>({
    defaultValues: { ...createEntryDraft(original), face: entryId === undefined ? null : original.face },
    resolver: zodResolver(schema),
    mode: 'onChange',
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const { isExiting, exitToDiary } = useEditorExit({ isDirty });

  const submitForm = form.handleSubmit(async (draft) => {
    try {
      const savedEntryId = await saveEntry(services, { entryId, original, insertId }, draft);
      if (entryId === undefined) void recordBarometerReading(services, savedEntryId);
      services.adapters.haptics.playConfirmation();
      exitToDiary({ savedEntryId, hasWarningSign: getWarningLevel(draft.symptoms) === 'emergency' });
    } catch {
      form.setError('root', { message: t('entryEditor.saveFailed') });
    }
  });

  // The invalid field may be scrolled out of view, so the footer names it.
  const invalidFields = VALIDATED_FIELD_NAMES.filter((name) => isSubmitted && errors[name] !== undefined)
    .map((name) => t(`entryEditor.fields.${name}`))
    .join(t('common.listSeparator'));
  const footer = (
    <>
      <WarningNotice />
      <FieldError
        message={invalidFields === '' ? errors.root?.message : t('entryEditor.checkFields', { invalidFields })}
      />
      <Button
        testID="editor-save"
        label={t('common.save')}
        isBusy={isSubmitting || isExiting}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
        {/* A new entry is usually for a past time, so that question comes first. */}
        {entryId === undefined && <TimeAndLocationCard original={original} />}
        <FaceCard />
        <CommonSymptomsCard />
        <MedicationCard />
        <WarningSymptomsCard />
        {(areTagsOn || original.tags.length > 0 || original.impact !== null) && <TagsCard />}
        <NoteCard maxLength={getMaxNoteCodePoints(original.source)} />
        {entryId !== undefined && <TimeAndLocationCard original={original} />}
        <PressureCard entryId={entryId} original={original} />
        {entryId !== undefined && (
          <Button
            variant="destructive"
            icon={Trash}
            label={t('entryEditor.delete')}
            onPress={() => reportWriteFailure(deleteEntry(entryId).then(() => exitToDiary({})))}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
