import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { layOutLabels } from '../../utils/chart-layout';
import { Text } from '../ui/Text';
import { TEXT_VARIANTS } from '../ui/theme';

export interface AxisLabel {
  key: string;
  text: string;
  /** A fraction of the axis. */
  position: number;
  isEmphasized?: boolean;
}

interface AxisLabelsProps {
  labels: AxisLabel[];
  /** Replaces all of the labels when they would collide. */
  fallbackText: string;
}

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

const styles = StyleSheet.create({
  axis: { overflow: 'hidden' },
  label: { position: 'absolute', left: 0, top: 0 },
  hidden: { opacity: 0 },
});

/** Centres labels on their positions. They are measured, so that they never collide or clip. */
export function AxisLabels({ labels, fallbackText }: AxisLabelsProps): ReactElement {
  const [axisWidth, setAxisWidth] = useState(0);
  const [sizes, setSizes] = useState<Record<string, Size>>({});
  const isMeasured = axisWidth > 0 && labels.every(({ key }) => sizes[key]);
  const boxes = labels.map(({ key, position }) => ({ position, width: sizes[key]?.width ?? 0 }));
  const leftEdges = isMeasured ? layOutLabels(boxes, axisWidth) : null;
  const labelHeights = labels.map(({ key }) => sizes[key]?.height ?? 0);
  const minHeight = Math.max(TEXT_VARIANTS.chartLabel.lineHeight, ...labelHeights);

  return (
    <View
      aria-hidden
      style={[styles.axis, { minHeight }]}
      onLayout={({ nativeEvent }) => setAxisWidth(nativeEvent.layout.width)}
    >
      {labels.map(({ key, text, isEmphasized }, index) => (
        <Text
          key={key}
          variant="chartLabel"
          weight={isEmphasized ? 'semibold' : 'regular'}
          color={isEmphasized ? 'text' : 'textMuted'}
          onLayout={({ nativeEvent: { layout } }) =>
            setSizes((current) => ({ ...current, [key]: layout }))
          }
          // A transform moves a label without a layout pass, so its measured size stays valid.
          style={[
            styles.label,
            leftEdges ? { transform: [{ translateX: leftEdges[index] ?? 0 }] } : styles.hidden,
          ]}
        >
          {text}
        </Text>
      ))}
      {isMeasured && !leftEdges && (
        <Text variant="chartLabel" weight="medium" align="center">
          {fallbackText}
        </Text>
      )}
    </View>
  );
}
