import type { Face } from '@pressure-log/core/entries';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from './theme';

const OPEN_EYES = 'M17 18.5v3M31 18.5v3';

/** Strokes on a 48-unit square. Each face differs in shape, so that colour is never the only cue. */
const FEATURE_PATHS: Record<Face, string> = {
  1: 'M13.5 17l6 3.5-6 3.5M34.5 17l-6 3.5 6 3.5M16 35.5c1.5-8 14.5-8 16 0z',
  2: 'M17 21v2.5M31 21v2.5M13 17l6-2.5M35 17l-6-2.5M17 34c3.5-4.5 10.5-4.5 14 0',
  3: `${OPEN_EYES}M17.5 31.5h13`,
  4: `${OPEN_EYES}M17 30c3.5 3.5 10.5 3.5 14 0`,
  5: 'M13.5 21c1.5-4 5.5-4 7 0M27.5 21c1.5-4 5.5-4 7 0M14.5 28c3 9.5 16 9.5 19 0',
};

/** Decorative: show or speak the label of the face beside it. */
export const FaceIcon = memo(function FaceIcon({ face, size }: { face: Face; size: number }): ReactNode {
  const { faceColors, faceFeatureColor } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={23} fill={faceColors[face]} />
        <Path
          d={FEATURE_PATHS[face]}
          fill="none"
          stroke={faceFeatureColor}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
