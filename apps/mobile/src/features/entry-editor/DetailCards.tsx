import { IMPACT_LEVELS, TAGS, type EntryDraft } from '@pressure-log/core/entries';
import { countCodePoints } from '@pressure-log/core/schema';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, FacePicker, FieldError, spacing, Text, TextField, WrapRow } from '../../ui';
import { useDraftError } from './use-draft-error';

export function FaceCard(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<EntryDraft, 'face'>({ name: 'face' });
  const error = useDraftError(fieldState.error);
  return (
    <Card title={t('entryEditor.fields.face')}>
      <View style={styles.faces}>
        <FacePicker
          label={t('entryEditor.fields.face')}
          testIdPrefix="editor-face"
          faceSize={42}
          selectedFace={field.value}
          onSelect={field.onChange}
        />
      </View>
      <FieldError message={error} />
    </Card>
  );
}

export function TagsCard(): ReactNode {
  const { t } = useTranslation();
  const tags = useController<EntryDraft, 'tags'>({ name: 'tags' }).field;
  const impact = useController<EntryDraft, 'impact'>({ name: 'impact' }).field;
  return (
    <Card title={t('entryEditor.tags')}>
      <WrapRow>
        {TAGS.map((tag) => (
          <Chip
            key={tag}
            label={t(`vocabulary.tags.${tag}`)}
            isSelected={tags.value.includes(tag)}
            onPress={() => tags.onChange(intersection(TAGS, xor(tags.value, [tag])))}
          />
        ))}
      </WrapRow>
      <Text variant="label">{t('entryEditor.impact')}</Text>
      <WrapRow role="radiogroup" aria-label={t('entryEditor.impact')}>
        {IMPACT_LEVELS.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={t(`vocabulary.impactLevels.${level}`)}
            isSelected={impact.value === level}
            onPress={() => impact.onChange(impact.value === level ? null : level)}
          />
        ))}
      </WrapRow>
    </Card>
  );
}

/** The input has no `maxLength`: that counts UTF-16 units, and would silently truncate pasted text. */
export function NoteCard({ maxLength }: { maxLength: number }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<EntryDraft, 'note'>({ name: 'note' });
  const error = useDraftError(fieldState.error);
  return (
    <Card>
      <TextField
        ref={ref}
        multiline
        label={t('entryEditor.fields.note')}
        placeholder={t('entryEditor.notePlaceholder')}
        hint={`${countCodePoints(value)} / ${maxLength}`}
        error={error}
        value={value}
        onChangeText={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ faces: { marginHorizontal: -spacing.sm } });
