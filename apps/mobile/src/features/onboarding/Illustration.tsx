import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { FaceIcon, useTheme } from '../../ui';

const WIDTH = 330;
const HEIGHT = 80;
const FACE_SIZE = 32;
const LINE_PATH = 'M2 30C30 28 50 17 84 17s50 4 72 26 34 22 52 22c44 0 70-26 120-36';
/** Centres on `LINE_PATH`. */
const FACE_POSITIONS = [
  { face: 5, x: 56, y: 20 },
  { face: 2, x: 170, y: 55 },
  { face: 4, x: 284, y: 42 },
] as const;

/** A pressure line, a shaded drop and three logs. */
export function Illustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect x={118} width={80} height={HEIGHT} rx={12} fill={colors.cautionFill} />
        <Path d={LINE_PATH} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      {FACE_POSITIONS.map(({ face, x, y }) => (
        <View key={face} style={[styles.face, { left: x, top: y }]}>
          <FaceIcon face={face} size={FACE_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  face: { position: 'absolute', margin: -FACE_SIZE / 2 },
});
