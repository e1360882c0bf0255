import { memo, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';

import { toPercentage } from '../../utils/chart-layout';

interface IntervalProps {
  /** Fractions of the parent's width. Without `end`, `style` sets the width. */
  start: number;
  end?: number;
  style: ViewStyle;
}

const TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['left', 'width'],
  transitionDuration: 150,
  transitionTimingFunction: 'ease-out',
};

/** A bar or line of a chart, which animates to a new position unless the system reduces motion. */
export const Interval = memo(function Interval({ start, end, style }: IntervalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        { position: 'absolute', left: toPercentage(start) },
        end !== undefined && { width: toPercentage(end - start) },
        !isMotionReduced && TRANSITION,
      ]}
    />
  );
});
