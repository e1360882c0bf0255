import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { StackSummary } from '../../types/model';
import { createGapScale } from '../../utils/chart-layout';
import { computeDensityCurve } from '../../utils/density-curve';
import { formatFixed } from '../../utils/format-number';
import { formatAllowedGap } from '../../utils/format-result';
import { clipPolyline, type Point } from '../../utils/polyline';
import { AllowedBand } from '../result/AllowedBand';
import { LimitLabels } from '../result/LimitLabels';
import { layoutStyles } from '../ui/layout-styles';
import { useColors } from '../ui/theme-context';

interface DensityChartProps extends StackSummary {
  meanGap: number;
}

const HEIGHT = 124;
const BASELINE = HEIGHT - 1;
const PEAK = 10;
const SIDE_PADDING = 0.05;

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
  curve: { position: 'absolute', inset: 0 },
});

/** The exact density of the gap over the allowed band, red where it is outside. */
export function DensityChart({ stack, parts, meanGap }: DensityChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const createLinePath = (line: Point[]): string =>
    `M${line.map(({ x, y }) => `${(x * width).toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const curve = useMemo(() => computeDensityCurve(parts), [parts]);
  const extent = curve.at(-1)?.offset ?? 0;
  const scale = createGapScale(stack, [meanGap - extent, meanGap + extent], SIDE_PADDING);
  const peakDensity = Math.max(...curve.map(({ density }) => density));
  const points: Point[] = [
    { x: 0, y: BASELINE },
    ...curve.map(({ offset, density }) => ({
      x: scale.getPosition(meanGap + offset),
      y: BASELINE - (density / peakDensity) * (BASELINE - PEAK),
    })),
    { x: 1, y: BASELINE },
  ];
  const outsideColors = { stroke: colors.fail, fill: colors.failMuted };
  const regions = [
    { start: 0, end: scale.band.min, ...outsideColors },
    { start: scale.band.max, end: 1, ...outsideColors },
    { start: scale.band.min, end: scale.band.max, stroke: colors.accent, fill: colors.accentMuted },
  ].filter(({ start, end }) => end > start);
  const meanX = scale.getPosition(meanGap);
  const hasVariation = curve.length > 0;
  const formatLength = (length: number): string => formatFixed(length, stack.decimals);
  const shape = hasVariation
    ? `nearly all between ${formatLength(meanGap - extent)} and ${formatLength(meanGap + extent)}`
    : 'with no variation';

  return (
    <View
      accessible
      role="img"
      aria-label={`Distribution of the gap: mean ${formatLength(meanGap)} ${stack.unit}, ${shape}. Allowed gap ${formatAllowedGap(stack, stack.decimals)}.`}
      style={layoutStyles.compactColumn}
    >
      <AllowedBand limits={stack} scale={scale} style={styles.plot}>
        <View
          style={styles.curve}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width={width} height={HEIGHT}>
            {regions.map(({ start, end, stroke, fill }) => {
              const line = clipPolyline(points, start, end);
              return (
                <G key={`${start} ${end}`}>
                  <Path
                    d={createLinePath([
                      { x: start, y: BASELINE },
                      ...line,
                      { x: end, y: BASELINE },
                    ])}
                    fill={fill}
                  />
                  <Path
                    d={createLinePath(line)}
                    fill="none"
                    stroke={stroke}
                    strokeWidth={2}
                    strokeLinejoin="round"
                  />
                </G>
              );
            })}
            <Path
              d={createLinePath([
                { x: meanX, y: PEAK },
                { x: meanX, y: BASELINE },
              ])}
              stroke={colors.text}
              strokeWidth={hasVariation ? 1 : 3}
              strokeDasharray={hasVariation ? '3 3' : undefined}
            />
          </Svg>
        </View>
      </AllowedBand>
      <LimitLabels stack={stack} scale={scale} meanGap={meanGap} />
    </View>
  );
}
