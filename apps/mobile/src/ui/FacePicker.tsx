import { FACES, type Face } from '@pressure-log/core/entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TouchableHighlight, View } from 'react-native';
import { FaceIcon } from './FaceIcon';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY, radius, spacing, useTheme } from './theme';
import { Touchable } from './Touchable';

/** Shows which face was tapped, and keeps the render that removes the highlight out of the confirmation's frame. */
const HIGHLIGHT_DURATION_MS = 200;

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

  function renderOption(face: Face): ReactNode {
    const props = { testID: `${testIdPrefix}-${face}`, accessibilityHint: label, onPress: () => onSelect(face) };
    const isSelected = face === selectedFace;
    const content = (
      <View style={[styles.content, isSelected && { borderColor: colors.accent, backgroundColor: colors.accentFill }]}>
        <FaceIcon face={face} size={faceSize} />
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.5}>
          {t(`vocabulary.faces.${face}`)}
        </Text>
      </View>
    );
    return isRadioGroup ? (
      <Touchable key={face} {...props} role="radio" aria-checked={isSelected} style={styles.option}>
        {content}
      </Touchable>
    ) : (
      <TouchableHighlight
        key={face}
        {...props}
        // On a phone, TouchableHighlight ignores `role`.
        accessibilityRole="button"
        activeOpacity={PRESSED_OPACITY}
        underlayColor={colors.accentFill}
        delayPressOut={HIGHLIGHT_DURATION_MS}
        style={styles.option}
      >
        {content}
      </TouchableHighlight>
    );
  }

  return (
    <View role={isRadioGroup ? 'radiogroup' : 'group'} aria-label={label} style={styles.row}>
      {FACES.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: { flex: 1, minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, borderRadius: radius.control },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});
