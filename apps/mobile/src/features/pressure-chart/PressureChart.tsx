import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { LABEL_ROW_HEIGHT, MAX_LABEL_FONT_SCALE, PRESSURE_LABEL_WIDTH } from './AxisLabels';
import { PlotArea, type PressureChartProps } from './PlotArea';

/** Grows to fill the free height of its parent. */
export function PressureChart({ minHeight, ...props }: PressureChartProps & { minHeight: number }): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      onLayout={updateSize}
      style={{
        flexGrow: 1,
        minHeight: minHeight * fontScale,
        marginLeft: PRESSURE_LABEL_WIDTH * fontScale,
        marginVertical: LABEL_ROW_HEIGHT * fontScale,
      }}
    >
      {size && <PlotArea {...props} {...size} fontScale={fontScale} />}
    </View>
  );
}
