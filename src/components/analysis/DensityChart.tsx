import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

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
const BASELINE_Y = HEIGHT - 1;
const PEAK_Y = 10;
const SIDE_PADDING = 0.05;

const styles = StyleSheet.create({ plot: { height: HEIGHT } });

function createLinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** The exact density of the gap over the allowed band, red where it is outside. */
export function DensityChart({ stack, parts, meanGap }: DensityChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const curve = useMemo(() => computeDensityCurve(parts), [parts]);
  const extent = curve.at(-1)?.offset ?? 0;
  const hasVariation = extent > 0;
  const scale = createGapScale(stack, [meanGap - extent, meanGap + extent], SIDE_PADDING);
  const getX = (offset: number): number => scale.getPosition(meanGap + offset) * width;
  const peakDensity = Math.max(...curve.map(({ density }) => density));
  const points = curve.map(({ offset, density }) => ({
    x: getX(offset),
    y: BASELINE_Y - (density / peakDensity) * (BASELINE_Y - PEAK_Y),
  }));

  const [curveStart, curveEnd] = [getX(-extent), getX(extent)];
  const clampToCurve = (position: number): number =>
    Math.min(Math.max(position * width, curveStart), curveEnd);
  const [insideStart, insideEnd] = [clampToCurve(scale.band.min), clampToCurve(scale.band.max)];
  const outsideColors = { stroke: colors.fail, fill: colors.failMuted };
  const regions = [
    { key: 'below', start: curveStart, end: insideStart, ...outsideColors },
    { key: 'above', start: insideEnd, end: curveEnd, ...outsideColors },
    {
      key: 'inside',
      start: insideStart,
      end: insideEnd,
      stroke: colors.accent,
      fill: colors.accentMuted,
    },
  ].filter(({ start, end }) => end > start);

  const formatLength = (length: number): string => formatFixed(length, stack.decimals);
  const spread = hasVariation
    ? `nearly all between ${formatLength(meanGap - extent)} and ${formatLength(meanGap + extent)}`
    : 'with no variation';

  return (
    <View
      accessible
      role="img"
      aria-label={`Distribution of the gap: mean ${formatLength(meanGap)} ${stack.unit}, ${spread}. Allowed gap ${formatAllowedGap(stack, stack.decimals)}.`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={layoutStyles.compactColumn}
    >
      <AllowedBand limits={stack} scale={scale} style={styles.plot}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={HEIGHT}>
            <Line
              x1={0}
              x2={width}
              y1={BASELINE_Y}
              y2={BASELINE_Y}
              stroke={colors.border}
              strokeWidth={2}
            />
            {regions.map(({ key, start, end, stroke, fill }) => {
              const line = clipPolyline(points, start, end);
              const area = [{ x: start, y: BASELINE_Y }, ...line, { x: end, y: BASELINE_Y }];
              return (
                <G key={key}>
                  <Path d={createLinePath(area)} fill={fill} />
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
            <Line
              x1={getX(0)}
              x2={getX(0)}
              y1={PEAK_Y}
              y2={BASELINE_Y}
              stroke={colors.text}
              strokeWidth={hasVariation ? 1 : 4}
              strokeDasharray={hasVariation ? '3 3' : undefined}
            />
          </Svg>
        </View>
      </AllowedBand>
      <LimitLabels stack={stack} scale={scale} meanGap={meanGap} />
    </View>
  );
}
