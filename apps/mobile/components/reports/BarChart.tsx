import { createBarScale } from '@tallypaw/domain/charts/bar-geometry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const PLOT_HEIGHT = 164;
const BAR_WIDTH_SHARE = 0.72;
const UNSELECTED_OPACITY = 0.3;

interface Bar {
  id: string;
  value: number;
  axisLabel: string;
  accessibleLabel: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** Drawn as a dashed line with a legend. */
  average: { value: number; label: string };
  selectedId: string;
  onSelect: (id: string) => void;
}

export function BarChart({ bars, average, selectedId, onSelect }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const scale = createBarScale(
    bars.map((bar) => bar.value),
    PLOT_HEIGHT,
  );
  const columnPercent = 100 / bars.length;
  const dashStyle = { stroke: colors.secondaryText, strokeWidth: 1, strokeDasharray: '4 3' };

  return (
    <View>
      <View style={styles.legend}>
        <Svg width={18} height={2}>
          <Line x1={0} x2={18} y1={1} y2={1} {...dashStyle} />
        </Svg>
        <AppText variant="caption">{average.label}</AppText>
      </View>
      <View>
        <Svg width="100%" height={PLOT_HEIGHT} style={styles.plot}>
          {bars.map((bar, index) => (
            <Rect
              key={bar.id}
              x={`${(index + (1 - BAR_WIDTH_SHARE) / 2) * columnPercent}%`}
              width={`${BAR_WIDTH_SHARE * columnPercent}%`}
              {...scale.getBarExtent(bar.value)}
              rx={Math.min(5, scale.getBarExtent(bar.value).height / 2)}
              fill={bar.value < 0 ? colors.positive : colors.tint}
              opacity={bar.id === selectedId ? 1 : UNSELECTED_OPACITY}
            />
          ))}
          <Line
            x1={0}
            x2="100%"
            y1={scale.getY(average.value)}
            y2={scale.getY(average.value)}
            {...dashStyle}
          />
        </Svg>
        <View style={styles.columns}>
          {bars.map((bar) => (
            <Touchable
              key={bar.id}
              aria-label={bar.accessibleLabel}
              aria-selected={bar.id === selectedId}
              onPress={() => onSelect(bar.id)}
              style={styles.column}
            >
              <AppText
                variant="caption"
                color={bar.id === selectedId ? 'text' : 'secondaryText'}
                weight={bar.id === selectedId ? 'bold' : 'regular'}
                maxFontSizeMultiplier={1.3}
              >
                {bar.axisLabel}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  plot: { position: 'absolute' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingTop: PLOT_HEIGHT + spacing.xs },
});
