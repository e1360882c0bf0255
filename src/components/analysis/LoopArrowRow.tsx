import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { toPercentage } from '../../utils/chart-layout';
import type { LoopArrow } from '../../utils/loop-layout';
import { Caption } from '../ui/Text';
import { type ColorName, SPACING } from '../ui/theme';
import { createThemedStyles, useColors } from '../ui/theme-context';

interface LoopArrowRowProps {
  arrow: LoopArrow;
  /** The position of the line that comes down from the row above. Absent in the first row. */
  connector?: number;
  /** The position of the loop's start, whose line runs down to the gap. */
  origin: number;
  color: ColorName;
  /** A 'dimension' has a tick at each end, and no direction. */
  shape: 'arrow' | 'dimension';
  /** The label. */
  children: ReactNode;
}

const TRACK_HEIGHT = 12;
const MARKER_SIZE = 8;
/** A fraction of the diagram's width. */
const MIN_LABEL_WIDTH_FRACTION = 0.45;

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 1, justifyContent: 'flex-end' },
  // A guide line starts at the arrow of the row above, and ends at this row's arrow.
  guide: {
    position: 'absolute',
    top: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    bottom: TRACK_HEIGHT / 2,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.border,
  },
  originGuide: { bottom: 0 },
  labelArea: { flexDirection: 'row', paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
  labelBeforeAnchor: { justifyContent: 'flex-end' },
  label: { backgroundColor: colors.surface },
  track: { height: TRACK_HEIGHT, justifyContent: 'center', zIndex: 1 },
  shaft: { position: 'absolute', height: 2 },
  dot: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
  },
  tick: { position: 'absolute', width: 2, height: TRACK_HEIGHT + 2, marginLeft: -1 },
  head: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderTopWidth: 2,
    borderRightWidth: 2,
  },
  rightHead: { marginLeft: -MARKER_SIZE - 1, transform: [{ rotate: '45deg' }] },
  leftHead: { marginLeft: 1, transform: [{ rotate: '-135deg' }] },
}));

/** Returns the side of the anchor for the label: toward `target`, unless that side is narrow. */
function isLabelAfterAnchor(anchor: number, target: number): boolean {
  return target >= anchor
    ? anchor <= 1 - MIN_LABEL_WIDTH_FRACTION
    : anchor < MIN_LABEL_WIDTH_FRACTION;
}

/** One arrow with its label above it. Each label has its own row, so labels cannot collide. */
export function LoopArrowRow({
  arrow: { tail, head },
  connector,
  origin,
  color,
  shape,
  children,
}: LoopArrowRowProps): ReactElement {
  const styles = useStyles();
  const strokeColor = useColors()[color];
  const anchor = connector ?? tail;
  const isLabelAfter = isLabelAfterAnchor(anchor, shape === 'arrow' ? head : anchor);
  const tailStyle = { left: toPercentage(tail), backgroundColor: strokeColor };
  return (
    <View style={styles.row}>
      {connector !== undefined && (
        <>
          <View style={[styles.guide, styles.originGuide, { left: toPercentage(origin) }]} />
          <View style={[styles.guide, { left: toPercentage(connector) }]} />
        </>
      )}
      <View
        style={[
          styles.labelArea,
          isLabelAfter
            ? { marginLeft: toPercentage(anchor) }
            : [styles.labelBeforeAnchor, { marginRight: toPercentage(1 - anchor) }],
        ]}
      >
        <Caption align={isLabelAfter ? undefined : 'right'} style={styles.label}>
          {children}
        </Caption>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.shaft,
            {
              left: toPercentage(Math.min(tail, head)),
              width: toPercentage(Math.abs(head - tail)),
              backgroundColor: strokeColor,
            },
          ]}
        />
        <View style={[shape === 'arrow' ? styles.dot : styles.tick, tailStyle]} />
        {shape === 'dimension' && (
          <View style={[styles.tick, tailStyle, { left: toPercentage(head) }]} />
        )}
        {shape === 'arrow' && head !== tail && (
          <View
            style={[
              styles.head,
              head > tail ? styles.rightHead : styles.leftHead,
              { left: toPercentage(head), borderColor: strokeColor },
            ]}
          />
        )}
      </View>
    </View>
  );
}
