import { FACES, type Face } from '@pressure-log/core/entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FaceIcon } from './FaceIcon';
import { Text } from './Text';
import { radius, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

interface FacePickerProps {
  /** The question that the faces answer, spoken by screen readers. */
  label: string;
  /** Each face gets the test ID `<testIdPrefix>-<face>`. */
  testIdPrefix: string;
  /** If given, the faces are radio buttons; otherwise each one is an action. */
  selectedFace?: Face | null;
  faceSize?: number;
  onSelect: (face: Face) => void;
}

export function FacePicker({ label, testIdPrefix, selectedFace, faceSize = 46, onSelect }: FacePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRadioGroup = selectedFace !== undefined;
  return (
    <View role={isRadioGroup ? 'radiogroup' : 'group'} aria-label={label} style={styles.row}>
      {FACES.map((face) => (
        <Touchable
          key={face}
          testID={`${testIdPrefix}-${face}`}
          accessibilityHint={label}
          {...(isRadioGroup && { role: 'radio', 'aria-checked': face === selectedFace })}
          onPress={() => onSelect(face)}
          style={[
            styles.option,
            face === selectedFace && { borderColor: colors.accent, backgroundColor: colors.accentFill },
          ]}
        >
          <FaceIcon face={face} size={faceSize} />
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.5}>
            {t(`vocabulary.faces.${face}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});
