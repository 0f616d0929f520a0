import { findSegmentAt, getSegmentPath, layOutDonut } from '@tallypaw/domain/charts/donut-geometry';
import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const SIZE = { diameter: 200, thickness: 26 };
const CENTER = SIZE.diameter / 2;
/** The touchable ring is wider than the drawn one. */
const TOUCH_BOUNDS = { diameter: SIZE.diameter, holeRadius: CENTER - 44 };
const DIMMED_OPACITY = 0.25;

interface DonutSlice {
  id: string;
  value: number;
  color: string;
}

interface DonutChartProps {
  slices: readonly DonutSlice[];
  label: string;
  selectedId: string | null;
  /** Receives null for a touch in the centre or on the selected slice. */
  onSelect: (id: string | null) => void;
  /** Drawn in the centre. */
  children: ReactNode;
}

export function DonutChart({
  slices,
  label,
  selectedId,
  onSelect,
  children,
}: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const segments = layOutDonut(slices, (slice) => slice.value);

  function selectTouchedSlice({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    const touchedId = findSegmentAt(segments, point, TOUCH_BOUNDS)?.item.id ?? null;
    onSelect(touchedId === selectedId ? null : touchedId);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTouchedSlice}
      style={styles.chart}
    >
      <Svg width={SIZE.diameter} height={SIZE.diameter} fill="none" strokeWidth={SIZE.thickness}>
        {segments.length === 0 && (
          <Circle cx={CENTER} cy={CENTER} r={CENTER - SIZE.thickness / 2} stroke={colors.fill} />
        )}
        {segments.map((segment) => (
          <Path
            key={segment.item.id}
            d={getSegmentPath(segment, SIZE)}
            stroke={segment.item.color}
            opacity={selectedId === null || selectedId === segment.item.id ? 1 : DIMMED_OPACITY}
          />
        ))}
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` keeps touch coordinates relative to the chart instead of a child.
  chart: { alignSelf: 'center', pointerEvents: 'box-only' },
  center: {
    position: 'absolute',
    inset: SIZE.thickness + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
