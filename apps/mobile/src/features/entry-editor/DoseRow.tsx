import { MAX_DOSE_COUNT, type Dose, type EntryDraft } from '@pressure-log/core/entries';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, radius, spacing, Text, Touchable, useTheme, WrapRow } from '../../ui';
import { MedicineFields } from './MedicineFields';

interface DoseRowProps {
  index: number;
  /** The dose as it was when the row was added. Its name and class change only once the row is expanded. */
  initialDose: EntryDraft['doses'][number];
  ownMedicines: readonly Dose[];
  onRemove: () => void;
}

export function DoseRow({ index, initialDose, ownMedicines, onRemove }: DoseRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value: count, onChange: setCount } = useController<EntryDraft, `doses.${number}.count`>({
    name: `doses.${index}.count`,
  }).field;
  const [isExpanded, setIsExpanded] = useState(initialDose.class === null);
  return (
    <View testID="editor-dose" style={[styles.row, { borderColor: colors.separator }]}>
      {isExpanded && <MedicineFields index={index} ownMedicines={ownMedicines} />}
      <WrapRow>
        {isExpanded ? (
          <Text variant="label" style={styles.label}>
            {t('entryEditor.doseCount')}
          </Text>
        ) : (
          <Touchable
            accessibilityHint={t('entryEditor.editMedicineHint')}
            onPress={() => setIsExpanded(true)}
            style={styles.label}
          >
            <Text variant="label">{initialDose.name}</Text>
            <Text variant="footnote" color="secondaryText">
              {initialDose.class && t(`vocabulary.medicationClasses.${initialDose.class}`)}
            </Text>
          </Touchable>
        )}
        <View style={[styles.stepper, { backgroundColor: colors.fill }]}>
          {count > 1 ? (
            <IconButton icon={Minus} label={t('entryEditor.decreaseCount')} onPress={() => setCount(count - 1)} />
          ) : (
            <IconButton icon={Trash} color="danger" label={t('entryEditor.removeMedicine')} onPress={onRemove} />
          )}
          <Text aria-live="polite" variant="headline" align="center" style={styles.count}>
            {count}
          </Text>
          <IconButton
            icon={Plus}
            label={t('entryEditor.increaseCount')}
            disabled={count >= MAX_DOSE_COUNT}
            onPress={() => setCount(count + 1)}
          />
        </View>
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingBottom: spacing.md, borderBottomWidth: StyleSheet.hairlineWidth },
  label: { flexGrow: 1, flexBasis: 110 },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  count: { minWidth: spacing.xl },
});
