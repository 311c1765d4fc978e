import { getEntryDateTime } from '@pressure-log/core/entries';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { FaceIcon, radius, useTheme } from '../../ui';
import { FACE_MARKER_RADIUS, type Marker } from './markers';

const RING_WIDTH = 1;
const FACE_SIZE = 2 * (FACE_MARKER_RADIUS - RING_WIDTH);

interface FaceMarkersProps {
  markers: readonly Marker[];
  onOpenEntry: (entryId: string) => void;
}

/** Touches are handled by the chart, which picks the nearest marker; `onOpenEntry` here serves screen readers. */
export const FaceMarkers = memo(function FaceMarkers({ markers, onOpenEntry }: FaceMarkersProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatter();
  return markers.map(({ entry, x, y }) => {
    const { date, time } = getEntryDateTime(entry);
    return (
      <View
        key={entry.id}
        testID="chart-marker"
        accessible
        role="button"
        aria-label={t('graph.marker', {
          face: t(`vocabulary.faces.${entry.face}`),
          date: formatDate(date, 'weekdayMonthDay'),
          time: formatTime(time),
        })}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onOpenEntry(entry.id)}
        style={[styles.marker, { left: x, top: y, backgroundColor: colors.surface }]}
      >
        <FaceIcon face={entry.face} size={FACE_SIZE} />
      </View>
    );
  });
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    margin: -FACE_MARKER_RADIUS,
    padding: RING_WIDTH,
    borderRadius: radius.round,
  },
});
