import type { Face, MedicationClass } from '@pressure-log/core/entries';
import { getRatingKey, planImport, type ParseOptions } from '@pressure-log/core/imports';
import { MAX_ENTRIES_PER_ACCOUNT } from '@pressure-log/core/sync';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { useCurrentLocation, useTimeZone } from '../../services/hooks';
import { Button, Screen, spacing, Text } from '../../ui';
import { ActivitySection } from './preview/ActivitySection';
import { DateOrderSection } from './preview/DateOrderSection';
import { LocationSection, type ImportLocation } from './preview/LocationSection';
import { MedicineSection } from './preview/MedicineSection';
import { OmittedSection, ProblemSection } from './preview/ProblemSections';
import { FaceMappingSection, UnknownRatingCards } from './preview/RatingSections';
import { ScaleCard } from './preview/ScaleCard';
import { SummaryCard } from './preview/SummaryCard';
import { ProgressScreen } from './ProgressScreen';
import type { ImportFile } from './use-import-file';
import { useStoreImport } from './use-store-import';

interface ImportPreviewProps extends ImportFile {
  fileName: string;
  options: ParseOptions;
  onChangeOptions: (options: ParseOptions) => void;
  onPickFile: () => void;
}

export function ImportPreview({
  fileName,
  table,
  parsed,
  isOutdated,
  options,
  onChangeOptions,
  onPickFile,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { diary } = useServices();
  const timeZone = useTimeZone();
  const currentLocation = useCurrentLocation();
  const [chosenLocation, setChosenLocation] = useState<ImportLocation | null>(null);
  const [faces, setFaces] = useState<ReadonlyMap<string, Face>>(new Map());
  const [medicineClasses, setMedicineClasses] = useState<ReadonlyMap<string, MedicationClass>>(new Map());
  const [confirmedActivities, setConfirmedActivities] = useState<ReadonlySet<string>>(new Set());
  const { startImport, isStoring, progress } = useStoreImport();
  // After a failed write the plan is computed again, without the rows that were stored.
  const plan = useMemo(
    () => (isStoring ? null : planImport(parsed, diary.state.getState().entries, diary.findRecord)),
    [diary, isStoring, parsed],
  );
  if (plan === null) return <ProgressScreen title={t('dataImport.storing')} fileName={fileName} progress={progress} />;

  const { dateOrderQuestion, ratingColumns } = parsed;
  const ratingColumn = options.ratingColumn ?? parsed.ratingColumn;
  const location = chosenLocation ?? currentLocation;
  const choices = { location: location ?? { cell: null, timeZone }, faces, medicineClasses, confirmedActivities };
  const needsDateOrder = dateOrderQuestion !== null && options.dateOrder === undefined;
  const needsFaces = plan.ratings.some((rating) => rating.face === null && !faces.has(getRatingKey(rating)));
  const needsDirection = ratingColumn?.direction === null;
  const openQuestion = needsDateOrder ? 'dateOrder' : needsDirection ? 'scale' : needsFaces ? 'unknownRatings' : null;
  const exceedsLimit = diary.state.getState().entries.length + plan.newRows.length > MAX_ENTRIES_PER_ACCOUNT;
  const blockingMessage = exceedsLimit
    ? t('dataImport.fileErrors.tooManyRows', { maxCount: MAX_ENTRIES_PER_ACCOUNT })
    : openQuestion && t(`dataImport.${openQuestion}.required`);
  const hasNewRows = plan.newRows.length > 0 || needsDateOrder;
  const pickButton = (
    <Button
      testID="import-choose"
      variant={hasNewRows ? 'plain' : 'primary'}
      label={t('dataImport.chooseAnother')}
      onPress={onPickFile}
    />
  );
  const confirmation = (
    <>
      {blockingMessage && (
        <Text variant="footnote" color="secondaryText" align="center">
          {blockingMessage}
        </Text>
      )}
      <Button
        testID="import-confirm"
        label={t('dataImport.confirm', { count: plan.newRows.length })}
        disabled={blockingMessage !== null}
        isBusy={isOutdated}
        onPress={() => startImport({ plan, choices })}
      />
    </>
  );

  return (
    <Screen footer={hasNewRows ? confirmation : pickButton}>
      <View testID="import-preview" style={styles.sections}>
        <SummaryCard
          fileName={fileName}
          format={table.format}
          plan={plan}
          blankRowCount={parsed.blankRowCount}
          problemCount={parsed.problems.length}
          isPeriodKnown={!needsDateOrder}
        />
        {dateOrderQuestion && (
          <DateOrderSection
            question={dateOrderQuestion}
            dateOrder={options.dateOrder}
            onChange={(dateOrder) => onChangeOptions({ ...options, dateOrder })}
          />
        )}
        <UnknownRatingCards ratings={plan.ratings} faces={faces} onChange={setFaces} />
        {ratingColumn && (
          <ScaleCard
            columns={ratingColumns}
            column={ratingColumn}
            onChange={(column) => onChangeOptions({ ...options, ratingColumn: column })}
          />
        )}
        {!needsDirection && <FaceMappingSection format={table.format} ratings={plan.ratings} faces={faces} />}
        {plan.needsLocation && <LocationSection location={location} onChange={setChosenLocation} />}
        <ActivitySection
          matches={plan.activityMatches}
          confirmedLabels={confirmedActivities}
          onChange={setConfirmedActivities}
        />
        <MedicineSection
          suggestedClasses={plan.medicineClasses}
          chosenClasses={medicineClasses}
          onChange={setMedicineClasses}
        />
        <ProblemSection problems={parsed.problems} />
        <OmittedSection counts={parsed.omittedCounts} />
      </View>
      {hasNewRows && pickButton}
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.lg } });
