import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GapLimits } from '../../types/model';
import { assignDotRows, type GapScale, toPercentage } from '../../utils/chart-layout';
import { AllowedBand } from '../result/AllowedBand';
import { Interval } from '../result/Interval';
import { createThemedStyles } from '../ui/theme-context';

interface DotPlotProps {
  limits: GapLimits;
  scale: GapScale;
  dots: { value: number; isInside: boolean }[];
  /** Drawn as a line. */
  mean: number | null;
  verticalPadding: number;
}

/** The fraction of the range to leave on each side, so that a dot at the end is not clipped. */
export const DOT_PLOT_PADDING = 0.08;

const DOT_SIZE = 14;
const ROW_HEIGHT = 9;
/** Dots that are closer than this fraction of the width go in separate rows. */
const MIN_DOT_DISTANCE = 0.03;

const useStyles = createThemedStyles((colors) => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.surface,
    zIndex: 1,
  },
  meanLine: { top: 3, bottom: 3, width: 1, marginLeft: -0.5, backgroundColor: colors.text },
  inside: { backgroundColor: colors.pass },
  // An outside value also differs in shape, for users who cannot tell the colours apart.
  outside: { backgroundColor: colors.fail, borderRadius: 3, transform: [{ rotate: '45deg' }] },
}));

/** Measured values on their allowed band. The caller provides the text equivalent. */
export function DotPlot({
  limits,
  scale,
  dots,
  mean,
  verticalPadding,
}: DotPlotProps): ReactElement {
  const styles = useStyles();
  const rowIndexes = assignDotRows(
    dots.map(({ value }) => scale.getPosition(value)),
    MIN_DOT_DISTANCE,
  );
  const height = DOT_SIZE + Math.max(0, ...rowIndexes) * ROW_HEIGHT + 2 * verticalPadding;
  return (
    <AllowedBand limits={limits} scale={scale} style={{ height }}>
      {mean !== null && <Interval start={scale.getPosition(mean)} style={styles.meanLine} />}
      {dots.map(({ value, isInside }, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            isInside ? styles.inside : styles.outside,
            {
              left: toPercentage(scale.getPosition(value)),
              bottom: verticalPadding + (rowIndexes[index] ?? 0) * ROW_HEIGHT,
            },
          ]}
        />
      ))}
    </AllowedBand>
  );
}
