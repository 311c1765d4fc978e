import {
  getEntryDateTime,
  getEntryPressureTenths,
  isAddedLater,
  isReadingTimeRelevant,
} from '@pressure-log/core/entries';
import { getWarningLevel } from '@pressure-log/core/warning-signs';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Clock from 'lucide-react-native/icons/clock';
import Import from 'lucide-react-native/icons/import';
import Pill from 'lucide-react-native/icons/pill';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/context';
import { useTier } from '../../services/hooks';
import type { DiaryEntry } from '../../storage/diary';
import { Badge, FaceIcon, Icon, spacing, Text, WrapRow } from '../../ui';
import { useBarometerReading } from '../barometer';
import { PressureContext } from './PressureContext';

function EntryBadges({ entry }: { entry: DiaryEntry }): ReactNode {
  const { t } = useTranslation();
  const consentGiven = useStore(useServices().session.state, (state) => state.consentGiven);
  const badges: ComponentProps<typeof Badge>[] = [];
  if (getWarningLevel(entry.symptoms) === 'emergency')
    badges.push({ icon: TriangleAlert, label: t('diary.warningSign'), tone: 'danger' });
  if (entry.source === 'import') badges.push({ icon: Import, label: t('diary.imported') });
  else if (isAddedLater(entry)) badges.push({ icon: Clock, label: t('diary.addedLater') });
  // Without consent no entry is sent, so none is waiting.
  if (consentGiven && entry.rejectionCode !== undefined)
    badges.push({ icon: CloudAlert, label: t('diary.rejected'), tone: 'caution' });
  else if (consentGiven && entry.pendingSync) badges.push({ icon: CloudUpload, label: t('diary.pending') });
  if (badges.length === 0) return null;
  return (
    <WrapRow>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </WrapRow>
  );
}

export function EntrySummary({ entry }: { entry: DiaryEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatPressure, formatTime } = useFormatter();
  const { hasEntryPressureContext } = useTier();
  const reading = useBarometerReading(entry.id);
  const pressureTenths = getEntryPressureTenths(entry);
  const separator = t('common.listSeparator');
  const symptomText = entry.symptoms.map((symptom) => t(`vocabulary.symptoms.${symptom}`)).join(separator);
  const doseText = entry.doses.map(({ name, count }) => (count > 1 ? `${name} × ${count}` : name)).join(separator);
  const tagLabels = entry.tags.map((tag) => t(`vocabulary.tags.${tag}`));
  if (entry.impact !== null) tagLabels.push(t(`vocabulary.impactLevels.${entry.impact}`));
  return (
    <View style={styles.summary}>
      <FaceIcon face={entry.face} size={40} />
      <View style={styles.details}>
        <View>
          <WrapRow style={styles.titleRow}>
            <Text variant="headline">{t(`vocabulary.faces.${entry.face}`)}</Text>
            <Text variant="footnote" color="secondaryText">
              {formatTime(getEntryDateTime(entry).time)}
            </Text>
          </WrapRow>
          <Text variant="footnote" color="secondaryText">
            {pressureTenths === null ? t('diary.noPressure') : formatPressure(pressureTenths)}
            {reading !== null &&
              isReadingTimeRelevant(reading.takenAt, entry) &&
              ` · ${t('diary.barometer', { pressure: formatPressure(reading.tenths) })}`}
          </Text>
        </View>
        {symptomText !== '' && <Text variant="footnote">{symptomText}</Text>}
        {doseText !== '' && (
          <View style={styles.doseRow}>
            <Icon icon={Pill} color="accent" size={15} />
            <Text variant="footnote" style={styles.doseText}>
              {doseText}
            </Text>
          </View>
        )}
        {tagLabels.length > 0 && (
          <Text variant="footnote" color="secondaryText">
            {tagLabels.join(separator)}
          </Text>
        )}
        {entry.note.trim() !== '' && (
          <Text variant="footnote" color="secondaryText" numberOfLines={2}>
            {entry.note.trim()}
          </Text>
        )}
        {hasEntryPressureContext && <PressureContext entry={entry} />}
        <EntryBadges entry={entry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
  doseRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  doseText: { flex: 1, minWidth: 0 },
});
