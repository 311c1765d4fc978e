import { FACES, type Face } from '@pressure-log/core/entries';
import { getRatingKey, type ImportFormat, type Rating } from '@pressure-log/core/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, FaceIcon, FacePicker, ListRow, ListSection, spacing, Text } from '../../../ui';
import { usePagination } from './use-pagination';

interface RatingProps {
  ratings: readonly Rating[];
  /** The faces that the user assigned, by rating key. */
  faces: ReadonlyMap<string, Face>;
}

export function UnknownRatingCards({
  ratings,
  faces,
  onChange,
}: RatingProps & { onChange: (faces: RatingProps['faces']) => void }): ReactNode {
  const { t } = useTranslation();
  const { visibleItems, moreButton } = usePagination(ratings.filter(({ face }) => face === null));
  return (
    <>
      {visibleItems.map((rating) => {
        const key = getRatingKey(rating);
        const question =
          rating.kind === 'doseOnly'
            ? t('dataImport.unknownRatings.doseOnly')
            : t('dataImport.unknownRatings.mood', { label: rating.value });
        return (
          <Card key={key} title={question}>
            <View style={styles.faces}>
              <FacePicker
                label={question}
                testIdPrefix="import-face"
                faceSize={36}
                selectedFace={faces.get(key) ?? null}
                onSelect={(face) => onChange(new Map(faces).set(key, face))}
              />
            </View>
          </Card>
        );
      })}
      {moreButton}
    </>
  );
}

export function FaceMappingSection({ format, ratings, faces }: RatingProps & { format: ImportFormat }): ReactNode {
  const { t } = useTranslation();

  function describeRatings(face: Face): string {
    const faceRatings = ratings.filter((rating) => (rating.face ?? faces.get(getRatingKey(rating))) === face);
    return [...new Set(faceRatings.map(({ kind }) => kind))]
      .map((kind) => {
        const values = faceRatings
          .flatMap((rating) => (rating.kind === kind ? rating.value : []))
          .sort((first, second) => Number(first) - Number(second) || 0);
        return t(`dataImport.ratings.${kind}`, { values: values.join(t('common.listSeparator')) });
      })
      .join('\n');
  }

  const rows = FACES.map((face) => ({ face, title: describeRatings(face) })).filter(({ title }) => title !== '');
  if (rows.length === 0) return null;
  const hint =
    format === 'migraineBuddy' ? 'attacks' : format === 'daylio' || format === 'bearable' ? 'moods' : 'general';
  return (
    <ListSection title={t('dataImport.mapping.title')} footer={t(`dataImport.mapping.${hint}`)}>
      {rows.map(({ face, title }) => (
        <ListRow
          key={face}
          testID={`import-mapping-${face}`}
          title={title}
          accessory={
            <>
              <Text variant="footnote" color="secondaryText">
                {t(`vocabulary.faces.${face}`)}
              </Text>
              <FaceIcon face={face} size={28} />
            </>
          }
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({ faces: { marginHorizontal: -spacing.sm } });
